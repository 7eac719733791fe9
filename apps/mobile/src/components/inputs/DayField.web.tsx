import type { ReactNode } from 'react';
import { RADIUS, SIZE } from '@/theme/metrics';
import { usePalette } from '@/theme/palette';
import { inputType } from '@/theme/typography';
import type { DayFieldProps } from './DayField';
import { FieldFrame } from './FieldFrame';

export function DayField({ label, field }: DayFieldProps): ReactNode {
  const palette = usePalette();
  return (
    <FieldFrame label={label} error={field.error}>
      <input
        type="date"
        aria-label={label}
        aria-invalid={field.error !== undefined}
        value={field.value}
        onChange={({ target }) => field.onChange(target.value)}
        style={{
          ...inputType,
          boxSizing: 'border-box',
          width: '100%',
          height: SIZE.field,
          padding: '0 14px',
          color: palette.text,
          background: palette.field,
          border: `1px solid ${field.error ? palette.bad : palette.fieldBorder}`,
          borderRadius: RADIUS.row,
          outlineColor: palette.accent,
          outlineOffset: -2,
        }}
      />
    </FieldFrame>
  );
}
