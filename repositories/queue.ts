import type { WriteReply } from '@/domain/endpoints/write-reply';
import type { Product } from '@/domain/schemas/catalogue';
import { queueStorage } from '@/services/cache-storage';
import { createQueue } from '@/services/queue';
import { cacheItem } from './catalogue';
import { cacheBooking } from './diary';
import { cacheReplyAt } from './freshness';
import { saveCacheSoon } from './persistence';
import { cacheMember } from './roster';
import { cacheSale } from './sales';
import { sendAsCounter } from './server';

function cacheReply({ member, booking, purchase, product }: Partial<WriteReply> & { product?: Product }) {
  if (member) cacheMember(member);
  cacheReplyAt(member?.revision, () => {
    if (booking) cacheBooking(booking);
    if (purchase) cacheSale(purchase);
  });
  if (product) cacheItem(product);
}

/** The queue sends with the token that it was opened under, so a shop's taps can never go to another. */
export const openQueue = (shopId: string, token: string | null) =>
  createQueue({
    shopId,
    storage: queueStorage,
    send: ({ call, key, staffId }) => sendAsCounter(call, { token, key, staffId }) as Promise<WriteReply>,
    cacheReply,
    whenPersisted: saveCacheSoon,
  });
