import { RADIUS, SIZE, SPACE } from './metrics';
import { themed } from './themed';

export const useSurfaces = themed((palette) => {
  const bordered = { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.border };
  return {
    page: { flex: 1, backgroundColor: palette.page },
    card: { ...bordered, borderRadius: RADIUS.card, padding: SPACE.lg, boxShadow: palette.cardShadow },
    row: { ...bordered, borderRadius: RADIUS.row, paddingHorizontal: SPACE.md, paddingVertical: 10 },
    tile: { ...bordered, borderRadius: RADIUS.button, boxShadow: palette.cardShadow },
    floating: { ...bordered, boxShadow: palette.floatShadow },
    field: {
      minHeight: SIZE.field,
      backgroundColor: palette.field,
      borderWidth: 1,
      borderColor: palette.fieldBorder,
      borderRadius: RADIUS.row,
    },
    focused: { borderColor: palette.accent, boxShadow: `0 0 0 1px ${palette.accent}` },
    invalid: { borderColor: palette.bad },
  };
});
