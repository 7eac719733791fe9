import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

/** A number under its name. A screen reader reads the two as one. */
export function Figure({ name, children }: { name: string; children: ReactNode }): ReactNode {
  return (
    <View accessible role="group" style={styles.figure}>
      <AppText variant="caption" ink="quiet">
        {name}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ figure: { flexShrink: 1 } });
