import type { Instant } from '@/domain/calendar';
import type { Booking } from '@/domain/schemas/booking';
import type { Member } from '@/domain/schemas/member';
import type { Purchase } from '@/domain/schemas/purchase';
import type { Rows } from '../store';

export type MemberRecord = Omit<Rows['memberships'], 'searchText'> &
  Pick<Member, 'pets' | 'visits' | 'sales' | 'codes'>;

/** The rows that a sale or a status change writes. */
export interface LedgerRows {
  card: Pick<
    Rows['memberships'],
    'memberId' | 'shopId' | 'stamps' | 'freeUsed' | 'foodPets' | 'lastBought' | 'lastSeenAt' | 'revision'
  >;
  stampEntry?: Rows['stampEntries'];
  newSale?: Purchase;
  booking?: Booking | null;
}

export interface MemberQueries {
  /** Memberships, each with its pets and with the visits, sales and codes since a time. In no order. */
  memberRecords(shopId: string, memberIds: readonly string[], since: Instant): Promise<MemberRecord[]>;
  saveLedgerRows(rows: LedgerRows): Promise<void>;
  insertPets(pets: Rows['pets'][]): Promise<void>;
  /** A member's active memberships, each with its shop, oldest first. */
  shopsOf(memberId: string): Promise<{ shop: Rows['shops']; membership: Rows['memberships'] }[]>;
}
