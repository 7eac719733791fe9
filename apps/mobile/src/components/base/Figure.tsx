import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

/** A number under its name. A screen reader reads the two as one. */
export function Figure({ name, children }: { name: string; children: ReactNode }): ReactNode {
  return (
    <View accessible role="group" style={SHRINK}>
      <AppText variant="caption" ink="quiet">
        {name}
      </AppText>
      {children}
    </View>
  );
}

const SHRINK = { flexShrink: 1 };
