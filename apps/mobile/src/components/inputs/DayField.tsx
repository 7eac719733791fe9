import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { FieldBinding } from '@/core/forms/use-form';
import { shortDate } from '@/core/time';
import { layout } from '@/theme/layout';
import { usePalette } from '@/theme/palette';
import { useSurfaces } from '@/theme/surfaces';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Touch } from '../base/Touch';
import { FieldFrame } from './FieldFrame';

export interface DayFieldProps {
  label: string;
  /** YYYY-MM-DD, or empty. */
  field: FieldBinding<string>;
}

export function DayField({ label, field }: DayFieldProps): ReactNode {
  const { accent } = usePalette();
  const [picking, setPicking] = useState(false);
  const day = field.value ? parseISO(field.value) : null;
  const shown = day ? shortDate(day) : 'Any date';
  const choose = (date: Date): void => field.onChange(format(date, 'yyyy-MM-dd'));

  function toggle(): void {
    // The iOS calendar opens on today, and reports no tap on the day that it already shows.
    if (Platform.OS === 'ios' && !day) choose(new Date());
    setPicking(!picking);
  }

  return (
    <FieldFrame label={label} error={field.error}>
      <Touch
        label={`${label}, ${shown}`}
        onPress={toggle}
        style={[useSurfaces().field, layout.row, styles.box]}
      >
        <Icon name="calendar-outline" ink="quiet" />
        <AppText ink={day ? 'text' : 'quiet'}>{shown}</AppText>
      </Touch>
      {picking && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          accentColor={accent}
          value={day ?? new Date()}
          onDismiss={() => setPicking(false)}
          onValueChange={(_, date) => {
            setPicking(false);
            choose(date);
          }}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ box: { paddingHorizontal: 14 } });
