import { type SQL, sql } from 'drizzle-orm';
import { type AnyPgColumn, customType, uuid } from 'drizzle-orm/pg-core';
import type { Instant } from '@/domain/calendar';

export const primaryId = () => uuid().primaryKey();

export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamptz',
  fromDriver: (text) => new Date(text).toISOString(),
});

/** Drizzle's own numeric column sends a prepared statement's null as the text "null". */
export const decimal = customType<{ data: number; driverData: string }>({
  dataType: () => 'numeric',
  fromDriver: Number,
});

export const within = (column: AnyPgColumn, min: number, max: number): SQL =>
  sql`${column} between ${sql.raw(`${min} and ${max}`)}`;
