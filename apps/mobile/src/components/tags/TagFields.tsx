import {
  MAX_DAILY_LIMIT_CENTS,
  MAX_PIN_LENGTH,
  MIN_DAILY_LIMIT_CENTS,
  MIN_PIN_LENGTH,
} from '@prepaid-tag/contract/limits';
import { formatCents } from '@prepaid-tag/contract/money';
import type { ReactNode } from 'react';
import type { FieldBinding } from '@/core/forms/use-form';
import { PinField } from '../inputs/PinField';
import { AmountField, TextField } from '../inputs/TextField';

interface FieldsOf<Name extends string> {
  field: (name: Name) => FieldBinding<string>;
}

export function NameAndLimitFields({ field }: FieldsOf<'name' | 'dailyLimitCents'>): ReactNode {
  const range = `${formatCents(MIN_DAILY_LIMIT_CENTS)} to ${formatCents(MAX_DAILY_LIMIT_CENTS)}`;
  return (
    <>
      <TextField label="Name" placeholder="Such as Blue band" field={field('name')} />
      <AmountField
        label="Daily limit"
        hint={`${range}. Resets at midnight in Sydney.`}
        field={field('dailyLimitCents')}
      />
    </>
  );
}

export function PinFields({ label, field }: FieldsOf<'pin' | 'pinAgain'> & { label: string }): ReactNode {
  const hint = `${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits, entered at the terminal to pay.`;
  return (
    <>
      <PinField label={label} hint={hint} field={field('pin')} />
      <PinField label={`${label} again`} field={field('pinAgain')} />
    </>
  );
}
