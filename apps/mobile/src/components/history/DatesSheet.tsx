import type { DayRange } from '@prepaid-tag/contract/fields';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useForm } from '@/core/forms/use-form';
import { dayRangeForm } from '@/features/transactions/domain/history-filter';
import { layout } from '@/theme/layout';
import { AppText } from '../base/AppText';
import { Button } from '../base/Button';
import { DayField } from '../inputs/DayField';
import { Sheet } from '../overlays/Sheet';

interface DatesSheetProps {
  range: DayRange;
  onChoose: (range: DayRange) => void;
  onClose: () => void;
}

export function DatesSheet({ range, onChoose, onClose }: DatesSheetProps): ReactNode {
  const form = useForm({
    schema: dayRangeForm,
    initialValues: { from: range.from ?? '', to: range.to ?? '' },
    save: async ({ from, to }) => onChoose({ from, to }),
  });

  return (
    <Sheet title="Dates" onClose={onClose}>
      <ScrollView contentContainerStyle={layout.stack}>
        <DayField label="From" field={form.field('from')} />
        <DayField label="To" field={form.field('to')} />
        <AppText variant="caption" ink="quiet">
          Days are counted in Sydney time, and both are included.
        </AppText>
        <Button label="Show these dates" onPress={form.submit} />
        <Button
          kind="secondary"
          label="All dates"
          onPress={() => onChoose({ from: undefined, to: undefined })}
        />
      </ScrollView>
    </Sheet>
  );
}
