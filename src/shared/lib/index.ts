export { fromCalendarDay, isFutureDay, toCalendarDay, type CalendarDay } from './calendarDay';
export { groupBy, recordOf, type Group } from './collections';
