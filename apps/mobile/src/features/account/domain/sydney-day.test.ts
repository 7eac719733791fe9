import { endOfSydneyDay } from './sydney-day';

test.each([
  ['2030-01-15', '2030-01-15T13:00:00.000Z'],
  ['2030-04-06', '2030-04-06T13:00:00.000Z'],
  ['2030-04-07', '2030-04-07T14:00:00.000Z'],
  ['2030-10-05', '2030-10-05T14:00:00.000Z'],
  ['2030-10-06', '2030-10-06T13:00:00.000Z'],
])('%s ends at %s, across daylight saving', (day, end) => {
  expect(endOfSydneyDay(day).toISOString()).toBe(end);
});
