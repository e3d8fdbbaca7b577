import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { movesOf } from '@/domain/bookings';
import { plusDays } from '@/domain/calendar';
import { applyToLedger } from '@/domain/ledger';
import { idsOf } from '@/domain/lists';
import { quote } from '@/domain/pricing';
import { outcomeWrite, saleWrite, voidWrite } from '@/domain/queued-writes';
import { byName } from '@/domain/search';
import { cardOf, freeOnes, stampsOn } from '@/domain/stamps';
import { planSales } from '@/domain/till';
import { describeCard } from '@/domain/wording';

const at = '2027-01-12T10:00:00.000Z';
const bath = { id: 'bath', name: 'Bath', kind: 'bath', priceCents: 4000, earnsStamp: true };
const groom = { id: 'groom', name: 'Groom', kind: 'grooming', priceCents: 6000, earnsStamp: true };
const nails = { id: 'nails', name: 'Nails', kind: 'other', priceCents: 1200, earnsStamp: false };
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
  serviceName: 'Bath',
  priceCents: 4000,
  memberDiscountPct: 10,
  doneStamp: false,
  payments: [],
  ...extra,
});

const tillWith = (member, memberDiscountPct = 10) => ({
  at,
  shop: { id: 'shop', memberDiscountPct, currency: 'GBP', offsets: [] },
  services: [bath, groom, nails],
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
    lastBought: {},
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
        const visits = [
          visit('a', { offerId: 'one', offerPct: bookedPct, priceCents, memberDiscountPct: memberPct }),
        ];
        const till = tillWith(
          { visits, codes: [{ id: 'code', offerId: 'two', offerPct: codePct, redeemedAt: at }] },
          memberPct,
        );
        const best = Math.max(memberPct, bookedPct, codePct);
        const priced = quote(till, { item: { ...bath, priceCents }, booking: visits[0] });
        expect(priced).toMatchObject({
          discountPct: best,
          totalCents: Math.round((priceCents * (100 - best)) / 100),
        });
        expect(priced.offerId).toBe(best === memberPct ? null : best === bookedPct ? 'one' : 'two');
        expect(quote(till, { item: food })).toMatchObject({
          discountPct: memberPct,
          offerId: null,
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
          const meta = { key: `tap${index}`, staffId: 'ben', at };
          const booking = till.member.visits[pick % 3];
          const moves = movesOf(booking, at);
          let tap;
          if (action === 'mark')
            tap = outcomeWrite(
              meta,
              { ...booking, pet: nala, member: till.member, service: bath },
              moves[(pick >> 2) % moves.length],
            );
          else if (action === 'void')
            tap = standing.length && voidWrite(meta, standing.splice(pick % standing.length, 1)[0]);
          else {
            const [{ change }] = planSales(till, [
              { item: bath, useFree, booking: action === 'charge' ? booking : undefined },
            ]);
            tap = saleWrite(meta, change, { currency: 'GBP' });
          }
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

const pets = [nala, { id: 'pip', name: 'Pip' }];
const groomToday = visit('groom', { serviceId: 'groom' });
const bathIn = (days, extra) =>
  visit('later', { startAt: plusDays(at, days), changedAt: plusDays(at, Math.min(days, 0)), ...extra });

test.each([
  ['two pets, food', { pets }, { item: food }, 'asks pet'],
  ['two pets, any service', { pets }, { item: nails }, 'asks pet'],
  ['two pets, one of them booked', { pets, visits: [visit('a')] }, { item: bath }, 'asks pet'],
  ['goods', { pets }, { item: toy, petId: 'pip' }, 'null, null'],
  ['the usual food', { pets, foodPets: { food: 'pip' } }, { item: food }, 'pip, null'],
  [
    'the usual food, another pet selected',
    { pets, foodPets: { food: 'pip' } },
    { item: food, petId: 'nala' },
    'nala, null',
  ],
  [
    'the only pet at home',
    { pets: [nala, { ...pets[1], gone: true }], foodPets: { food: 'pip' } },
    { item: food },
    'nala, null',
  ],
  [
    'the housemate’s visits',
    { pets, visits: [groomToday, visit('a')] },
    { item: bath, petId: 'pip' },
    'pip, null',
  ],
  ['the same pet, service and day', { visits: [groomToday, visit('a')] }, { item: bath }, 'nala, a'],
  ['another stamp service today', { visits: [groomToday] }, { item: bath }, 'asks visit'],
  ['a service with no stamp', { visits: [groomToday] }, { item: nails }, 'nala, null'],
  ['this service in a week', { visits: [bathIn(7)] }, { item: bath }, 'asks visit'],
  ['this service in eight days', { visits: [bathIn(8)] }, { item: bath }, 'nala, null'],
  ['this service done last week', { visits: [bathIn(-6, { status: 'done' })] }, { item: bath }, 'asks visit'],
  ['another service tomorrow', { visits: [bathIn(1)] }, { item: groom }, 'nala, null'],
  ['a walk-in at nine stamps', { stampCard: cardOf(9, 0) }, { item: bath }, 'asks free one'],
  ['a card that is repaying', { stampCard: cardOf(9, 1) }, { item: bath }, 'nala, null'],
])('the till asks only what is uncertain: %s', (_, member, choice, outcome) => {
  const [
    {
      question,
      change: { purchase },
    },
  ] = planSales(tillWith(member), [choice]);
  expect(question ? `asks ${question.about}` : `${purchase.petId}, ${purchase.bookingId}`).toBe(outcome);
});

test('a card says what it means for the next visits', () => {
  expect([cardOf(7, 0), cardOf(9, 0), cardOf(10, 0), cardOf(9, 1)].map(describeCard)).toEqual([
    '2 more, then the tenth is free',
    'The next one is free',
    '1 free one to use',
    'This card repays a free one already used',
  ]);
});

test('pack sizes are listed from small to large', () => {
  const bags = ['Kibble 12 kg', 'Kibble 2 kg', 'kibble 7.5 kg'].map((name) => ({ id: name, name }));
  expect(idsOf(byName(bags))).toEqual(['Kibble 2 kg', 'kibble 7.5 kg', 'Kibble 12 kg']);
});
