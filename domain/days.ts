import {endOfMonth} from 'date-fns/endOfMonth';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';

/** A calendar day in the shop's time zone, such as "2026-12-31". Days compare as text. */
export type Day = string;
/** A moment, in ISO 8601 and UTC, with milliseconds. Instants compare as text. */
export type Instant = string;

/** Both ends are included. */
export interface Period {
  from: Day;
  to: Day;
}

const DAY_MS = 86_400_000;

const FACES = {
  calendar: {year: 'numeric', month: '2-digit', day: '2-digit'},
  clock: {hour: 'numeric', minute: '2-digit'},
} as const;
type Face = keyof typeof FACES;

function formatterOf(face: Face, timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', {
    ...FACES[face],
    // An iPhone's list of zones has India's under its older name, which every other platform knows too.
    timeZone: timeZone === 'Asia/Kolkata' ? 'Asia/Calcutta' : timeZone,
  });
}

export function isTimeZone(name: string): boolean {
  try {
    formatterOf('calendar', name);
    return true;
  } catch {
    return false;
  }
}

// Making a formatter takes milliseconds on a phone, so each is kept.
const formatters = new Map<string, Intl.DateTimeFormat>();

function shownOn(face: Face, moment: Date | Instant, timeZone: string): string {
  const key = `${face} ${timeZone}`;
  const formatter = formatters.get(key) ?? formatterOf(face, timeZone);
  formatters.set(key, formatter);
  return formatter.format(new Date(moment));
}

/** The day that the calendar on the shop's wall shows at a moment. */
export function dayAt(moment: Date | Instant, timeZone: string): Day {
  const [month, date, year] = shownOn('calendar', moment, timeZone).split('/');
  return `${year}-${month}-${date}`;
}

/** "4:05 pm", on the shop's clock. */
export function timeAt(moment: Instant, timeZone: string): string {
  return shownOn('clock', moment, timeZone).toLowerCase();
}

export function daysFromTo(earlier: Day, later: Day): number {
  return (Date.parse(later) - Date.parse(earlier)) / DAY_MS;
}

export function addDays(day: Day, count: number): Day {
  return new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
}

/** Midnight on the phone's own clock, which is how date pickers take a day. */
export function toLocalDate(day: Day): Date {
  return parseISO(day);
}

export function fromLocalDate(date: Date): Day {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function monthOf(day: Day): Period {
  return {
    from: `${day.slice(0, 7)}-01`,
    to: fromLocalDate(endOfMonth(toLocalDate(day))),
  };
}

export function monthBefore(day: Day): Period {
  return monthOf(addDays(monthOf(day).from, -1));
}
