import { type ListedVendor, vendorList } from '@prepaid-tag/contract/vendors';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { callServer } from '@/core/api/client';
import { searchVendors } from '../domain/vendor-search';

interface Vendors {
  load: UseQueryResult<ListedVendor[]>;
  matches: ListedVendor[];
}

export function useVendors(search: string): Vendors {
  const load = useQuery({
    queryKey: ['vendors'],
    queryFn: async () => (await callServer(vendorList, { url: '/vendors' })).items,
  });
  const matches = useMemo(() => searchVendors(load.data ?? [], search), [load.data, search]);
  return { load, matches };
}
