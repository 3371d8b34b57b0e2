import moment from 'moment';

/** A calendar day as `YYYY-MM-DD`. Two of them compare as text. */
export type Day = string;

const INDIA_UTC_OFFSET = '+05:30';

// The locale is pinned because the Hindi one would write Devanagari digits.
const toDay = (when: moment.Moment): Day => when.locale('en').format('YYYY-MM-DD');
const fromDay = (day: Day) => moment.utc(new Date(day));

/** The device's calendar day at an instant. */
export function dayOf(instant: Date): Day {
  return toDay(moment(instant));
}

/** The calendar day for a server, whose own time zone says nothing about its users. */
export function dayInIndia(instant: Date): Day {
  return toDay(moment(instant).utcOffset(INDIA_UTC_OFFSET));
}

export function isDay(text: string): boolean {
  return /^20\d\d-\d\d-\d\d$/.test(text) && new Date(text).getUTCDate() === Number(text.slice(8));
}

export function addDays(day: Day, count: number): Day {
  return toDay(fromDay(day).add(count, 'days'));
}

export function daysBetween(earlier: Day, later: Day): number {
  return fromDay(later).diff(fromDay(earlier), 'days');
}

export function dayOfMonth(day: Day): number {
  return fromDay(day).date();
}

export function withDayOfMonth(day: Day, date: number): Day {
  return toDay(fromDay(day).date(date));
}

export function endOfMonth(day: Day): Day {
  return toDay(fromDay(day).endOf('month'));
}
