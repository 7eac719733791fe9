import { BLUE_BAND } from '../../../../test/samples';
import { isNameOf } from './tag-rules';

test.each([
  ['Blue band', ' BLUE BAND ', true],
  ["Kid's band", 'kid’s band', true],
  ['Café', 'CAFE\u0301', true],
  ['Blue band', 'Blueband', false],
  ['Blue band', '', false],
])('%j is confirmed by typing %j: %s', (name, typed, confirmed) => {
  expect(isNameOf({ ...BLUE_BAND, name }, typed)).toBe(confirmed);
});
