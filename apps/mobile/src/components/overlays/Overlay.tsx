import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '@/theme/layout';
import { SPACE } from '@/theme/metrics';
import { useReducedMotion } from '@/theme/motion';
import { usePalette } from '@/theme/palette';

interface OverlayProps {
  label: string;
  place: 'center' | 'flex-end';
  onClose: () => void;
  children: ReactNode;
}

export function Overlay({ label, place, onClose, children }: OverlayProps): ReactNode {
  const { scrim } = usePalette();
  const paddingTop = useSafeAreaInsets().top + SPACE.page;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[layout.fill, { backgroundColor: scrim }]}>
        <View collapsable={false} style={[layout.fill, { justifyContent: place, paddingTop }]}>
          {children}
          {/* After the content, so that the focus starts there, and drawn beneath it. */}
          <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={onClose} style={styles.outside} />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({ outside: { position: 'absolute', inset: 0, zIndex: -1 } });
