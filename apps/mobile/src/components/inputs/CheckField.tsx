import type { ReactNode } from 'react';
import type { FieldBinding } from '@/core/forms/use-form';
import { layout } from '@/theme/layout';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Touch } from '../base/Touch';
import { FieldFrame } from './FieldFrame';

export function CheckField({ label, field }: { label: string; field: FieldBinding<boolean> }): ReactNode {
  const checked = field.value;
  return (
    <FieldFrame error={field.error}>
      <Touch
        role="checkbox"
        label={label}
        aria-checked={checked}
        onPress={() => field.onChange(!checked)}
        style={layout.row}
      >
        <Icon name={checked ? 'checkbox' : 'square-outline'} size={26} ink={checked ? 'accent' : 'quiet'} />
        <AppText variant="caption">{label}</AppText>
      </Touch>
    </FieldFrame>
  );
}
