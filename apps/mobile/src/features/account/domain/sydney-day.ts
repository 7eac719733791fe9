import { TIME_ZONE } from '@prepaid-tag/contract/fields';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

/** The moment at which this Sydney day's spending stops counting. */
export function endOfSydneyDay(localDay: string): Date {
  return new Date(fromZonedTime(`${localDay}T23:59:59.999`, TIME_ZONE).getTime() + 1);
}
