import { endOfToday } from 'date-fns/endOfToday';
import { isAfter } from 'date-fns/isAfter';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A day on the phone's own calendar, as `yyyy-MM-dd`. It is never a UTC instant. */
export type CalendarDay = string;

export const toCalendarDay = (date: Date): CalendarDay => lightFormat(date, 'yyyy-MM-dd');

export const fromCalendarDay = (day: CalendarDay): Date => parseISO(day);

export const isFutureDay = (day: CalendarDay): boolean =>
  isAfter(fromCalendarDay(day), endOfToday());
