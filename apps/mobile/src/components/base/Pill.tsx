import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/theme/metrics';
import { type Tone, usePalette } from '@/theme/palette';
import { AppText } from './AppText';

export function Pill({ text, tone }: { text: string; tone: Tone }): ReactNode {
  return (
    <View style={[styles.pill, { borderColor: usePalette()[tone] }]}>
      <AppText variant="small" ink={tone} maxFontSizeMultiplier={1.5}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { borderWidth: 1, borderRadius: RADIUS.pill, paddingHorizontal: 10, paddingVertical: 3 },
});
