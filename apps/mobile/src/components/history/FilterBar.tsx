import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSnapshot } from '@/features/account/application/snapshot-context';
import { isLive } from '@/features/tags/domain/tag-rules';
import {
  describeRange,
  type HistoryFilter,
  TYPE_CHOICES,
} from '@/features/transactions/domain/history-filter';
import { layout } from '@/theme/layout';
import { Chip } from '../base/Chip';
import { ChoiceSheet } from './ChoiceSheet';
import { DatesSheet } from './DatesSheet';
import { VendorSheet } from './VendorSheet';

interface FilterBarProps {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export function FilterBar({ filter, onChange }: FilterBarProps): ReactNode {
  const { tags } = useSnapshot().account;
  const [open, setOpen] = useState<string | null>(null);
  const [vendorName, setVendorName] = useState('');

  const close = (): void => setOpen(null);
  function apply(change: HistoryFilter): void {
    onChange({ ...filter, ...change });
    close();
  }

  const chosen = {
    Tag: tags.find(({ id }) => id === filter.tagId)?.name,
    Vendor: filter.vendorId && vendorName,
    Type: TYPE_CHOICES.find(({ id }) => id === filter.type)?.name,
    Dates: describeRange(filter),
  };

  return (
    <View style={layout.wrap}>
      {Object.entries(chosen).map(([name, value]) => (
        <Chip
          key={name}
          text={value ?? name}
          label={`${name} filter: ${value ?? 'all'}`}
          icon="chevron-down"
          selected={value !== undefined}
          onPress={() => setOpen(name)}
        />
      ))}
      {open === 'Tag' && (
        <ChoiceSheet
          title="Tag"
          anyName="All tags"
          choices={tags.map((tag) => ({ ...tag, detail: isLive(tag) ? undefined : 'Cancelled' }))}
          chosenId={filter.tagId}
          onChoose={({ id }) => apply({ tagId: id })}
          onClose={close}
        />
      )}
      {open === 'Vendor' && (
        <VendorSheet
          chosenId={filter.vendorId}
          onChoose={({ id, name }) => {
            setVendorName(name);
            apply({ vendorId: id });
          }}
          onClose={close}
        />
      )}
      {open === 'Type' && (
        <ChoiceSheet
          title="Type"
          anyName="All types"
          choices={TYPE_CHOICES}
          chosenId={filter.type}
          onChoose={({ id }) => apply({ type: id })}
          onClose={close}
        />
      )}
      {open === 'Dates' && <DatesSheet range={filter} onChoose={apply} onClose={close} />}
    </View>
  );
}
