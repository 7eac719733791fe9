import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { DOCK_CLEARANCE } from '@/navigation/Dock';
import { layout } from '@/theme/layout';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useSurfaces } from '@/theme/surfaces';
import { IconTile } from '../base/Icon';
import { Summary } from '../base/Summary';
import { Touch } from '../base/Touch';

function ToastCard({ type, text1 = '', text2, isVisible, onPress }: ToastConfigParams<unknown>): ReactNode {
  const surfaces = useSurfaces();
  const good = type === 'success';
  return (
    <View role="status" style={[layout.column, styles.frame]}>
      {isVisible && (
        <Touch
          label={`${text1}. ${text2}`}
          onPress={onPress}
          style={[surfaces.floating, layout.row, styles.card]}
        >
          <IconTile name={good ? 'checkmark' : 'alert'} tone={good ? 'good' : 'bad'} />
          <Summary title={text1} detail={text2} />
        </Touch>
      )}
    </View>
  );
}

const renderCard = (toast: ToastConfigParams<unknown>): ReactNode => <ToastCard {...toast} />;
const CARDS = { success: renderCard, error: renderCard };

/** Above the dock or a form's button, where a toast hides neither those nor the way back. */
export function Toasts(): ReactNode {
  const bottomOffset = useSafeAreaInsets().bottom + DOCK_CLEARANCE;
  return <Toast config={CARDS} position="bottom" bottomOffset={bottomOffset} visibilityTime={5_000} />;
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: SPACE.md },
  card: { padding: SPACE.md, borderRadius: RADIUS.dialog },
});
