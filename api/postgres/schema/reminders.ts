import { sql } from 'drizzle-orm';
import { index, integer, pgEnum, pgTable, text, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { TICK_STATES } from '@/domain/schemas/reminder';
import { instant, primaryId } from '../columns';
import { memberId, petKey } from './members';
import { shopId, staffId } from './shops';
import { reminderKind } from './trade';

export const tickState = pgEnum('tick_state', TICK_STATES);

const delivery = () => ({
  /** No run touches it until then: either one is sending it, or it failed and waits to be tried again. */
  claimedUntil: instant(),
  failures: integer().notNull(),
});

export const reminders = pgTable(
  'reminders',
  {
    id: primaryId(),
    shopId: shopId(),
    memberId: memberId(),
    petId: uuid().notNull(),
    kind: reminderKind().notNull(),
    sourceId: uuid().notNull(),
    itemName: text(),
    dueAt: instant().notNull(),
    heldUntil: instant(),
    ...delivery(),
    sentAt: instant(),
  },
  (t) => [
    petKey('reminders', t),
    unique('reminders_one_per_source').on(t.petId, t.shopId, t.kind, t.sourceId),
    uniqueIndex('reminders_one_pending')
      .on(t.memberId, t.shopId, t.petId, t.kind)
      .where(sql`${t.sentAt} is null`),
    index()
      .on(t.shopId, t.dueAt)
      .where(sql`${t.sentAt} is null`),
  ],
);

/** What staff have ticked off in To remind. */
export const ticks = pgTable(
  'ticks',
  {
    id: primaryId(),
    shopId: shopId(),
    subject: text().notNull(),
    state: tickState().notNull(),
    staffId: staffId().notNull(),
    at: instant().notNull(),
  },
  (t) => [unique('ticks_once').on(t.subject, t.shopId)],
);

/** An offer's notifications that have yet to be sent, one for each phone. */
export const offerPushes = pgTable('offer_pushes', {
  id: primaryId(),
  shopId: shopId(),
  offerId: uuid().notNull(),
  cardId: uuid().notNull(),
  ...delivery(),
  claimId: uuid(),
});
