import type { Tag } from '@prepaid-tag/contract/tags';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '@/theme/metrics';
import { themed } from '@/theme/themed';

export function SpendBar({ tag }: { tag: Tag }): ReactNode {
  const styles = useStyles();
  const percent = Math.min(100, Math.ceil((100 * tag.spentTodayCents) / tag.dailyLimitCents));
  return (
    <View
      role="progressbar"
      aria-label="Share of the daily limit spent"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.spent, tag.status !== 'active' && styles.paused, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themed((palette) => ({
  track: { height: 8, borderRadius: RADIUS.pill, backgroundColor: palette.track, overflow: 'hidden' },
  spent: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: palette.accentFill },
  paused: { backgroundColor: palette.quiet },
}));
