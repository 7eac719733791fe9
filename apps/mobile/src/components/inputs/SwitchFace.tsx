import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { usePalette } from '@/theme/palette';

/** Only shows a state. The row around it takes the tap, so it never moves before the server has answered. */
export function SwitchFace({ on }: { on: boolean }): ReactNode {
  const { accentFill, fieldBorder, onAlert } = usePalette();
  return (
    <View aria-hidden pointerEvents="none">
      <Switch value={on} trackColor={{ true: accentFill, false: fieldBorder }} thumbColor={onAlert} />
    </View>
  );
}
