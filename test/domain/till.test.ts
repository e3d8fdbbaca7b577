import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { movesOf } from '@/domain/bookings';
import { applyToLedger } from '@/domain/ledger';
import { quote } from '@/domain/pricing';
import { needsPet } from '@/domain/sales';
import { cardOf, freeOnes, stampsOn } from '@/domain/stamps';
import { outcomeTap, saleTap, voidTap } from '@/domain/taps';

const at = '2027-01-12T10:00:00.000Z';
const bath = { id: 'bath', name: 'Bath', kind: 'bath', priceCents: 4000, earnsStamp: true };
const food = { id: 'food', name: 'Kibble', priceCents: 5000, isFood: true, defaultPackDays: 30 };
const toy = { id: 'toy', name: 'Toy', priceCents: 800, isFood: false };
const nala = { id: 'nala', name: 'Nala' };
const visit = (id, extra) => ({
  id,
  memberId: 'zoe',
  petId: 'nala',
  serviceId: 'bath',
  startAt: at,
  status: 'booked',
  changeId: id,
  changedAt: at,
  doneStamp: false,
  payments: [],
  ...extra,
});

const tillWith = (member, memberDiscountPct = 10) => ({
  at,
  shop: { id: 'shop', memberDiscountPct, currency: 'GBP', offsets: [] },
  services: [bath],
  member: {
    id: 'zoe',
    name: 'Zoë',
    pets: [nala],
    since: '2027',
    stampCard: cardOf(0, 0),
    visits: [],
    sales: [],
    codes: [],
    foodPets: {},
    ...member,
  },
});

test('discounts never stack: the largest applies, and an offer never reaches a product', () => {
  const offerPct = fc.integer({ min: 1, max: 90 });
  fc.assert(
    fc.property(
      fc.nat(50),
      offerPct,
      offerPct,
      fc.nat(100_000),
      (memberPct, bookedPct, codePct, priceCents) => {
        const visits = [visit('a', { offerId: 'one', offerPct: bookedPct })];
        const till = tillWith(
          { visits, codes: [{ id: 'code', offerId: 'two', offerPct: codePct, redeemedAt: at }] },
          memberPct,
        );
        const best = Math.max(memberPct, bookedPct, codePct);
        const priced = quote(till, { item: { ...bath, priceCents } });
        expect(priced).toMatchObject({
          discountPct: best,
          totalCents: Math.round((priceCents * (100 - best)) / 100),
        });
        expect(priced.codeId).toBe(codePct > Math.max(memberPct, bookedPct) ? 'code' : null);
        expect(quote(till, { item: food })).toMatchObject({
          discountPct: memberPct,
          offerId: null,
          codeId: null,
        });
      },
    ),
    { seed: 4, numRuns: 2000 },
  );
});

test('after any taps the card has one stamp for each visit done or paid, and replaying taps changes nothing', () => {
  const step = fc.tuple(fc.constantFrom('mark', 'charge', 'sell', 'void'), fc.nat(), fc.boolean());
  fc.assert(
    fc.property(
      fc.nat(25),
      fc.array(step, { maxLength: 40, size: 'max' }),
      fc.nat(),
      (start, steps, replayFrom) => {
        const till = tillWith({
          stampCard: cardOf(start, 0),
          visits: ['a', 'b', 'c'].map((id) => visit(id)),
        });
        const standing = [];
        const changes = [];
        for (const [index, [action, pick, useFree]] of steps.entries()) {
          const tapper = { key: `tap${index}`, staffId: 'ben', at };
          const booking = till.member.visits[pick % 3];
          const moves = movesOf(booking, at);
          let tap;
          if (action === 'mark')
            tap = outcomeTap(
              tapper,
              { ...booking, pet: nala, member: till.member, service: bath },
              moves[(pick >> 2) % moves.length],
            );
          else if (action === 'void')
            tap = standing.length && voidTap(tapper, standing.splice(pick % standing.length, 1)[0]);
          else
            tap = saleTap(tapper, till, {
              item: bath,
              useFree,
              booking: action === 'charge' ? booking : undefined,
            });
          if (!tap) continue;
          if (tap.change.kind === 'sale') standing.push(tap.change.purchase);
          changes.push(tap.change);
          till.member = applyToLedger(till.member, tap.change);
        }

        const { stampCard, visits } = till.member;
        const stamped = new Set([
          ...visits.filter(({ status }) => status === 'done').map(({ id }) => id),
          ...standing.map((sale) => sale.bookingId ?? sale.id),
        ]);
        expect(stampsOn(stampCard)).toBe(start + stamped.size);
        expect(stampCard.count).toBe((start + stamped.size) % 10);
        expect(stampCard.freeUsed).toBe(standing.filter(({ totalCents }) => totalCents === 0).length);
        expect(freeOnes(stampCard)).toBeGreaterThanOrEqual(0);
        expect(changes.slice(replayFrom % (changes.length + 1)).reduce(applyToLedger, till.member)).toEqual(
          till.member,
        );
      },
    ),
    { seed: 5, numRuns: 1000 },
  );
});

test('"Which pet?" is asked only when nothing else tells', () => {
  const pets = [nala, { id: 'pip', name: 'Pip' }];
  expect(needsPet(tillWith({ pets }), { item: food })).toBe(true);
  expect(needsPet(tillWith({ pets }), { item: bath })).toBe(true);
  expect(needsPet(tillWith({ pets }), { item: toy })).toBe(false);
  expect(needsPet(tillWith({ pets }), { item: food, petId: 'pip' })).toBe(false);
  expect(needsPet(tillWith({ pets, foodPets: { food: 'pip' } }), { item: food })).toBe(false);
  expect(needsPet(tillWith({ pets, visits: [visit('a')] }), { item: bath })).toBe(false);
  expect(needsPet(tillWith({ pets: [nala, { ...pets[1], gone: true }] }), { item: food })).toBe(false);
});
