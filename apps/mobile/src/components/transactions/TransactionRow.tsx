import { formatAud } from '@prepaid-tag/contract/money';
import { DECLINE_WORDS, type Transaction } from '@prepaid-tag/contract/transactions';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { recentTime } from '@/core/time';
import { openTransaction } from '@/features/transactions/application/opened-transaction';
import {
  movedNoMoney,
  resultOf,
  signedAmountOf,
  titleOf,
} from '@/features/transactions/domain/transaction-words';
import { layout } from '@/theme/layout';
import { useSurfaces } from '@/theme/surfaces';
import { AppText } from '../base/AppText';
import { IconTile } from '../base/Icon';
import { Summary } from '../base/Summary';
import { Touch } from '../base/Touch';
import { iconOf, RESULT_TONES } from './transaction-look';

interface TransactionRowProps {
  transaction: Transaction;
  /** For a list that is all about one tag. */
  withoutTag?: boolean;
}

export const TransactionRow = memo(function TransactionRow({ transaction, withoutTag }: TransactionRowProps) {
  const { id, status, declineReason, tagName, createdAt, amountCents } = transaction;
  const title = titleOf(transaction);
  const detail = [!withoutTag && tagName, recentTime(createdAt)].filter(Boolean).join(' · ');
  const reason = declineReason && DECLINE_WORDS[declineReason];
  const struck = movedNoMoney(transaction);

  return (
    <Touch
      label={[title, formatAud(amountCents), resultOf(transaction), reason, detail]
        .filter(Boolean)
        .join(', ')}
      onPress={() => openTransaction(id, transaction)}
      style={[useSurfaces().row, layout.row]}
    >
      <IconTile name={iconOf(transaction)} tone={struck ? 'bad' : 'accent'} round />
      <Summary title={title} detail={detail} />
      <View style={styles.end}>
        <AppText
          variant="strong"
          figures
          ink={status === 'approved' ? 'text' : 'quiet'}
          style={struck && styles.struck}
        >
          {signedAmountOf(transaction)}
        </AppText>
        {status !== 'approved' && (
          <AppText variant="small" ink={RESULT_TONES[status]} style={styles.note}>
            {reason ?? resultOf(transaction)}
          </AppText>
        )}
      </View>
    </Touch>
  );
});

const styles = StyleSheet.create({
  end: { alignItems: 'flex-end', maxWidth: '38%', gap: 2 },
  struck: { textDecorationLine: 'line-through' },
  note: { textAlign: 'right' },
});
