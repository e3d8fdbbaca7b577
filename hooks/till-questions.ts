import type { Counter } from '@/contexts/counter';
import { ask } from '@/contexts/question';
import type { SaleChoice } from '@/domain/pricing';
import { petsAtHome } from '@/domain/sales';
import type { Booking } from '@/domain/schemas/booking';
import type { Member } from '@/domain/schemas/member';
import { freeOnes } from '@/domain/stamps';
import type { PlannedSale } from '@/domain/till';
import { firstName, nameWhen, plural } from '@/domain/wording';

export const askWhichPet = (member: Member) =>
  ask({
    title: 'Which pet?',
    answers: petsAtHome(member).map(({ id, name }) => ({ label: name, value: { petId: id }, look: 'soft' })),
  });

/** Puts a sale's open question to staff. Undefined if they back out. */
export function askAboutSale(
  { shop, today, money }: Counter,
  member: Member,
  { question, change: { purchase }, cardBefore }: PlannedSale,
): Promise<Partial<SaleChoice> | undefined> {
  if (question?.about === 'pet') return askWhichPet(member);
  if (question?.about === 'visit') {
    const { visits } = question;
    const name = (visit: Booking) => `${visit.serviceName} ${nameWhen(shop, visit.startAt, today)}`;
    return ask<Partial<SaleChoice>>({
      title: `${purchase.itemName} instead, or as well?`,
      body: `${purchase.petName} has ${visits.map(name).join(' and ')}, not paid yet.`,
      answers: [
        ...visits.map((booking) => ({
          label: `Instead of ${visits.length > 1 ? name(booking) : 'that visit'}`,
          value: { booking },
          look: 'soft' as const,
        })),
        { label: 'As well', value: { booking: null }, look: 'soft' },
      ],
    });
  }
  const free = freeOnes(cardBefore);
  return ask({
    title: 'Use free one?',
    body: free
      ? `${firstName(member.name)} has ${plural(free, 'free one')} on the stamp card.`
      : `This is ${firstName(member.name)}’s tenth, so it is free. Or they can keep that for next time.`,
    answers: [
      { label: 'Yes, it’s free', value: { useFree: true }, look: 'done' },
      { label: `No, charge ${money(purchase.totalCents)}`, value: { useFree: false }, look: 'plain' },
    ],
  });
}
