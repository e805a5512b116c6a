import { useInfiniteQuery } from '@tanstack/react-query';

const allItems = ({ pages }) => pages.flatMap(page => page.items);

// For a route that answers { items, next }. `data` is the items of all pages fetched so far.
export const pagedQuery = ({ fetchPage, ...options }) => ({
  queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
  initialPageParam: null,
  getNextPageParam: page => page.next,
  select: allItems,
  ...options,
});

export const usePagedQuery = options => useInfiniteQuery(pagedQuery(options));
