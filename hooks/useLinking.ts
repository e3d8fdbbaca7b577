import { useQuery } from '@tanstack/react-query';
import { isRefusal } from '@/domain/refusal';
import { cardRequestsQuery, linkWrites } from '@/repositories/joining';
import { sendAs } from '@/repositories/server';
import { useMinute } from './useClock';
import { useRole } from './useRole';
import { useSend } from './useWrites';

export function useCardRequests() {
  const minute = useMinute();
  return useQuery(cardRequestsQuery).data?.filter(({ expiresAt }) => expiresAt > minute) ?? [];
}
export type CardRequest = ReturnType<typeof useCardRequests>[number];

/** The two ways to put a card on a phone. If the server wants the owner, each asks for their PIN, and is undefined without it. */
export function useLinking() {
  const send = useSend();
  const { approve } = useRole();

  async function asNeeded<Result>(write: (writes: ReturnType<typeof linkWrites>) => Promise<Result>) {
    try {
      return await write(linkWrites(send));
    } catch (error) {
      if (!isRefusal(error, 'needs_owner')) throw error;
      const owner = await approve('owner', error.message);
      return owner && write(linkWrites(sendAs(owner.id)));
    }
  }

  return {
    offerLink: (memberId: string) => asNeeded((writes) => writes.offerLink(memberId)),
    answer: (id: string, state: 'confirmed' | 'refused') =>
      asNeeded((writes) => writes.answer(id, state).then(() => true)),
  };
}
