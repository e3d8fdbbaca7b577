import { type SQL, sql } from 'drizzle-orm';
import { type AnyPgColumn, customType, uuid } from 'drizzle-orm/pg-core';
import type { Instant } from '@/domain/calendar';

export const primaryId = () => uuid().primaryKey();

export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamptz',
  // Connections are on UTC, so this gets "2027-01-12 10:00:00.5+00", or "+00:00" inside JSON.
  // Going through Date costs a tenth of a large read.
  fromDriver: (text) =>
    `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, text.indexOf('+')).padEnd(3, '0').slice(0, 3)}Z`,
});

/** Drizzle's own numeric column sends a prepared statement's null as the text "null". */
export const decimal = customType<{ data: number; driverData: string }>({
  dataType: () => 'numeric',
  fromDriver: Number,
});

export const within = (column: AnyPgColumn, min: number, max: number): SQL =>
  sql`${column} between ${sql.raw(`${min} and ${max}`)}`;
