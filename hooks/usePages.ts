import { useInfiniteQuery } from '@tanstack/react-query';
import { pagedQuery } from '@/repositories/cache';

/** A list that pages. `more` reads the next page, if there is one. */
export function usePages<Item>(
  query: ReturnType<typeof pagedQuery<{ items: Item[]; next?: string }>>,
  enabled = true,
) {
  const { data, error, refetch, fetchNextPage, hasNextPage } = useInfiniteQuery({ ...query, enabled });
  return {
    data: data?.pages.flatMap(({ items }) => items),
    error,
    refetch,
    more: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
  };
}
