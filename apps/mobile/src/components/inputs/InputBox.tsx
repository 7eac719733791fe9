import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { layout } from '@/theme/layout';
import { SIZE, SPACE } from '@/theme/metrics';
import { usePalette } from '@/theme/palette';
import { useSurfaces } from '@/theme/surfaces';
import { inputType } from '@/theme/typography';

interface InputBoxProps extends TextInputProps {
  focused: boolean;
  invalid?: boolean;
  leading?: ReactNode;
}

export function InputBox({ focused, invalid, leading, ...input }: InputBoxProps): ReactNode {
  const surfaces = useSurfaces();
  const { text, quiet } = usePalette();
  return (
    <View
      style={[
        surfaces.field,
        layout.row,
        styles.box,
        invalid && surfaces.invalid,
        focused && surfaces.focused,
      ]}
    >
      {leading}
      <TextInput {...input} placeholderTextColor={quiet} style={[inputType, styles.input, { color: text }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: SPACE.sm, paddingHorizontal: 14 },
  // The box shows the focus, in place of the browser's outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.field - 2,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
