import type { Instant } from '@/domain/calendar';
import type { Booking } from '@/domain/schemas/booking';
import type { Member } from '@/domain/schemas/member';
import type { Rows } from '../store';

export type MemberRecord = Omit<Rows['memberships'], 'searchText'> & { pets: Rows['pets'][] } & Pick<
    Member,
    'visits' | 'sales' | 'codes'
  >;

/** The rows that a sale or a status change writes. */
export interface LedgerRows {
  card: Pick<
    Rows['memberships'],
    'memberId' | 'shopId' | 'stamps' | 'freeUsed' | 'foodPets' | 'lastBought' | 'lastSeenAt' | 'revision'
  >;
  stampEntry?: Rows['stampEntries'];
  newSale?: Rows['purchases'];
  booking?: Booking | null;
}

export interface MemberQueries {
  /** Memberships, each with its pets and with the visits, sales and codes since a time. In no order. */
  memberRecords(shopId: string, memberIds: readonly string[], since: Instant): Promise<MemberRecord[]>;
  /** The same for whoever has this booking. */
  memberRecordsByBooking(shopId: string, bookingId: string, since: Instant): Promise<MemberRecord[]>;
  saveLedgerRows(rows: LedgerRows): Promise<void>;

  /** The cards that a token holds or held, each with its membership and shop, oldest first. */
  cardsOf(tokenHash: string): Promise<CardRecord[]>;
}

export interface CardRecord {
  card: Rows['cards'];
  member: Rows['members'];
  membership: Rows['memberships'];
  shop: Rows['shops'];
}

type SearchColumns = Pick<Rows['memberships'], 'id' | 'searchText' | 'phoneKey'>;

export interface SearchQueries {
  /** Members with every term: first those with most of the ranking pieces, and then the most recent. */
  searchMembers(
    among: Pick<Rows['memberships'], 'shopId' | 'status'>,
    terms: readonly string[],
    pieces: readonly string[],
    page: { limit: number; offset: number },
  ): Promise<{ memberId: string }[]>;
  /** Members and former members whose search text starts like this. */
  membershipsNamed(shopId: string, start: string): Promise<Rows['memberships'][]>;
  saveSearchColumns(rows: readonly SearchColumns[]): Promise<void>;
}

/** The search text of a membership that was blanked. No search finds it. */
export const NOBODY = '|';
