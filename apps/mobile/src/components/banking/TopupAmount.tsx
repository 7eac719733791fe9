import { MAX_TOPUP_CENTS, MIN_TOPUP_CENTS } from '@prepaid-tag/contract/limits';
import { formatAud, formatCents, parseAmount } from '@prepaid-tag/contract/money';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { FieldBinding } from '@/core/forms/use-form';
import { BANK_DELAY } from '@/features/banking/domain/pending';
import { layout } from '@/theme/layout';
import { Chip } from '../base/Chip';
import { AmountField } from '../inputs/TextField';

const USUAL_CENTS = [2_000, 5_000, 10_000];
const HINT = `${formatCents(MIN_TOPUP_CENTS)} to ${formatCents(MAX_TOPUP_CENTS)}. A bank debit takes ${BANK_DELAY}.`;

export function TopupAmount({ field }: { field: FieldBinding<string> }): ReactNode {
  return (
    <>
      <AmountField label="Amount" hint={HINT} field={field} />
      <View style={layout.wrap}>
        {USUAL_CENTS.map((cents) => (
          <Chip
            key={cents}
            text={formatCents(cents)}
            label={formatAud(cents)}
            selected={parseAmount(field.value) === cents}
            onPress={() => field.onChange(formatCents(cents))}
          />
        ))}
      </View>
    </>
  );
}
