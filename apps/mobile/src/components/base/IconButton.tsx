import type { ReactNode } from 'react';
import { layout } from '@/theme/layout';
import { useSurfaces } from '@/theme/surfaces';
import { Icon, type IconName } from './Icon';
import { Touch } from './Touch';

export function IconButton({
  icon,
  ...touch
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}): ReactNode {
  return (
    <Touch {...touch} style={[useSurfaces().tile, layout.centred]}>
      <Icon name={icon} size={22} />
    </Touch>
  );
}
