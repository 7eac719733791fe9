import { DECLINE_WORDS, type Transaction } from '@prepaid-tag/contract/transactions';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { fullTime } from '@/core/time';
import {
  closeTransaction,
  type OpenedTransaction,
} from '@/features/transactions/application/opened-transaction';
import { useTransaction } from '@/features/transactions/application/transaction-queries';
import { KIND_NAMES, kindOf, resultOf, storyOf } from '@/features/transactions/domain/transaction-words';
import { formatPoints } from '@/features/points/domain/points-words';
import { layout } from '@/theme/layout';
import { Amount } from '../base/Amount';
import { AppText } from '../base/AppText';
import { Fact } from '../base/Fact';
import { Pill } from '../base/Pill';
import { LoadState } from '../feedback/LoadState';
import { Sheet } from '../overlays/Sheet';
import { RESULT_TONES } from './transaction-look';

export function TransactionSheet({ id, known }: OpenedTransaction): ReactNode {
  const load = useTransaction(id, known);
  return (
    <Sheet title={load.data ? KIND_NAMES[kindOf(load.data)] : 'Transaction'} onClose={closeTransaction}>
      {load.data ? <Details transaction={load.data} /> : <LoadState subject="this transaction" load={load} />}
    </Sheet>
  );
}

function Details({ transaction }: { transaction: Transaction }): ReactNode {
  const { type, status, declineReason, pointsEarned } = transaction;
  const story = storyOf(transaction);
  const facts = {
    Vendor: transaction.vendorName,
    Tag: transaction.tagName,
    Points: type === 'purchase' ? formatPoints(pointsEarned) : null,
    'Decline reason': declineReason && DECLINE_WORDS[declineReason],
    When: fullTime(transaction.createdAt),
    'Bank reference': transaction.externalRef,
  };

  return (
    <ScrollView contentContainerStyle={layout.stack}>
      <View style={layout.ends}>
        <Amount cents={transaction.amountCents} />
        <Pill text={resultOf(transaction)} tone={RESULT_TONES[status]} />
      </View>
      {story && <AppText>{story}</AppText>}
      {Object.entries(facts).map(
        ([name, value]) => value !== null && <Fact key={name} name={name} value={value} />,
      )}
    </ScrollView>
  );
}
