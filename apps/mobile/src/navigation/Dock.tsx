import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { Touch } from '@/components/base/Touch';
import { useOffline } from '@/features/account/application/account-store';
import { layout } from '@/theme/layout';
import { RADIUS, SIZE, SPACE } from '@/theme/metrics';
import { useSurfaces } from '@/theme/surfaces';
import { themed } from '@/theme/themed';
import type { DockedRoute, Navigation } from './routes';

const RAISED_SIZE = 60;
const RISE = 22;
export const DOCK_CLEARANCE = SPACE.md + SIZE.dock + RISE + SPACE.md;

const ICONS = { Home: 'home', History: 'receipt', Points: 'star', Settings: 'settings' } as const;

function DockLabel({ text, current }: { text: string; current?: boolean }): ReactNode {
  return (
    <AppText variant="small" ink={current ? 'accent' : 'quiet'} centred maxFontSizeMultiplier={1.1}>
      {text}
    </AppText>
  );
}

export function Dock({ current }: { current: DockedRoute }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation<Navigation>();
  const offline = useOffline();
  const bottom = Math.max(useSafeAreaInsets().bottom, SPACE.md);

  // Home stays beneath every other place, so that the system's back button leads there.
  function goTo(name: DockedRoute): void {
    if (name === current) return;
    const home = navigation
      .getState()
      .routes.slice(0, 1)
      .map(({ key }) => ({ key, name: 'Home' as const }));
    const routes = name === 'Home' ? home : [...home, { name }];
    navigation.reset({ index: routes.length - 1, routes });
  }

  const place = (name: DockedRoute): ReactNode => (
    <Touch
      label={name}
      aria-current={name === current && 'page'}
      accessibilityState={{ selected: name === current }}
      onPress={() => goTo(name)}
      style={styles.place}
    >
      <Icon
        name={name === current ? ICONS[name] : `${ICONS[name]}-outline`}
        size={22}
        ink={name === current ? 'accent' : 'quiet'}
      />
      <DockLabel text={name} current={name === current} />
    </Touch>
  );

  return (
    <View role="navigation" style={[styles.dock, { bottom }]}>
      <View style={[styles.skirt, { bottom: -bottom, height: bottom + RADIUS.card }]} />
      <View style={[useSurfaces().floating, styles.bar]} />
      {place('Home')}
      {place('History')}
      <Touch
        label="Add tag"
        disabled={offline}
        onPress={() => navigation.navigate('AddTag')}
        style={[styles.place, styles.middle]}
      >
        <View style={[layout.centred, styles.raised]}>
          <Icon name="add" size={28} ink="onAccent" />
        </View>
        <DockLabel text="Add tag" />
      </Touch>
      {place('Points')}
      {place('Settings')}
    </View>
  );
}

const useStyles = themed((palette) => ({
  // As tall as the raised button, since Android ignores a touch outside its parent.
  dock: {
    pointerEvents: 'box-none',
    position: 'absolute',
    left: SPACE.md,
    right: SPACE.md,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: SPACE.xs,
  },
  // Keeps scrolling rows from showing in the gap beneath the bar.
  skirt: { position: 'absolute', left: -SPACE.md, right: -SPACE.md, backgroundColor: palette.page },
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0, height: SIZE.dock, borderRadius: RADIUS.card },
  place: {
    flex: 1,
    height: SIZE.dock,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.xs,
    paddingBottom: 17,
  },
  middle: { height: SIZE.dock + RISE },
  raised: {
    position: 'absolute',
    top: 0,
    width: RAISED_SIZE,
    height: RAISED_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 4,
    borderColor: palette.page,
    backgroundColor: palette.accentFill,
  },
}));
