import type { ReactNode } from 'react';
import { layout } from '@/theme/layout';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useSurfaces } from '@/theme/surfaces';
import { themed } from '@/theme/themed';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touch } from './Touch';

interface ChipProps {
  text: string;
  label: string;
  icon?: IconName;
  selected: boolean;
  onPress: () => void;
  disabled?: boolean;
}

export function Chip({ text, icon, selected, ...touch }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touch {...touch} style={[useSurfaces().row, layout.centred, styles.chip, selected && styles.selected]}>
      <AppText variant="label" centred>
        {text}
      </AppText>
      {icon && <Icon name={icon} size={14} ink="quiet" />}
    </Touch>
  );
}

const useStyles = themed((palette) => ({
  chip: {
    flexDirection: 'row',
    gap: 2,
    paddingHorizontal: SPACE.xs,
    flexGrow: 1,
    maxWidth: '100%',
    borderRadius: RADIUS.pill,
    paddingVertical: SPACE.xs,
  },
  selected: { backgroundColor: palette.tint.accent, borderColor: palette.accent },
}));
