import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/theme/layout';
import { SIZE } from '@/theme/metrics';
import { useSurfaces } from '@/theme/surfaces';
import { AppText } from '../base/AppText';
import { Icon, type IconName } from '../base/Icon';
import { Touch } from '../base/Touch';

interface ActionTileProps {
  icon: IconName;
  label: string;
  disabled: boolean;
  onPress: () => void;
}

export function ActionTile({ icon, ...touch }: ActionTileProps): ReactNode {
  return (
    <Touch {...touch} style={[layout.fill, layout.tightStack, styles.action]}>
      <View style={[useSurfaces().tile, layout.centred, styles.tile]}>
        <Icon name={icon} size={24} ink="accent" />
      </View>
      <AppText variant="caption" centred>
        {touch.label}
      </AppText>
    </Touch>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: 'center', alignSelf: 'flex-start', paddingTop: 4 },
  tile: { width: SIZE.button, height: SIZE.button },
});
