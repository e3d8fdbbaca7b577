import { useInfiniteQuery } from '@tanstack/react-query';
import { pagedQuery } from '@/repositories/cache';

/** The pages read so far. `more` reads the next, if there is one. */
export function usePageList<Page extends { next?: string }>(
  query: ReturnType<typeof pagedQuery<Page>>,
  enabled = true,
) {
  const { data, error, refetch, fetchNextPage, hasNextPage } = useInfiniteQuery({ ...query, enabled });
  return {
    pages: data?.pages,
    error,
    refetch,
    more: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
  };
}

export function usePages<Item>(...wanted: Parameters<typeof usePageList<{ items: Item[]; next?: string }>>) {
  const { pages, ...rest } = usePageList(...wanted);
  return { ...rest, data: pages?.flatMap(({ items }) => items) };
}
