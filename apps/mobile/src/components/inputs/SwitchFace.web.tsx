import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '@/theme/metrics';
import { themed } from '@/theme/themed';

/** Drawn, because a real input inside the row's own switch role would be a second control. */
export function SwitchFace({ on }: { on: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
}

const useStyles = themed((palette) => ({
  track: { width: 48, padding: 3, borderRadius: RADIUS.pill, backgroundColor: palette.fieldBorder },
  on: { alignItems: 'flex-end', backgroundColor: palette.accentFill },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: palette.onAlert },
}));
