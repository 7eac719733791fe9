import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/theme/layout';
import { SPACE } from '@/theme/metrics';
import { AppText } from './AppText';

interface SectionProps {
  title: string;
  /** A small upper-case label in place of a heading. */
  minor?: boolean;
  aside?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, minor, aside, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={layout.ends}>
        <AppText
          role="heading"
          aria-level={2}
          variant={minor ? 'overline' : 'heading'}
          ink={minor ? 'quiet' : 'text'}
        >
          {title}
        </AppText>
        {aside && <View style={styles.aside}>{aside}</View>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, marginTop: SPACE.sm },
  // A link keeps its full touch height without making the heading's line taller.
  aside: { marginVertical: -10 },
});
