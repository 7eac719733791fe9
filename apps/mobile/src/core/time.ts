import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

// Every time on screen is in the phone's own zone.

export function clockTime(instant: string): string {
  return format(instant, 'HH:mm');
}

export function shortDate(date: Date | string): string {
  return format(date, isThisYear(date) ? 'd MMM' : 'd MMM yyyy');
}

export function recentTime(instant: string): string {
  if (isToday(instant)) return clockTime(instant);
  return `${isYesterday(instant) ? 'Yesterday' : shortDate(instant)} ${clockTime(instant)}`;
}

export function fullTime(instant: string): string {
  return format(instant, 'EEE d MMM yyyy, HH:mm');
}
