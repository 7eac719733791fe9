import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** Navigation has no gestures in a browser, so their library stays out of the web build. */
export function GestureRoot(props: ViewProps): ReactNode {
  return <View {...props} />;
}
