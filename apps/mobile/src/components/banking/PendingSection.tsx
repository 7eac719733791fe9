import { formatAud } from '@prepaid-tag/contract/money';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/features/account/application/snapshot-context';
import { KIND_NAMES, kindOf, storyOf } from '@/features/transactions/domain/transaction-words';
import { Section } from '../base/Section';
import { Notice } from '../feedback/Notice';
import { TransactionRow } from '../transactions/TransactionRow';

/** What is still with the bank, and a warning where the latest one failed. */
export function PendingSection({ kind }: { kind: 'topup' | 'bankRefund' }): ReactNode {
  const { activity } = useSnapshot();
  const pending = activity?.pending.filter((one) => kindOf(one) === kind) ?? [];
  const latest = activity?.recent.find((one) => kindOf(one) === kind);

  return (
    <>
      {latest?.status === 'failed' && (
        <Notice
          tone="warning"
          title={`${KIND_NAMES[kind]} of ${formatAud(latest.amountCents)} failed`}
          body={storyOf(latest) ?? undefined}
        />
      )}
      {pending.length > 0 && (
        <Section title="Waiting for the bank" minor>
          {pending.map((one) => (
            <TransactionRow key={one.id} transaction={one} />
          ))}
        </Section>
      )}
    </>
  );
}
