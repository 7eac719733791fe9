import { formatAud } from '@prepaid-tag/contract/money';
import type { ReactNode } from 'react';
import { BalanceSummary } from '@/components/banking/BalanceSummary';
import { MandateRow } from '@/components/banking/MandateRow';
import { PendingSection } from '@/components/banking/PendingSection';
import { TopupAmount } from '@/components/banking/TopupAmount';
import { Notice } from '@/components/feedback/Notice';
import { FormPage } from '@/components/page/FormPage';
import { showSuccess } from '@/core/toasts';
import { useSnapshot } from '@/features/account/application/snapshot-context';
import { useWriteForm } from '@/features/account/application/use-write-form';
import { topUp, useOpenTopup } from '@/features/banking/application/open-requests';
import { topupForm } from '@/features/banking/domain/banking-forms';
import { leaveIfShown, type ScreenProps } from '@/navigation/routes';

export function TopUpScreen({ navigation }: ScreenProps<'TopUp'>): ReactNode {
  const { id, mandateId } = useSnapshot().account;
  const unanswered = useOpenTopup(id);
  const needsMandate = !mandateId && !unanswered;

  const form = useWriteForm({
    schema: topupForm(unanswered),
    initialValues: { amountCents: '' },
    async save({ amountCents }) {
      if (needsMandate) return navigation.navigate('MandateForm');
      const topup = await topUp(id, amountCents);
      // A repeat may be answered long after the bank has. The form then shows the failure.
      if (topup.status === 'failed') return;
      const amount = formatAud(topup.amountCents);
      if (topup.status === 'approved') showSuccess(`${amount} is in your balance`);
      else showSuccess(`${amount} is on its way`, 'Your balance rises when the bank confirms it.');
      leaveIfShown(navigation);
    },
  });

  const nextStep = needsMandate ? 'Next: set up bank debit' : 'Top up';
  return (
    <FormPage
      title="Top up"
      form={{ ...form, dirty: form.dirty && !unanswered }}
      submitLabel={unanswered ? 'Try again' : nextStep}
    >
      <BalanceSummary />
      {unanswered ? (
        <Notice
          tone="warning"
          title={`Your top-up of ${formatAud(unanswered.amountCents)} was not confirmed`}
          body="Try again to finish it. If it already went through, you will not be debited twice."
        />
      ) : (
        <TopupAmount field={form.field('amountCents')} />
      )}
      <MandateRow />
      <PendingSection kind="topup" />
    </FormPage>
  );
}
