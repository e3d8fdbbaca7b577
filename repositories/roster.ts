import { queryOptions } from '@tanstack/react-query';
import { minutesBetween } from '@/domain/calendar';
import { membersApi } from '@/domain/endpoints/members';
import { LIMITS } from '@/domain/limits';
import { idsOf, indexById, sortBy, withoutId } from '@/domain/lists';
import { notFound } from '@/domain/refusal';
import { type Member, NEVER_SEEN } from '@/domain/schemas/member';
import { now } from '@/services/connection';
import { cache, POLL_MS } from './cache';
import { beforePoll } from './freshness';
import { read } from './server';
import { nullWithoutShop, shopQuery } from './shop';
import { catchUpWith } from './trade';

/** The members that the tablet keeps, most recent first, as of a revision of the shop. */
export interface Roster {
  revision?: number;
  members: Member[];
  /** Members of whom the tablet must keep nothing. */
  erased?: string[];
}

const KEY = ['roster'];
/** The whole roster is fetched at each start and this often, which bounds it and trims old visits. */
const RENEW_MINUTES = 6 * 60;

let renewedAt = '';
export const renewRosterAtNextPoll = () => void (renewedAt = '');

/** Replies can overtake each other, so each member's later revision wins. */
function merge(held: Member[], heard: readonly Member[], left: readonly string[] = []): Member[] {
  if (heard.length + left.length === 0) return held;
  const byId = indexById(held);
  for (const member of heard)
    if (member.revision >= (byId.get(member.id)?.revision ?? 0)) byId.set(member.id, member);
  for (const id of left) byId.delete(id);
  return sortBy([...byId.values()], ({ lastSeenAt }) => lastSeenAt, 'desc');
}

async function readChanges(since: number | undefined) {
  const changes = await read(membersApi.changes, { query: { since } }).catch(nullWithoutShop);
  if (changes && changes.shopId === cache.getQueryData(shopQuery.queryKey)?.id) return changes;
  void cache.invalidateQueries(shopQuery);
  throw notFound('Shop');
}

/** The one poll. Every write to the shop raises its revision, and then all that is on screen is read again. */
export const rosterQuery = queryOptions({
  queryKey: KEY,
  gcTime: Infinity,
  refetchInterval: POLL_MS,
  structuralSharing: false,
  async queryFn(): Promise<Roster> {
    const before = cache.getQueryData<Roster>(KEY);
    const since = minutesBetween(renewedAt, now()) < RENEW_MINUTES ? before?.revision : undefined;
    const afterPoll = beforePoll(since);
    const changes = await readChanges(since);
    const { revision, setupRevision, whole, items, left, erased } = changes;
    const held = cache.getQueryData<Roster>(KEY) ?? { members: [] };
    afterPoll({ revision, setupRevision }, catchUpWith(changes));
    if (!whole && revision === held.revision) return held;
    const heldIds = new Set(idsOf(held.members));
    if (!whole)
      return {
        revision,
        // An import must not grow it without end. Whoever is dropped is still found by the server's search.
        members: merge(held.members, items, left).filter(
          (member, place) =>
            place < LIMITS.cachedMembers || member.lastSeenAt > NEVER_SEEN || heldIds.has(member.id),
        ),
        erased: [...new Set([...(held.erased ?? []), ...erased])],
      };
    renewedAt = now();
    const old = new Set(before?.members);
    return {
      revision,
      erased,
      members: merge(
        items,
        held.members.filter((member) => !old.has(member)),
      ),
    };
  },
});

export function cacheMember(member: Member) {
  cache.setQueryData<Roster>(KEY, (held = { members: [] }) => ({
    ...held,
    members: merge(held.members, [member]),
  }));
  return member;
}

export const cachedMembers = () => cache.getQueryData<Roster>(KEY)?.members ?? [];

export function editMember(id: string, change: (member: Member) => Partial<Member>) {
  const held = cachedMembers().find((member) => member.id === id);
  if (held) cacheMember({ ...held, ...change(held) });
}

export const dropMember = (id: string) =>
  cache.setQueryData<Roster>(KEY, (held) => held && { ...held, members: withoutId(held.members, id) });
