import { formatAud } from '@prepaid-tag/contract/money';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOffline } from '@/features/account/application/account-store';
import { useSnapshot } from '@/features/account/application/snapshot-context';
import { pendingCents } from '@/features/banking/domain/pending';
import { countPoints } from '@/features/points/domain/points-words';
import { layout } from '@/theme/layout';
import { useSurfaces } from '@/theme/surfaces';
import { Amount } from '../base/Amount';
import { AppText } from '../base/AppText';
import { Button } from '../base/Button';
import { Figure } from '../base/Figure';
import { Icon } from '../base/Icon';

export function WalletCard({ onTopUp }: { onTopUp: () => void }): ReactNode {
  const { account, activity } = useSnapshot();
  const pending = pendingCents(activity, 'topup');

  return (
    <View style={[useSurfaces().card, layout.tightStack]}>
      <View style={layout.ends}>
        <View style={styles.balance}>
          <Figure name="Balance">
            <Amount cents={account.balanceCents} />
          </Figure>
        </View>
        <View style={styles.action}>
          <Button compact label="Top up" disabled={useOffline()} onPress={onTopUp} />
        </View>
      </View>
      <View style={layout.ends}>
        <View style={layout.tightRow}>
          <Icon name="star" size={16} ink="accent" />
          <AppText variant="strong">{countPoints(account.pointsBalance)}</AppText>
        </View>
        {pending > 0 && (
          <AppText variant="label" ink="warning">
            {formatAud(pending)} top-up pending
          </AppText>
        )}
      </View>
    </View>
  );
}

// Beside the balance the button keeps its own width. On a line of its own it fills the line.
const styles = StyleSheet.create({ balance: { flexGrow: 1_000, flexShrink: 1 }, action: { flexGrow: 1 } });
