import { useColorScheme } from 'react-native';

const light = {
  page: '#FFFFFF',
  card: '#FFFFFF',
  field: '#FFFFFF',
  border: '#E0E0E0',
  fieldBorder: '#949494',
  track: '#EEEEEE',
  text: '#1A1A1A',
  quiet: '#666666',
  accent: '#B8500A',
  good: '#047857',
  warning: '#B45309',
  bad: '#DC2626',
  accentFill: '#EF7725',
  onAccent: '#1A1A1A',
  alertFill: '#B4421E',
  onAlert: '#FFFFFF',
  tint: { accent: '#FDEEE3', good: '#E3F5EE', warning: '#FDF3DC', bad: '#FDECEC', quiet: '#F2F2F2' },
  chart: ['#EF7725', '#0E9384', '#3E7BDB', '#9B5DE0', '#D6467F', '#B88A00'],
  scrim: 'rgba(0, 0, 0, 0.45)',
  cardShadow: '0 2px 8px rgba(0, 0, 0, 0.05)',
  floatShadow: '0 6px 18px rgba(0, 0, 0, 0.12)',
};

export type Palette = typeof light;
export type Tone = keyof Palette['tint'];
export type Ink = Tone | 'text' | 'onAccent' | 'onAlert';

const dark: Palette = {
  ...light,
  page: '#1E1F22',
  card: '#2B2D31',
  field: '#383A40',
  border: '#3F4147',
  fieldBorder: '#72767F',
  track: '#3F4147',
  text: '#F2F3F5',
  quiet: '#B5BAC1',
  accent: '#F59A57',
  good: '#4ADE80',
  warning: '#F0B232',
  bad: '#FF8A8D',
  tint: { accent: '#47372E', good: '#263D33', warning: '#403723', bad: '#462D31', quiet: '#383A40' },
  scrim: 'rgba(0, 0, 0, 0.65)',
  cardShadow: '0 2px 8px rgba(0, 0, 0, 0.15)',
  floatShadow: '0 6px 18px rgba(0, 0, 0, 0.35)',
};

export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? dark : light;
}
