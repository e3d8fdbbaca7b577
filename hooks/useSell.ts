import { useRef } from 'react';
import { useCounter } from '@/contexts/counter';
import { ask } from '@/contexts/question';
import { hideToast } from '@/contexts/toast';
import { dayOf } from '@/domain/calendar';
import { applyToLedger } from '@/domain/ledger';
import { quote, type SaleChoice, type Till } from '@/domain/pricing';
import { needsPet, petsAtHome } from '@/domain/sales';
import { isService } from '@/domain/schemas/catalogue';
import type { Member } from '@/domain/schemas/member';
import { freeOnes, stampsOn } from '@/domain/stamps';
import { saleTap } from '@/domain/taps';
import { firstName, plural } from '@/domain/wording';
import { now } from '@/services/connection';
import { feelSaved } from '@/services/haptics';
import { newTapper } from './useQueue';

const LEAVING_MS = 1000;

/** What the confirmation needs to find a sale again, as route parameters. */
export type Receipt = { memberId: string; day: string; ids: string; stampsBefore: string };

export const askWhichPet = (member: Member) =>
  ask({
    title: 'Which pet?',
    answers: petsAtHome(member).map(({ id, name }) => ({ label: name, value: id, look: 'soft' })),
  });

/** Asks what a sale leaves open. Undefined if staff back out. */
async function settleQuestions(
  till: Till,
  choice: SaleChoice,
  money: (cents: number) => string,
  scannedPetId?: string,
) {
  const { member } = till;
  let { petId } = choice;
  if (needsPet(till, choice)) {
    petId = scannedPetId ?? (await askWhichPet(member));
    if (!petId) return undefined;
  }
  const { canUseFree, totalCents } = quote(till, { ...choice, petId });
  if (!canUseFree) return { ...choice, petId };
  const useFree = await ask({
    title: 'Use free one?',
    body: `${firstName(member.name)} has ${plural(freeOnes(member.stampCard), 'free one')} on the stamp card.`,
    answers: [
      { label: 'Yes, it’s free', value: true, look: 'done' },
      { label: `No, charge ${money(totalCents)}`, value: false, look: 'plain' },
    ],
  });
  return useFree === undefined ? undefined : { ...choice, petId, useFree };
}

/** Saves a sale on the tablet. Two baths are two purchases, each priced after the one before. */
export function useSell() {
  const { shop, services, queue, money } = useCounter();
  const busyUntil = useRef(0);

  async function sell(
    buyer: Member,
    { quantity = 1, ...choice }: SaleChoice,
    scannedPetId?: string,
  ): Promise<Receipt | undefined> {
    const times = isService(choice.item) ? quantity : 1;
    const taps = [];
    let till = { shop, services, member: buyer, at: now() };
    while (taps.length < times) {
      const settled = await settleQuestions(
        till,
        { ...choice, quantity: quantity / times },
        money,
        taps.length === 0 ? scannedPetId : undefined,
      );
      if (!settled) return undefined;
      const tap = saleTap(newTapper(), till, settled);
      taps.push(tap);
      till = { ...till, at: tap.at, member: applyToLedger(till.member, tap.change) };
    }
    await queue.add(taps);
    hideToast();
    feelSaved();
    return {
      memberId: buyer.id,
      day: dayOf(shop, till.at),
      ids: taps.map(({ key }) => key).join(),
      stampsBefore: String(stampsOn(buyer.stampCard)),
    };
  }

  // A second finger, or a tap that slides to the next tile before the screen has changed, is not a second sale.
  return async (...sale: Parameters<typeof sell>) => {
    if (performance.now() < busyUntil.current) return undefined;
    busyUntil.current = Infinity;
    const receipt = await sell(...sale).finally(() => (busyUntil.current = 0));
    if (receipt) busyUntil.current = performance.now() + LEAVING_MS;
    return receipt;
  };
}
