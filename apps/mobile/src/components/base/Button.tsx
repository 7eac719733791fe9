import type { ReactNode } from 'react';
import { layout } from '@/theme/layout';
import { RADIUS, SIZE, SPACE } from '@/theme/metrics';
import { themed } from '@/theme/themed';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touch } from './Touch';

const INKS = { primary: 'onAccent', secondary: 'text', danger: 'bad', link: 'accent' } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof INKS;
  icon?: IconName;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  compact,
  busy,
  disabled,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const ink = INKS[kind];
  return (
    <Touch
      label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => !busy && onPress()}
      style={[layout.centred, styles.button, !compact && styles.tall, styles[kind]]}
    >
      {busy ? <Spinner label="Working" ink={ink} /> : icon && <Icon name={icon} ink={ink} />}
      <AppText variant="strong" ink={ink} centred>
        {label}
      </AppText>
    </Touch>
  );
}

const useStyles = themed((palette) => ({
  button: {
    flexDirection: 'row',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.page,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
  },
  tall: { minHeight: SIZE.button },
  primary: { backgroundColor: palette.accentFill },
  secondary: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.border },
  danger: { borderWidth: 1, borderColor: palette.bad },
  link: { minHeight: SIZE.target, paddingHorizontal: 0 },
}));
