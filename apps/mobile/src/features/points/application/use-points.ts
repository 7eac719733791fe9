import { type PointsEntry, type PointsPage, pointsPage } from '@prepaid-tag/contract/points';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { callServer } from '@/core/api/client';
import { BY_CURSOR } from '@/core/api/query-client';

interface Points {
  byVendor: PointsPage['byVendor'];
  entries: PointsEntry[];
}

export function usePoints(): UseInfiniteQueryResult<Points> {
  return useInfiniteQuery({
    ...BY_CURSOR,
    queryKey: ['points'],
    queryFn: ({ pageParam, signal }) =>
      callServer(pointsPage, { url: '/points', params: { cursor: pageParam }, signal }),
    select: ({ pages }) => ({
      byVendor: (pages[0]?.byVendor ?? [])
        .filter(({ points }) => points > 0)
        .sort((a, b) => b.points - a.points),
      entries: pages.flatMap(({ items }) => items),
    }),
  });
}
