import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSnapshot } from '@/features/account/application/snapshot-context';
import { useSurfaces } from '@/theme/surfaces';
import { Amount } from '../base/Amount';
import { Figure } from '../base/Figure';

export function BalanceSummary(): ReactNode {
  return (
    <View style={useSurfaces().card}>
      <Figure name="Balance">
        <Amount cents={useSnapshot().account.balanceCents} />
      </Figure>
    </View>
  );
}
