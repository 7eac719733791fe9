import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '@/theme/layout';
import { SPACE } from '@/theme/metrics';

/** For the screens that come before there is an account to show. */
export function BarePage({ children }: { children: ReactNode }): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const clearance = { paddingTop: top + SPACE.page, paddingBottom: bottom + SPACE.page };
  return (
    <ScrollView role="main" contentContainerStyle={[layout.column, layout.stack, styles.content, clearance]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 24 },
});
