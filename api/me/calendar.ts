import { createEvents, type EventAttributes } from 'ics';
import {
  dayOf,
  type Instant,
  instantAt,
  minutesBetween,
  plusDays,
  plusMinutes,
  shiftDay,
  toMinutes,
} from '@/domain/calendar';
import { indexById } from '@/domain/lists';
import { dueNews } from '@/domain/messages';
import { isDaytime } from '@/domain/reminders';
import type { DiaryEntry } from '@/domain/schemas/booking';
import { dotted } from '@/domain/wording';
import { readDiary } from '../diary/read';
import { petsOf } from '../members/contact';
import { activeMembership } from '../members/view';
import { pendingReminders } from '../reminders/refresh';
import { sha256 } from '../secrets';
import type { ServerDeps } from '../server-deps';
import { found, type ShopContext, shopContext } from '../shop-context';
import type { Rows } from '../store';

const PAST_DAYS = 30;
const REMINDER_TIME = '10:00';
const EVENING_BEFORE = '18:00';

interface Entry extends Pick<EventAttributes, 'uid' | 'title' | 'status' | 'transp' | 'location'> {
  id: string;
  startAt: Instant;
  minutes: number;
  alarmsAt: Instant[];
}

function bookingEntry(
  shop: ShopContext['shop'],
  { id, pet, service, startAt, durationMin, status }: DiaryEntry,
): Entry {
  const alarms = [
    instantAt(shop, shiftDay(dayOf(shop, startAt), -1), toMinutes(EVENING_BEFORE)),
    plusMinutes(startAt, -60),
  ];
  const cancelled = status === 'cancelled';
  return {
    id,
    uid: `${id}@wagtill`,
    title: `${cancelled ? 'Cancelled: ' : ''}${service.name} for ${pet.name} at ${shop.name}`,
    status: cancelled ? 'CANCELLED' : 'CONFIRMED',
    location: shop.address || undefined,
    startAt,
    minutes: durationMin,
    alarmsAt: status === 'booked' ? alarms.filter((at) => isDaytime(shop, at)) : [],
  };
}

function reminderEntry(
  shop: ShopContext['shop'],
  { id, petId, kind, dueAt, itemName }: Rows['reminders'],
  petName: string,
): Entry {
  const startAt = instantAt(shop, dayOf(shop, dueAt), toMinutes(REMINDER_TIME));
  return {
    id,
    // A new bag or bath moves the pet's one entry of that kind.
    uid: `${kind}-${sha256(petId + shop.id).slice(0, 32)}@wagtill`,
    title: dueNews(kind, petName, itemName).slice(0, -1),
    transp: 'TRANSPARENT',
    startAt,
    minutes: 15,
    alarmsAt: [plusMinutes(startAt, -5)],
  };
}

/** A member's bookings and reminders at one shop as iCalendar, or `only` one of them. */
export async function calendarFeed(
  { store, clock, publicUrl }: ServerDeps,
  calendarToken: string,
  only?: string,
) {
  const { shopId, memberId } = found(await store.cards.first({ calendarToken, moved: false }), 'Calendar');
  const context = shopContext(store, found(await store.shops.first({ id: shopId }), 'Calendar'), clock());
  const { shop, now } = context;
  const { wantsReminders, revision } = await activeMembership(context, memberId);
  const petsById = indexById(await petsOf(context, memberId));
  const visits = await readDiary(
    context,
    { memberId, startAt: { gte: plusDays(now, -PAST_DAYS) } },
    { orderBy: ['startAt'] },
  );
  const due = wantsReminders ? await pendingReminders(context, memberId) : [];
  const entries = [
    ...visits.map((visit) => bookingEntry(shop, visit)),
    ...due.map((each) => reminderEntry(shop, each, found(petsById.get(each.petId), 'Pet').name)),
  ];

  const url = `${publicUrl}/card/book?shop=${shopId}`;
  const { value, error } = createEvents(
    (only
      ? [
          found(
            entries.find(({ id }) => id === only),
            'Entry',
          ),
        ]
      : entries
    ).map(({ id, startAt, minutes, alarmsAt, ...entry }) => ({
      ...entry,
      start: Date.parse(startAt),
      end: Date.parse(plusMinutes(startAt, minutes)),
      // It only has to rise whenever an entry changes.
      sequence: Math.max(revision, shop.setupRevision),
      url,
      description: [dotted(shop.name, shop.phone), `Book a visit: ${url}`].join('\n'),
      alarms: (wantsReminders || only ? alarmsAt : []).map((at) => ({
        action: 'display' as const,
        description: 'Reminder',
        trigger: { before: true, minutes: minutesBetween(at, startAt) },
      })),
    })),
    { productId: 'Wagtill', calName: only ? undefined : shop.name },
  );
  if (!value) throw error;
  return value;
}
