import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { DeadEnd } from '@/components/card/DeadEnd';
import { BrandScreen } from '@/components/layout/BrandScreen';
import { Button } from '@/components/ui/Button';
import { EmptyNotice } from '@/components/ui/States';
import { joinApi } from '@/domain/endpoints/join';
import { callAsMember, keepCard } from '@/repositories/wallet';
import { isFinal } from '@/services/http';

export default function ClaimLink() {
  const { linkToken } = useLocalSearchParams<{ linkToken: string }>();
  const [refusal, setRefusal] = useState<string>();

  // It takes a tap, because a camera's preview of the page must not spend the link.
  async function claim() {
    try {
      keepCard(await callAsMember(null, joinApi.claimLink, { body: { linkToken } }));
      router.replace('/card');
    } catch (error) {
      if (!isFinal(error)) throw error;
      setRefusal(error.message);
    }
  }

  if (refusal) return <DeadEnd title="This link didn’t work" body={refusal} />;
  return (
    <BrandScreen footer={<Button label="Open my card" grow={1} onPress={claim} />}>
      <EmptyNotice
        icon="phone-portrait-outline"
        title="Your card, on this phone"
        body="See your stamps, book a visit and get offers. Any phone that had your card before is signed out."
      />
    </BrandScreen>
  );
}
