import { Redirect } from 'expo-router';
import { useEffect } from 'react';
import { chooseCounter, useChoseCounter } from '@/contexts/session';

/** Where the home-screen app starts. Unlike the root, it never leads to a member's card. */
export default function CounterEntrance() {
  useEffect(chooseCounter, []);
  return useChoseCounter() && <Redirect href="/" />;
}
