import { type ReactNode, useState } from 'react';
import {
  Animated,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { SIZE } from '@/theme/metrics';
import { useReducedMotion } from '@/theme/motion';

const SpringPressable = Animated.createAnimatedComponent(Pressable);
const SPRING = { speed: 40, bounciness: 4, useNativeDriver: Platform.OS !== 'web' };

interface TouchProps extends Omit<PressableProps, 'style' | 'children' | 'onPress' | 'disabled'> {
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of everything that can be tapped: large enough for a thumb, labelled, and visibly pressed. */
export function Touch({ label, onPress, disabled, style, role = 'button', ...rest }: TouchProps): ReactNode {
  const [pressed, setPressed] = useState(false);
  const [scale] = useState(() => new Animated.Value(1));

  function press(down: boolean): void {
    setPressed(down);
    if (!useReducedMotion.getState()) Animated.spring(scale, { ...SPRING, toValue: down ? 0.98 : 1 }).start();
  }

  return (
    <SpringPressable
      {...rest}
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      onPressIn={() => press(true)}
      onPressOut={() => press(false)}
      style={[
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
        { transform: [{ scale }] },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.target, minHeight: SIZE.target },
  pressed: { opacity: 0.75 },
  disabled: { opacity: 0.45 },
});
