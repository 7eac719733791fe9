import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '@/theme/layout';
import { AppText } from './AppText';

export function Fact({ name, value }: { name: string; value: string }): ReactNode {
  return (
    <View accessible style={layout.ends}>
      <AppText ink="quiet">{name}</AppText>
      <AppText variant="strong">{value}</AppText>
    </View>
  );
}
