import { router, useLocalSearchParams } from 'expo-router';
import * as z from 'zod';
import { BrandScreen } from '@/components/layout/BrandScreen';
import { Button } from '@/components/ui/Button';
import { EmptyNotice } from '@/components/ui/States';
import { useAppForm } from '@/hooks/useAppForm';
import { useJoinWrites } from '@/hooks/useOwnCard';
import { attemptOf } from '@/services/ids';

export default function ClaimLink() {
  const { linkToken } = useLocalSearchParams<{ linkToken: string }>();
  const { claimCard } = useJoinWrites();
  const form = useAppForm({ name: 'linkPhone', subject: linkToken, schema: z.object({}), initial: {} });
  // It takes a tap, because a camera's preview of the page must not spend the link.
  const claim = form.submit(
    ({ id }) => claimCard({ linkToken, attempt: attemptOf(id) }),
    () => router.replace('/card'),
  );

  return (
    <BrandScreen
      problem={form.screen.problem}
      footer={<Button label="Open my card" grow={1} onPress={claim} />}
    >
      <EmptyNotice
        icon="phone-portrait-outline"
        title="Your card, on this phone"
        body="See your stamps, book a visit and get offers. Any phone that had this card before loses it."
      />
    </BrandScreen>
  );
}
