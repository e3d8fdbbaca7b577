import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useCounter } from '@/contexts/counter';
import { applyToLedger, memberIdOf } from '@/domain/ledger';
import { LIMITS } from '@/domain/limits';
import { sortBy } from '@/domain/lists';
import { memberSearchText, rankingPieces, rankOf, searchTerms } from '@/domain/member-search';
import type { Member } from '@/domain/schemas/member';
import { matches } from '@/domain/search';
import { hasTag, readTagCode } from '@/domain/tag-code';
import {
  duplicatesQuery,
  historyQuery,
  type MemberHistory,
  memberQuery,
  searchQuery,
} from '@/repositories/members';
import { cachedMembers, rosterQuery } from '@/repositories/roster';
import { pendingChanges, type Queue } from '@/services/queue';
import { usePageList, usePages } from './usePages';
import { usePendingChanges } from './useQueue';

/** Watches the roster that `keepInSync` polls, without polling it again. */
export const useRoster = <Picked>(select: (members: Member[]) => Picked) =>
  useQuery({ ...rosterQuery, enabled: false, select: ({ members }) => select(members) });

/** The member with this tablet's unsent taps laid over them. */
export function useWithPending<Held extends Member | undefined>(member: Held): Held {
  const changes = usePendingChanges((change) => memberIdOf(change) === member?.id);
  return useMemo(() => (member && changes.reduce<Member>(applyToLedger, member)) as Held, [member, changes]);
}

/** The same at this very moment, for a tap that has waited on a question. */
export function latestMember(queue: Queue, id: string) {
  const held = cachedMembers().find((member) => member.id === id);
  return (
    held &&
    pendingChanges(queue.state.getState().items)
      .filter((change) => memberIdOf(change) === id)
      .reduce<Member>(applyToLedger, held)
  );
}

/** From the roster or, for someone whom it lacks, from the server. */
export function useMember(id: string) {
  const { data: held } = useRoster((members) => members.find((member) => member.id === id));
  const { error, refetch } = useQuery({
    ...memberQuery(id),
    enabled: !held,
  });
  return { data: useWithPending(held), error, refetch };
}

const searchTexts = new WeakMap<Member, string>();

function searchTextOf(member: Member) {
  const text = searchTexts.get(member) ?? memberSearchText(member, member.pets);
  searchTexts.set(member, text);
  return text;
}

const everyone = (members: Member[]) => members;

/** Answers at once from the roster. Where the shop has more members than that holds, the server's finds follow. */
export function useMemberSearch(typed: string) {
  const { data: members, error, refetch } = useRoster(everyone);
  const { country } = useCounter().shop;
  const [q, setQ] = useState('');
  const query = (typed.includes('/') && readTagCode(typed)) || typed.trim().slice(0, LIMITS.nameLength);
  useEffect(() => {
    const timer = setTimeout(() => setQ(query), 200);
    return () => clearTimeout(timer);
  }, [query]);

  const beyondRoster = query !== '' && (members?.length ?? 0) >= LIMITS.cachedMembers / 2;
  const server = usePages(searchQuery(q), beyondRoster && q === query);
  const held = useMemo(() => {
    const terms = searchTerms(query, country);
    if (!members || terms.length === 0) return members;
    const [pieces, tagCode] = [rankingPieces(terms), readTagCode(query)];
    const found = members.filter(
      (each) => matches(searchTextOf(each), terms) || each.pets.some((pet) => hasTag(pet, tagCode)),
    );
    return sortBy(found, (each) => rankOf(searchTextOf(each), pieces), 'desc');
  }, [members, query, country]);

  const further =
    beyondRoster && q === query
      ? (server.data ?? []).filter(({ id }) => !held?.some((member) => member.id === id))
      : [];
  const stillLooking = beyondRoster && held?.length === 0 && (q !== query || !server.data);
  return {
    data: stillLooking
      ? undefined
      : further.length > 0
        ? sortBy(
            [...(held ?? []), ...further],
            (each) => rankOf(searchTextOf(each), rankingPieces(searchTerms(q, country))),
            'desc',
          )
        : held,
    error: members ? server.error : error,
    refetch: members ? server.refetch : refetch,
    more: server.more,
  };
}

export function useHistory(memberId: string) {
  const { pages, ...rest } = usePageList(historyQuery(memberId));
  const all = <Kind extends Exclude<keyof MemberHistory, 'next'>>(kind: Kind) =>
    pages?.flatMap((page): unknown[] => page[kind]) as MemberHistory[Kind];
  return {
    ...rest,
    data: pages && {
      stamps: all('stamps'),
      bookings: all('bookings'),
      purchases: all('purchases'),
      phoneLinks: all('phoneLinks'),
    },
  };
}
export type History = MemberHistory;

export const useDuplicates = (memberId: string) => useQuery(duplicatesQuery(memberId)).data ?? [];
export const useFormerMembers = (typed: string) =>
  usePages(searchQuery(typed.trim().slice(0, LIMITS.nameLength), 'left'));
