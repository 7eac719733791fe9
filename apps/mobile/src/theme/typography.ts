import { StyleSheet } from 'react-native';
import { FACE } from './fonts';

export const typography = StyleSheet.create({
  display: { fontFamily: FACE.bold, fontSize: 36, lineHeight: 44, letterSpacing: -0.8 },
  title: { fontFamily: FACE.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: FACE.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  strong: { fontFamily: FACE.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FACE.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FACE.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FACE.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FACE.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FACE.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});

// Safari zooms in on a field whose text is under 16.
export const inputType = { fontFamily: FACE.regular, fontSize: 16 };
