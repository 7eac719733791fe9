import { type ReactNode, useState } from 'react';
import { useVendors } from '@/features/vendors/application/use-vendors';
import { AppText } from '../base/AppText';
import { LoadState } from '../feedback/LoadState';
import { SearchField } from '../inputs/SearchField';
import { type Choice, ChoiceSheet } from './ChoiceSheet';

interface VendorSheetProps {
  chosenId: string | undefined;
  onChoose: (choice: Choice<string | undefined>) => void;
  onClose: () => void;
}

export function VendorSheet(props: VendorSheetProps): ReactNode {
  const [search, setSearch] = useState('');
  const { load, matches } = useVendors(search);
  const noMatch = matches.length === 0 && <AppText ink="quiet">No vendors match</AppText>;
  return (
    <ChoiceSheet
      {...props}
      title="Vendor"
      anyName="All vendors"
      choices={matches}
      above={<SearchField label="Search vendors" value={search} onChangeText={setSearch} />}
      below={load.data ? noMatch : <LoadState subject="the vendors" load={load} />}
    />
  );
}
