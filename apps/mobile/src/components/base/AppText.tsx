import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { type Ink, usePalette } from '@/theme/palette';
import { typography } from '@/theme/typography';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  ink?: Ink;
  centred?: boolean;
  /** Digits of equal width, for amounts. */
  figures?: boolean;
}

export function AppText({
  variant = 'body',
  ink = 'text',
  centred,
  figures,
  style,
  ...text
}: AppTextProps): ReactNode {
  const color = usePalette()[ink];
  return (
    <Text
      {...text}
      style={[
        styles.text,
        typography[variant],
        { color },
        centred && styles.centred,
        figures && styles.figures,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%', textAlign: 'left' },
  centred: { textAlign: 'center' },
  figures: { fontVariant: ['tabular-nums'] },
});
