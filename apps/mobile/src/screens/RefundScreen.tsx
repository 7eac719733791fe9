import { formatAud } from '@prepaid-tag/contract/money';
import type { ReactNode } from 'react';
import { BalanceSummary } from '@/components/banking/BalanceSummary';
import { PendingSection } from '@/components/banking/PendingSection';
import { AppText } from '@/components/base/AppText';
import { ConfirmedAction } from '@/components/overlays/ConfirmedAction';
import { Page } from '@/components/page/Page';
import { ExplainedError } from '@/core/api/failure';
import { showSuccess } from '@/core/toasts';
import { useSnapshot } from '@/features/account/application/snapshot-context';
import { requestRefund } from '@/features/banking/application/open-requests';
import { BANK_DELAY } from '@/features/banking/domain/pending';

export function RefundScreen(): ReactNode {
  const { id, balanceCents } = useSnapshot().account;

  async function refund(): Promise<void> {
    const { amountCents, status } = await requestRefund(id);
    const amount = formatAud(amountCents);
    // A request whose reply was lost is answered as it stands now, which may be long after it was made.
    if (status === 'failed')
      throw new ExplainedError(`Your earlier request for ${amount} failed. Ask again to send a new one.`);
    showSuccess(`Refund of ${amount} ${status === 'pending' ? 'requested' : 'was already paid'}`);
  }

  const action = (
    <ConfirmedAction
      label="Request refund"
      disabled={balanceCents === 0}
      icon="arrow-up"
      question="Refund the whole balance?"
      consequence="Your tags cannot pay until you top up again."
      act={refund}
    />
  );
  return (
    <Page title="Request a refund" footer={action}>
      <BalanceSummary />
      <AppText ink="quiet">
        {balanceCents === 0
          ? 'The balance is zero, so there is nothing to refund.'
          : `The whole balance goes back to the bank account of your latest top-up. It takes ${BANK_DELAY}. You keep your tags and points.`}
      </AppText>
      <PendingSection kind="bankRefund" />
    </Page>
  );
}
