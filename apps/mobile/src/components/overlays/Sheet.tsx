import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '@/theme/layout';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useSurfaces } from '@/theme/surfaces';
import { AppText } from '../base/AppText';
import { IconButton } from '../base/IconButton';
import { Overlay } from './Overlay';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.page;
  return (
    <Overlay label={title} place="flex-end" onClose={onClose}>
      <View style={[useSurfaces().floating, layout.column, layout.stack, styles.sheet, { paddingBottom }]}>
        <View style={layout.row}>
          <AppText role="heading" variant="title" style={layout.fill}>
            {title}
          </AppText>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        {children}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    padding: SPACE.page,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
});
