import { useQuery } from '@tanstack/react-query';
import { meApi } from '@/domain/endpoints/me';
import { callAsMember, type HeldCard } from '@/repositories/wallet';

export const MEMBER_POLL_MS = 4000;

/** All that a member's phone shows for one card. */
export const useOwnCard = ({ token, shopId }: HeldCard) =>
  useQuery({
    queryKey: ['me', token, shopId],
    refetchInterval: MEMBER_POLL_MS,
    async queryFn() {
      const [card, profile] = await Promise.all([
        callAsMember(token, meApi.card, { params: { shopId } }),
        callAsMember(token, meApi.profile),
      ]);
      return { ...card, ...profile, token };
    },
  });

export type OwnCard = NonNullable<ReturnType<typeof useOwnCard>['data']>;
