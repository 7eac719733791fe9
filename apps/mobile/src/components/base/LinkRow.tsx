import type { ReactNode } from 'react';
import { layout } from '@/theme/layout';
import type { Tone } from '@/theme/palette';
import { useSurfaces } from '@/theme/surfaces';
import { Icon, type IconName, IconTile } from './Icon';
import { Summary } from './Summary';
import { Touch } from './Touch';

interface LinkRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail: string;
  onPress: () => void;
}

export function LinkRow({ icon, tone, title, detail, onPress }: LinkRowProps): ReactNode {
  return (
    <Touch label={`${title}, ${detail}`} onPress={onPress} style={[useSurfaces().row, layout.row]}>
      <IconTile name={icon} tone={tone} />
      <Summary title={title} detail={detail} />
      <Icon name="chevron-forward" size={18} ink="quiet" />
    </Touch>
  );
}
