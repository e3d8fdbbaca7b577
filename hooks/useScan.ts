import { useRef, useState } from 'react';
import { explain } from '@/contexts/toast';
import { membersApi } from '@/domain/endpoints/members';
import { invalid } from '@/domain/refusal';
import { readTagCode } from '@/domain/tag-code';
import { cache } from '@/repositories/cache';
import { keepMember, rosterQuery } from '@/repositories/roster';
import { read } from '@/repositories/server';
import { Unreachable } from '@/services/http';

/** A camera reports a code for as long as it sees it. It counts again only after this long out of sight. */
const OUT_OF_SIGHT_MS = 1500;

async function ownerOf(text: string) {
  if (/\/join\/[\w-]+$/.test(text))
    throw invalid('code', 'That is a join QR, for the customer’s phone. Scan the pet’s tag.');
  const code = readTagCode(text);
  if (!code) throw invalid('code', 'That code is not a pet tag. Try the tag, or search by name.');
  const pets = cache.getQueryData(rosterQuery.queryKey)?.members.flatMap((member) => member.pets);
  const pet = pets?.find(({ tagCode }) => tagCode === code);
  if (pet) return { memberId: pet.memberId, petId: pet.id };
  const { member, petId } = await read(membersApi.byTag, { params: { code } });
  keepMember(member);
  return { memberId: member.id, petId };
}

/** Turns what a camera or a keyboard-style scanner read into a member and a pet, once. */
export function useScan(onFound: (found: { memberId: string; petId: string }) => void) {
  const [problem, setProblem] = useState<string>();
  const last = useRef({ text: '', seenAt: 0, busy: false });

  async function scan(text: string) {
    const { busy, ...before } = last.current;
    last.current = { text, seenAt: Date.now(), busy };
    if (busy || (text === before.text && Date.now() - before.seenAt < OUT_OF_SIGHT_MS)) return;
    last.current.busy = true;
    try {
      onFound(await ownerOf(text.trim()));
      setProblem(undefined);
    } catch (error) {
      setProblem(
        error instanceof Unreachable
          ? 'Needs internet: this tag isn’t on the tablet. Search by name instead.'
          : explain(error),
      );
    } finally {
      last.current.busy = false;
    }
  }

  return { scan, problem, setProblem };
}
