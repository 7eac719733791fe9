import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '@prepaid-tag/contract/limits';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import type { FieldBinding } from '@/core/forms/use-form';
import { layout } from '@/theme/layout';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useSurfaces } from '@/theme/surfaces';
import { themed } from '@/theme/themed';
import { inputType } from '@/theme/typography';
import { FieldFrame } from './FieldFrame';
import { useBoundInput } from './use-bound-input';

const PLACES = Array.from({ length: MAX_PIN_LENGTH }, (_, place) => place);

interface PinFieldProps {
  label: string;
  hint?: string;
  field: FieldBinding<string>;
}

/** A box for each digit, under one unseen input that takes the typing. */
export function PinField({ label, hint, field }: PinFieldProps): ReactNode {
  const styles = useStyles();
  const surfaces = useSurfaces();
  const { focused, inputProps } = useBoundInput(label, field);
  const typed = field.value.length;

  return (
    <FieldFrame label={label} hint={hint} error={field.error}>
      <View style={styles.boxes}>
        {PLACES.map((place) => (
          <View
            key={place}
            style={[
              surfaces.field,
              layout.fill,
              layout.centred,
              place >= Math.max(typed, MIN_PIN_LENGTH) && styles.optional,
              field.error !== undefined && surfaces.invalid,
              focused && place === Math.min(typed, MAX_PIN_LENGTH - 1) && surfaces.focused,
            ]}
          >
            {place < typed && <View style={styles.dot} />}
          </View>
        ))}
        <TextInput
          {...inputProps}
          secureTextEntry
          caretHidden
          contextMenuHidden
          inputMode="numeric"
          importantForAutofill="no"
          maxLength={MAX_PIN_LENGTH}
          style={[inputType, styles.input]}
        />
      </View>
    </FieldFrame>
  );
}

const useStyles = themed((palette) => ({
  boxes: { flexDirection: 'row', gap: SPACE.sm },
  optional: { borderStyle: 'dashed' },
  dot: { width: 12, height: 12, borderRadius: RADIUS.pill, backgroundColor: palette.text },
  // iOS sends no touches to a view that is more transparent than this.
  input: { position: 'absolute', width: '100%', height: '100%', opacity: 0.02, color: 'transparent' },
}));
