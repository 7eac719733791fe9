import { type ReactNode, useState } from 'react';
import { AppText } from '@/components/base/AppText';
import { EmptyState } from '@/components/feedback/EmptyState';
import { SearchField } from '@/components/inputs/SearchField';
import { ListPage } from '@/components/page/ListPage';
import { VendorBlockRow } from '@/components/tags/VendorBlockRow';
import { useOffline } from '@/features/account/application/account-store';
import { useTag } from '@/features/tags/application/use-tag';
import { useVendors } from '@/features/vendors/application/use-vendors';
import type { ScreenProps } from '@/navigation/routes';

const NO_MATCH = { title: 'No vendors match', hint: 'Check the spelling, or try a shorter search.' };
const NO_VENDORS = { title: 'No vendors yet', hint: 'Vendors appear here as they join.' };

export function VendorBlocksScreen({ route }: ScreenProps<'VendorBlocks'>): ReactNode {
  const tag = useTag(route.params.tagId);
  const offline = useOffline();
  const [search, setSearch] = useState('');
  const { load, matches } = useVendors(search);

  return (
    <ListPage
      title="Vendor blocks"
      subject="the vendors"
      load={load}
      items={matches}
      toolbar={<SearchField label="Search vendors" value={search} onChangeText={setSearch} />}
      header={
        <AppText variant="caption" ink="quiet">
          Switch a vendor on to block {tag.name} there. Each change saves at once.
        </AppText>
      }
      renderRow={(vendor) => (
        <VendorBlockRow
          tagId={tag.id}
          vendor={vendor}
          blocked={tag.blockedVendorIds.includes(vendor.id)}
          disabled={offline}
        />
      )}
      empty={<EmptyState icon="storefront-outline" {...(search.trim() ? NO_MATCH : NO_VENDORS)} />}
    />
  );
}
