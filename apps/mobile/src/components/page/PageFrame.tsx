import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Dock } from '@/navigation/Dock';
import { isDocked } from '@/navigation/routes';
import { layout } from '@/theme/layout';
import { SIZE, SPACE } from '@/theme/metrics';
import { useSurfaces } from '@/theme/surfaces';
import { AppText } from '../base/AppText';
import { IconButton } from '../base/IconButton';
import { ConnectionBanner } from '../feedback/ConnectionBanner';

const LONG_TITLE = 20;

export interface PageFrameProps {
  /** Text for the usual title bar, or a header of the screen's own. */
  title: ReactNode;
  aside?: ReactNode;
  /** Stays in view below the content, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function PageFrame({ title, aside, footer, children }: PageFrameProps): ReactNode {
  const navigation = useNavigation();
  const { name, params } = useRoute();
  // A docked screen that was opened for one tag leads back to that tag.
  const canGoBack = !isDocked(name) || params !== undefined;
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView behavior="padding" style={useSurfaces().page}>
      <View role="main" style={[layout.fill, layout.column]}>
        {typeof title === 'string' ? (
          <View style={[layout.row, styles.bar, { marginTop: insets.top }]}>
            {canGoBack && <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />}
            <AppText
              role="heading"
              variant={title.length > LONG_TITLE ? 'strong' : 'title'}
              maxFontSizeMultiplier={1.3}
              style={layout.fill}
            >
              {title}
            </AppText>
            {aside}
          </View>
        ) : (
          title
        )}
        <ConnectionBanner />
        {children}
        {footer && (
          <View style={[layout.stack, styles.footer, { paddingBottom: Math.max(insets.bottom, SPACE.lg) }]}>
            {footer}
          </View>
        )}
        {isDocked(name) && <Dock current={name} />}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: SIZE.target + 2 * SPACE.md, paddingHorizontal: SPACE.page, paddingVertical: SPACE.md },
  footer: { paddingHorizontal: SPACE.page, paddingTop: SPACE.md },
});
