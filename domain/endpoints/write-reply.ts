import * as z from 'zod';
import { booking } from '../schemas/booking';
import { member, stampCard } from '../schemas/member';
import type { Purchase } from '../schemas/purchase';

/** Everything that a queued write touched, as it now stands. */
export const writeReply = z.object({
  booking: booking.nullable(),
  stampCard,
  member: member.nullable().describe('Null once the member has left'),
});

export type WriteReply = z.infer<typeof writeReply> & { purchase?: Purchase };
