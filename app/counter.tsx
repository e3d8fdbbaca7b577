import { Redirect } from 'expo-router';

/** Where the home-screen app starts. Unlike the root, it never leads to a member's card. */
export default function CounterEntrance() {
  return <Redirect href="/" />;
}
