/** Days are local dates, YYYY-MM-DD, so they sort as text and ignore how long each one lasts. */
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { setDate } from 'date-fns/setDate';
import { startOfDay } from 'date-fns/startOfDay';
import type { Cycle } from '../types/views';

export const dayOf = (moment: Date): string => lightFormat(moment, 'yyyy-MM-dd');

/** The day's local noon, an hour that no clock change skips. */
export const dateOf = (day: string): Date => parseISO(`${day}T12:00`);

export const shiftDay = (day: string, days: number): string => dayOf(addDays(dateOf(day), days));

export const daysBetween = (first: string, last: string): number =>
  differenceInCalendarDays(dateOf(last), dateOf(first));

/** Both ends included. */
export const eachDay = (first: string, last: string): string[] =>
  Array.from({ length: daysBetween(first, last) + 1 }, (_, index) => shiftDay(first, index));

export const millisToMidnight = (now: Date): number =>
  startOfDay(addDays(now, 1)).getTime() - now.getTime();

/** The month, from reset day to reset day, that holds `day`. */
export function cycleOf(day: string, resetDay: number): Cycle {
  const date = dateOf(day);
  const first = addMonths(setDate(date, resetDay), date.getDate() < resetDay ? -1 : 0);
  const next = addMonths(first, 1);
  return { first: dayOf(first), last: dayOf(addDays(next, -1)), next: dayOf(next) };
}
