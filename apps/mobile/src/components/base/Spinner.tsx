import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { type Ink, usePalette } from '@/theme/palette';

export function Spinner({ label, ink = 'accent' }: { label: string; ink?: Ink }): ReactNode {
  return <ActivityIndicator aria-label={label} color={usePalette()[ink]} />;
}
