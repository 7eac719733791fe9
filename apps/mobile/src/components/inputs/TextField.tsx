import { CURRENCY } from '@prepaid-tag/contract/money';
import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import type { FieldBinding } from '@/core/forms/use-form';
import { AppText } from '../base/AppText';
import { FieldFrame } from './FieldFrame';
import { InputBox } from './InputBox';
import { useBoundInput } from './use-bound-input';

interface TextFieldProps extends Pick<TextInputProps, 'inputMode' | 'autoCapitalize' | 'placeholder'> {
  label: string;
  hint?: string;
  field: FieldBinding<string>;
  leading?: ReactNode;
}

export function TextField({ label, hint, field, ...input }: TextFieldProps): ReactNode {
  const { focused, inputProps } = useBoundInput(label, field);
  return (
    <FieldFrame label={label} hint={hint} error={field.error}>
      <InputBox {...inputProps} {...input} focused={focused} invalid={field.error !== undefined} />
    </FieldFrame>
  );
}

export function AmountField(props: Pick<TextFieldProps, 'label' | 'hint' | 'field'>): ReactNode {
  const currency = (
    <AppText variant="strong" ink="quiet">
      {CURRENCY}
    </AppText>
  );
  return <TextField {...props} inputMode="decimal" leading={currency} />;
}
