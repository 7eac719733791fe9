import { isToday } from 'date-fns/isToday';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { clockTime, shortDate } from '@/core/time';
import { useAccountStore } from '@/features/account/application/account-store';
import { useSnapshot } from '@/features/account/application/snapshot-context';
import { layout } from '@/theme/layout';
import { RADIUS, SPACE } from '@/theme/metrics';
import { themed } from '@/theme/themed';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';

export function ConnectionBanner(): ReactNode {
  const styles = useStyles();
  const reach = useAccountStore((state) => state.reach);
  const { readAt } = useSnapshot();
  if (reach === 'reached') return null;

  const offline = reach === 'unreachable';
  const since = isToday(readAt) ? clockTime(readAt) : `${clockTime(readAt)} on ${shortDate(readAt)}`;
  return (
    <View role="status" style={[layout.row, styles.banner]}>
      <Icon name={offline ? 'cloud-offline-outline' : 'alert-circle-outline'} size={18} ink="onAlert" />
      <AppText variant="label" ink="onAlert" maxFontSizeMultiplier={1.5}>
        {offline
          ? `Offline, showing data from ${since}`
          : 'Server problem, so this may be out of date. Retrying.'}
      </AppText>
    </View>
  );
}

const useStyles = themed((palette) => ({
  banner: {
    gap: SPACE.sm,
    marginHorizontal: SPACE.page,
    marginBottom: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.row,
    backgroundColor: palette.alertFill,
  },
}));
