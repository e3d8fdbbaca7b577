import { createHash } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { closeBill } from '@/contexts/bill';
import { WEEKDAYS } from '@/domain/calendar';
import { pinHashOf } from '@/domain/pin';
import { changeSession } from '@/repositories/session';
import { usePreferences } from '@/services/preferences';

const NOW = '2027-01-12T10:00:00.000Z';

export const nala = {
  id: 'nala',
  memberId: 'zoe',
  name: 'Nala <3',
  species: 'dog',
  breed: null,
  birthDate: null,
  tagCode: 'ABCDEFGH23',
  gone: false,
  warning: '',
  note: '',
  otherTagCodes: [],
};

const bath = {
  id: 'bath',
  name: 'Bath',
  kind: 'bath',
  durationMin: 30,
  priceCents: 4000,
  earnsStamp: true,
  atOnce: 1,
  archived: false,
};
const visit = {
  id: 'visit',
  memberId: 'zoe',
  petId: 'nala',
  serviceId: 'bath',
  startAt: NOW,
  durationMin: 30,
  status: 'booked',
  changeId: 'visit',
  changedAt: NOW,
  serviceName: 'Bath',
  priceCents: 4000,
  memberDiscountPct: 10,
  doneStamp: false,
  payments: [],
};
const zoe = {
  id: 'zoe',
  name: 'Zoë Martin',
  phone: '07700 900123',
  email: '',
  joinedAt: NOW,
  lastSeenAt: NOW,
  revision: 1,
  editable: true,
  wantsReminders: true,
  wantsOffers: true,
  pets: [nala],
  stampCard: { count: 6, freeEarned: 0, freeUsed: 0 },
  since: '2027-01-05',
  visits: [visit],
  sales: [],
  codes: [],
  foodPets: {},
  lastBought: {},
};
const shop = {
  id: 'shop',
  name: 'Bubbles & Bark',
  type: 'clinic',
  logoUrl: null,
  phone: '020 7946 0123',
  address: '',
  country: 'GB',
  publicUrl: 'https://wagtill.test',
  joinUrl: 'https://wagtill.test/join/abc',
  slotMinutes: 30,
  memberDiscountPct: 10,
  timeZone: 'UTC',
  offsets: [],
  formats: { clock: 24, weightUnit: 'kg', weekStart: 'mon', dateOrder: 'dmy', numberLocale: 'en-GB' },
  clock: null,
  weightUnit: null,
  petsAtOnce: null,
  currency: 'GBP',
  bathIntervalDays: 30,
  clinicalEnabled: true,
  custodyEnabled: true,
  hours: {
    weekly: Object.fromEntries(WEEKDAYS.map((day) => [day, [{ open: '09:00', close: '17:00' }]])),
    closedDates: [],
  },
};

const PATIENCE = { timeout: 5000 };

export const see = async (...phrases) => {
  for (const words of phrases) expect((await screen.findAllByText(words, {}, PATIENCE))[0]).toBeOnTheScreen();
};

export async function tap(...labels) {
  for (const label of labels) {
    const target = (await screen.findAllByText(label, {}, PATIENCE)).at(-1);
    await act(async () => fireEvent.press(target));
  }
}

/** The whole app, signed in and unlocked, on a line that answers reads and drops writes. Answers with the writes tried. */
export async function openCounter() {
  const pinHash = await pinHashOf('1234', 'a'.repeat(32), (text) =>
    createHash('sha256').update(text).digest('hex'),
  );
  const replies = {
    '/shop': shop,
    '/regions': { countries: [], currencies: [] },
    '/offers/reach': { cards: 1, notified: 0, slotsFilled: {} },
    '/staff': { items: [{ id: 'ana', name: 'Ana', role: 'owner', active: true, pinHash }] },
    '/pets/nala/permissions': { items: [{ scope: 'clinical', granted: true }] },
    '/services': { items: [bath] },
    '/products': {
      items: [{ id: 'chews', name: 'Chews', priceCents: 800, isFood: false, barcode: '5012345678900' }],
    },
    '/members/changes': { shopId: 'shop', revision: 1, whole: true, items: [zoe], left: [], erased: [] },
    '/members/changes?since=1': {
      shopId: 'shop',
      revision: 1,
      whole: false,
      items: [],
      left: [],
      erased: [],
    },
    '/bookings?date=2027-01-12': { items: [{ ...visit, pet: nala, member: zoe, service: bath }] },
    '/codes/check': {
      code: { expiresAt: '2027-01-12T17:00:00.000Z', offerId: 'offer', offerPct: 20 },
      offer: { id: 'offer', title: 'Rainy day bath', discountPct: 20, serviceId: 'bath' },
      member: zoe,
    },
  };
  const writes = [];
  globalThis.fetch = async (url, { method, body }) => {
    const reply = replies[url.slice(4)];
    if (method !== 'GET' && !reply)
      throw new TypeError(`Dropped write ${writes.push({ url, ...JSON.parse(body) })}`);
    return { ok: true, headers: new Map([['x-server-time', NOW]]), json: async () => reply ?? { items: [] } };
  };

  Dimensions.set({ window: { width: 1180, height: 820, scale: 2, fontScale: 1 } });
  await AsyncStorage.clear();
  usePreferences.setState(usePreferences.getInitialState());
  closeBill();
  await changeSession('token');
  renderRouter('./app');
  await tap(...'1234');
  await see('Ana · Lock');
  return writes;
}
