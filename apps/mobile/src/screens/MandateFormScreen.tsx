import { mandateSetup } from '@prepaid-tag/contract/banking';
import type { ReactNode } from 'react';
import { AppText } from '@/components/base/AppText';
import { CheckField } from '@/components/inputs/CheckField';
import { TextField } from '@/components/inputs/TextField';
import { FormPage } from '@/components/page/FormPage';
import { showSuccess } from '@/core/toasts';
import { useWriteForm } from '@/features/account/application/use-write-form';
import { setUpMandate } from '@/features/banking/application/mandate';
import { leaveIfShown, type ScreenProps } from '@/navigation/routes';

const EMPTY = { accountName: '', bsb: '', accountNumber: '', accepted: false };

export function MandateFormScreen({ navigation }: ScreenProps<'MandateForm'>): ReactNode {
  const form = useWriteForm({
    schema: mandateSetup,
    initialValues: EMPTY,
    async save(setup) {
      await setUpMandate(setup);
      showSuccess('Bank debit is set up');
      leaveIfShown(navigation);
    },
  });

  return (
    <FormPage title="Set up bank debit" form={form} submitLabel="Save mandate">
      <AppText ink="quiet">
        Top-ups are paid from an Australian bank account. Nothing is debited by this step.
      </AppText>
      <TextField label="Account name" autoCapitalize="words" field={form.field('accountName')} />
      <TextField label="BSB" inputMode="numeric" hint="6 digits" field={form.field('bsb')} />
      <TextField
        label="Account number"
        inputMode="numeric"
        hint="Up to 9 digits"
        field={form.field('accountNumber')}
      />
      <CheckField
        label="I am authorised to use this account, and I request that it is debited for each top-up that I ask for."
        field={form.field('accepted')}
      />
    </FormPage>
  );
}
