import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '@/theme/layout';
import { AppText } from './AppText';

/** The words of a row: a title over a quieter line, in whatever width the row has left. */
export function Summary({ title, detail }: { title: string; detail?: string }): ReactNode {
  return (
    <View style={layout.fill}>
      <AppText variant="strong">{title}</AppText>
      {detail ? (
        <AppText variant="caption" ink="quiet">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}
