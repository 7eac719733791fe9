import { MAX_TOPUP_CENTS, MIN_TOPUP_CENTS } from '@prepaid-tag/contract/limits';
import { formatAud, formatCents, parseAmount } from '@prepaid-tag/contract/money';
import type { Transaction } from '@prepaid-tag/contract/transactions';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BalanceSummary } from '@/components/banking/BalanceSummary';
import { MandateRow } from '@/components/banking/MandateRow';
import { PendingSection } from '@/components/banking/PendingSection';
import { Button } from '@/components/base/Button';
import { Chip } from '@/components/base/Chip';
import { FailureNotice, Notice } from '@/components/feedback/Notice';
import { AmountField } from '@/components/inputs/TextField';
import { FormPage } from '@/components/page/FormPage';
import { Page } from '@/components/page/Page';
import { explain } from '@/core/api/failure';
import { useForm } from '@/core/forms/use-form';
import { showSuccess } from '@/core/toasts';
import { useOffline } from '@/features/account/application/account-store';
import { useSnapshot } from '@/features/account/application/snapshot-context';
import { topUp, useOpenTopup } from '@/features/banking/application/open-requests';
import { topupForm } from '@/features/banking/domain/banking-forms';
import { BANK_DELAY } from '@/features/banking/domain/pending';
import { leaveIfShown, type ScreenProps } from '@/navigation/routes';
import { layout } from '@/theme/layout';

const USUAL_CENTS = [2_000, 5_000, 10_000];

export function TopUpScreen({ navigation }: ScreenProps<'TopUp'>): ReactNode {
  const { id, mandateId } = useSnapshot().account;
  const offline = useOffline();
  const { data: unanswered } = useOpenTopup(id);

  async function send(amountCents: number): Promise<void> {
    const topup: Transaction = await topUp(id, amountCents);
    // Any other state is announced by its own notification.
    if (topup.status === 'pending') {
      showSuccess(
        `${formatAud(topup.amountCents)} is on its way`,
        'Your balance rises when the bank confirms it.',
      );
    }
    leaveIfShown(navigation);
  }

  const retry = useMutation({ mutationFn: send });
  const form = useForm({
    schema: topupForm,
    initialValues: { amountCents: '' },
    save: ({ amountCents }) =>
      mandateId ? send(amountCents) : Promise.resolve(navigation.navigate('MandateForm')),
  });
  const amount = form.field('amountCents');

  if (unanswered || retry.isPending) {
    const cents = unanswered?.amountCents ?? retry.variables ?? 0;
    return (
      <Page
        title="Top up"
        footer={
          <Button
            label="Try again"
            busy={retry.isPending}
            disabled={offline}
            onPress={() => retry.mutate(cents)}
          />
        }
      >
        <BalanceSummary />
        <Notice
          tone="warning"
          title={`Your top-up of ${formatAud(cents)} was not confirmed`}
          body="Try again to finish it. If it already went through, you will not be debited twice."
        />
        <FailureNotice message={retry.error && explain(retry.error)} />
        <PendingSection kind="topup" />
      </Page>
    );
  }
  return (
    <FormPage title="Top up" form={form} submitLabel={mandateId ? 'Top up' : 'Set up bank debit'}>
      <BalanceSummary />
      <AmountField
        label="Amount"
        hint={`${formatCents(MIN_TOPUP_CENTS)} to ${formatCents(MAX_TOPUP_CENTS)}. A bank debit takes ${BANK_DELAY}.`}
        field={amount}
      />
      <View style={layout.wrap}>
        {USUAL_CENTS.map((cents) => (
          <Chip
            key={cents}
            text={formatCents(cents)}
            label={formatAud(cents)}
            selected={parseAmount(amount.value) === cents}
            onPress={() => amount.onChange(formatCents(cents))}
          />
        ))}
      </View>
      <MandateRow />
      <PendingSection kind="topup" />
    </FormPage>
  );
}
