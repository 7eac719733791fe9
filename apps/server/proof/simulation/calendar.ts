const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const sydney = new Intl.DateTimeFormat('en-CA', { timeZone: 'Australia/Sydney' });

export const sydneyDay = (timeMs: number) => sydney.format(timeMs);

/** Sydney is 11 hours ahead of UTC in summer and 10 in winter. */
function startOf(day: string) {
  const inSummer = Date.parse(day) - 11 * HOUR_MS;
  return sydneyDay(inSummer) === day ? inSummer : inSummer + HOUR_MS;
}

export const nextMidnight = (timeMs: number) =>
  startOf(new Date(Date.parse(sydneyDay(timeMs)) + DAY_MS).toISOString().slice(0, 10));

export const hoursInDay = (timeMs: number) => (nextMidnight(timeMs) - startOf(sydneyDay(timeMs))) / HOUR_MS;

/** The start of the next day that is 23 or 25 hours long. */
export function nextClockChange(timeMs: number) {
  let midnight = nextMidnight(timeMs);
  while (hoursInDay(midnight) === 24) midnight += DAY_MS;
  return midnight;
}
