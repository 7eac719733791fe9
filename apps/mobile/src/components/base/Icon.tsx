import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '@/theme/layout';
import { type Ink, type Tone, usePalette } from '@/theme/palette';

export type IconName = keyof typeof Ionicons.glyphMap;

export function Icon({
  name,
  size = 20,
  ink = 'text',
}: {
  name: IconName;
  size?: number;
  ink?: Ink;
}): ReactNode {
  return (
    <View aria-hidden style={[layout.centred, { width: size, height: size }]}>
      <Ionicons name={name} size={size} color={usePalette()[ink]} />
    </View>
  );
}

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({ name, tone = 'accent', size = 38, round }: IconTileProps): ReactNode {
  const backgroundColor = usePalette().tint[tone];
  const borderRadius = size / (round ? 2 : 3);
  return (
    <View style={[layout.centred, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon name={name} size={Math.round(size * 0.52)} ink={tone} />
    </View>
  );
}
