import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '@/theme/layout';
import { SPACE } from '@/theme/metrics';
import { useSurfaces } from '@/theme/surfaces';
import { AppText } from '../base/AppText';
import { Mark } from '../base/Mark';

export function HangingHeader(): ReactNode {
  const paddingTop = useSafeAreaInsets().top + SPACE.lg;
  return (
    <View style={[useSurfaces().card, layout.row, layout.centred, styles.header, { paddingTop }]}>
      <Mark size={36} />
      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.3}>
        Prepaid Tag
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    marginHorizontal: SPACE.md,
    marginBottom: SPACE.md,
    paddingBottom: 14,
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
    borderBottomLeftRadius: 28,
    borderBottomRightRadius: 28,
  },
});
