import { StyleSheet } from 'react-native';
import { type Palette, usePalette } from './palette';

/** A hook for styles that depend on colours. Each palette's sheet is built once. */
export function themed<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  describe: (palette: Palette) => Sheet,
): () => Sheet {
  const sheets = new Map<Palette, Sheet>();
  const sheetFor = (palette: Palette): Sheet => {
    const sheet = sheets.get(palette) ?? StyleSheet.create(describe(palette));
    sheets.set(palette, sheet);
    return sheet;
  };
  return function useStyles() {
    return sheetFor(usePalette());
  };
}
