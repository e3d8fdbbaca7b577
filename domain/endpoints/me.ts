import * as z from 'zod';
import { LIMITS } from '../limits';
import { diaryEntry, partyInput } from '../schemas/booking';
import { service } from '../schemas/catalogue';
import { byId, day, id, instant, line, listOf, named, ok, priceCents } from '../schemas/fields';
import { choices, contact, person, stampCard } from '../schemas/member';
import { code, offer } from '../schemas/offer';
import { permission, permissionInput } from '../schemas/permission';
import { pet, petChanges, petInput } from '../schemas/pet';
import { reminder } from '../schemas/reminder';
import { shopFront } from '../schemas/shop';
import type { Endpoints } from './endpoint';

const atShop = z.object({ shopId: id });

const profile = z.object({ member: person, pets: z.array(pet), permissions: z.array(permission) });

const price = z.object({
  totalCents: z.int(),
  offerPct: z.int().nullable().describe('Null unless an offer sets the price'),
});
const ownBooking = diaryEntry
  .pick({
    id: true,
    shopId: true,
    startAt: true,
    durationMin: true,
    status: true,
    offerId: true,

    movedFrom: true,
    service: true,
  })
  .extend({
    cancelUntil: instant,
    ...price.shape,
    paid: z.boolean(),
    pet: diaryEntry.shape.pet.omit({ warning: true }),
  });

const cardSummary = z.object({ shop: shopFront, stampCard });

const wholeCard = cardSummary.extend({
  ...profile.shape,
  permissionLog: z.array(permission).describe('The latest 100 grants and withdrawals, newest first'),
  ...choices.shape,
  calendarUrl: z
    .string()
    .describe('An iCalendar feed of the bookings and reminders. Add ?only= and the id of one for that alone'),
  petsInCare: z.array(id),
  services: z.array(service),
  bookings: z.array(ownBooking).describe('The upcoming ones'),
  cancelledByShop: z.array(ownBooking),
  reminders: z.array(reminder),
  offers: z
    .array(
      offer.extend({
        used: z.boolean(),
        serviceIds: z.array(id).describe('The services that fit one of its free slots'),
      }),
    )
    .describe('The live ones, each with the slots that are still free'),
  codes: z.array(code).describe('The ones that can still be redeemed'),
});

export const meApi = {
  profile: {
    method: 'GET',
    path: '/me',
    access: 'member',
    summary: 'The member, their pets and their permissions',
    reply: profile,
  },
  update: {
    method: 'PATCH',
    path: '/me',
    access: 'member',
    summary: 'Change name, phone or email',
    body: contact.partial(),
    reply: profile,
  },
  setPushToken: {
    method: 'PUT',
    path: '/me/push-token',
    access: 'member',
    summary: 'Set or clear the push token',
    body: z.object({ pushToken: line('Give a push token, or null', 4096).nullable() }),
    reply: ok,
  },
  addPet: {
    method: 'POST',
    path: '/me/pets',
    access: 'member',
    summary: 'Add a pet',
    body: petInput.extend(named),
    reply: pet,
  },
  updatePet: {
    method: 'PATCH',
    path: '/me/pets/:id',
    access: 'member',
    summary: 'Edit a pet, or mark it as gone',
    params: byId,
    body: petChanges,
    reply: pet,
  },
  removePet: {
    method: 'DELETE',
    path: '/me/pets/:id',
    access: 'member',
    summary: 'Delete a pet that has no booking, sale or record',
    params: byId,
    reply: ok,
  },
  setPermission: {
    method: 'PUT',
    path: '/me/permissions',
    access: 'member',
    summary: 'Allow or withdraw a shop’s access to a pet’s records',
    body: permissionInput,
    reply: permission,
  },
  shops: {
    method: 'GET',
    path: '/me/shops',
    access: 'member',
    summary: 'The member’s shops, each with its stamp card',
    reply: listOf(cardSummary),
  },
  card: {
    method: 'GET',
    path: '/me/shops/:shopId',
    access: 'member',
    summary: 'Stamps, services, bookings, reminders, offers and codes at one shop',
    params: atShop,
    reply: wholeCard,
  },
  choose: {
    method: 'PATCH',
    path: '/me/shops/:shopId',
    access: 'member',
    summary: 'Turn this shop’s reminders or offers on or off',
    params: atShop,
    body: choices.partial(),
    reply: ok,
  },
  calendar: {
    method: 'GET',
    path: '/calendar/:calendarToken/wagtill.ics',
    access: 'public',
    summary: 'The feed behind calendarUrl',
    params: z.object({ calendarToken: line('Give the calendar’s address', 100) }),
    query: z.object({ only: id.optional() }),
    perMinute: LIMITS.publicReadsPerMinute,
    reply: z.string().describe('text/calendar'),
  },
  leave: {
    method: 'DELETE',
    path: '/me/shops/:shopId',
    access: 'member',
    summary: 'Leave a shop',
    params: atShop,
    reply: ok,
  },
  slots: {
    method: 'GET',
    path: '/me/shops/:shopId/slots',
    access: 'member',
    summary: 'A day’s free times for a service',
    params: atShop,
    query: z.object({
      serviceId: id,
      date: day,
      petId: id.optional().describe('Leaves out the times when this pet is booked'),
      also: z
        .string()
        .transform((text) => text.split(',').map((pair) => pair.split(':')))
        .pipe(z.array(z.tuple([id, id])).max(LIMITS.petsBookedTogether - 1))
        .optional()
        .describe('More pets, as petId:serviceId with commas between'),
    }),
    reply: listOf(
      price.extend({ startAt: instant, starts: z.array(instant).describe('For each pet in turn') }),
    ),
  },
  book: {
    method: 'POST',
    path: '/me/shops/:shopId/bookings',
    access: 'member',
    summary: 'Book a free time',
    params: atShop,
    body: partyInput.omit({ memberId: true }).extend({
      totalCents: priceCents.optional().describe('The price on show. If it has risen, the answer is 409'),
    }),
    reply: ownBooking,
  },
  cancel: {
    method: 'POST',
    path: '/me/bookings/:id/cancel',
    access: 'member',
    summary: 'Cancel a booking, until 2 hours before it',
    params: byId,
    reply: ownBooking,
  },
  claim: {
    method: 'POST',
    path: '/me/shops/:shopId/codes',
    access: 'member',
    summary: 'Get the code for an offer',
    params: atShop,
    body: z.object({ offerId: id }),
    reply: code,
  },
} satisfies Endpoints;
