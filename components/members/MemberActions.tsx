import { router } from 'expo-router';
import { useCounter } from '@/contexts/counter';
import { useLook } from '@/contexts/look';
import { ask } from '@/contexts/question';
import type { Member } from '@/domain/schemas/member';
import { firstName, nameTime } from '@/domain/wording';
import { useLeave } from '@/hooks/useLeave';
import { useOffers } from '@/hooks/useOffers';
import { useRemove } from '@/hooks/useRemove';
import { useRole } from '@/hooks/useRole';
import { useOfferWrites } from '@/hooks/useWrites';
import { Button } from '../ui/Button';
import { Grid } from '../ui/Flow';

const PLAIN = { look: 'plain', style: { paddingHorizontal: 8 } } as const;

export function MemberActions({ member }: { member: Member }) {
  const { id, name } = member;
  const writes = useOfferWrites();
  const remove = useRemove();
  const { shop, today } = useCounter();
  const { narrow } = useLook();
  const { me } = useRole();
  const { live } = useOffers();
  const leave = useLeave();
  const owner = me?.role === 'owner';
  const open = (screen: string) => () => router.push(`/members/${id}/${screen}`);

  async function giveCode() {
    const offers = live.map((offer) => ({
      label: `${offer.title}, ${offer.discountPct}% off`,
      value: offer.id,
      look: 'soft' as const,
    }));
    const offerId =
      offers.length === 0
        ? null
        : await ask<string | null>({
            title: 'A code for what?',
            answers: [...offers, { label: 'Member discount', value: null, look: 'plain' }],
          });
    if (offerId === undefined) return;
    const { code, expiresAt } = await writes.giveCode(id, offerId);
    await ask({
      title: `${firstName(name)}’s code`,
      figure: code,
      body: `Good once, until ${nameTime(shop, expiresAt, today)}.`,
      dismiss: 'Done',
    });
  }

  return (
    <Grid columns={narrow ? 1 : 2} gap={12} stretchLast>
      <Button {...PLAIN} icon="time-outline" label="History" onPress={open('history')} />
      <Button {...PLAIN} icon="keypad-outline" label="Give a code" onPress={giveCode} />
      {owner && (
        <Button
          {...PLAIN}
          icon="paw-outline"
          label="Stamps"
          aria-label="Adjust stamps"
          onPress={open('stamps')}
        />
      )}
      <Button {...PLAIN} icon="phone-portrait-outline" label="Link phone" onPress={open('link')} />
      {owner && <Button {...PLAIN} icon="git-merge-outline" label="Merge" onPress={open('merge')} />}
      {owner && (
        <Button
          look="warning"
          icon="person-remove-outline"
          label="Remove"
          onPress={async () => (await remove.member(member)) && leave()}
        />
      )}
    </Grid>
  );
}
