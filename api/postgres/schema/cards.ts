import { boolean, index, jsonb, pgEnum, pgTable, text, unique } from 'drizzle-orm/pg-core';
import type { Welcome } from '@/domain/endpoints/join';
import { REQUEST_STATES } from '@/domain/schemas/card';
import type { Scope } from '@/domain/schemas/permission';
import type { Pet, PetInput } from '@/domain/schemas/pet';
import { instant, primaryId } from '../columns';
import { memberId } from './members';
import { shopId, staffId } from './shops';

export const requestState = pgEnum('request_state', REQUEST_STATES);

/** A membership on a phone. A token opens exactly the cards that have its hash. */
export const cards = pgTable(
  'cards',
  {
    id: primaryId(),
    tokenHash: text().notNull(),
    shopId: shopId(),
    memberId: memberId(),
    pushToken: text(),
    /** Opens the member's calendar feed, and nothing else. */
    calendarToken: text().notNull(),
    /** A card that moved to another phone stays, so that this one can be told. */
    moved: boolean().notNull(),
    /** What the member has said about themselves while they belong to no shop. */
    ownProfile: jsonb().$type<{ member: Welcome['member']; pets: Pet[] }>(),
  },
  (t) => [
    unique('cards_once').on(t.tokenHash, t.shopId),
    index().on(t.memberId, t.shopId),
    index().on(t.shopId),
    index().on(t.calendarToken),
  ],
);

export const phoneLinks = pgTable(
  'phone_links',
  {
    id: primaryId(),
    shopId: shopId(),
    memberId: memberId(),
    staffId: staffId().notNull(),
    tokenHash: text().notNull().unique('phone_links_token'),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
    usedAt: instant(),
  },
  (t) => [index().on(t.memberId)],
);

/** A phone that scanned the join QR in the name of someone already known, and waits for staff. */
export const cardRequests = pgTable(
  'card_requests',
  {
    id: primaryId(),
    shopId: shopId(),
    memberId: memberId(),
    tokenHash: text().notNull(),
    digits: text().notNull(),
    state: requestState().notNull(),
    /** What else was on the join form, for when it is confirmed. */
    form: jsonb().$type<{ phone?: string; pets: PetInput[]; permissions: Scope[] }>().notNull(),
    expiresAt: instant().notNull(),
  },
  (t) => [index().on(t.shopId, t.expiresAt)],
);
