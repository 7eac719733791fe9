import { StyleSheet } from 'react-native';
import { SIZE, SPACE } from './metrics';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: SIZE.column, alignSelf: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  /** Two ends of a line, which become two lines when they don't fit. */
  ends: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    rowGap: SPACE.xs,
  },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  stack: { gap: SPACE.md },
  tightStack: { gap: 6 },
  centred: { alignItems: 'center', justifyContent: 'center' },
});
