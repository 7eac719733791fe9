import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import mark from '@/theme/mark.json';
import { usePalette } from '@/theme/palette';

export function Mark({ size }: { size: number }): ReactNode {
  const { accentFill, onAccent } = usePalette();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${mark.size} ${mark.size}`}>
        <Rect width={mark.size} height={mark.size} rx={mark.cornerRadius} fill={accentFill} />
        <Path
          d={mark.path}
          fill="none"
          stroke={onAccent}
          strokeWidth={mark.strokeWidth}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
