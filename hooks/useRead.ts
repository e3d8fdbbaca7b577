import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { Endpoint, InputArgs } from '@/domain/endpoints/endpoint';
import { read } from '@/repositories/server';

/** Something that is shown only with a connection, and never stored on the tablet. */
export const useRead = <E extends Endpoint>(endpoint: E, ...input: InputArgs<E>) =>
  useQuery({ queryKey: [endpoint.path, ...input], queryFn: () => read(endpoint, ...input) });

/** The same for a list that pages. `more` reads the next page, if there is one. */
export function usePages<Item>(
  queryKey: unknown[],
  readPage: (cursor?: string) => Promise<{ items: Item[]; next?: string }>,
  enabled = true,
) {
  const { data, error, refetch, fetchNextPage, hasNextPage, isLoading } = useInfiniteQuery({
    queryKey,
    enabled,
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam }) => readPage(pageParam),
    getNextPageParam: ({ next }) => next,
  });
  return {
    data: data?.pages.flatMap(({ items }) => items),
    error,
    refetch,
    isLoading,
    more: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
  };
}
