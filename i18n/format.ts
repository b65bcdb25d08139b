import {
  addDays,
  dayAt,
  timeAt,
  type Day,
  type Instant,
  type Period,
} from '@domain/days';
import type {Language} from '@domain/languages';
import {groupedAmount, moneyText, type Paisa} from '@domain/money';
import {unbrokenPhone} from '@domain/phone';
import {plainQuantity, type Quantity} from '@domain/quantity';
import {isolate, TRANSLATORS} from './translate';

/** Writes figures and dates for a reader. Screens, documents and the desktop page all use it. */
export interface Format {
  /** "Rs 1,250" */
  money(amount: Paisa): string;
  /** "1,250" */
  amount(amount: Paisa): string;
  /** "0.75 kg" */
  quantity(qty: Quantity, unit?: string | null): string;
  phone(e164: string): string;
  /** "2 Dec", with the year if it is not this one. */
  day(day: Day): string;
  /** "Today", "Yesterday", or as `day`. */
  nearDay(day: Day): string;
  /** "2 December 2026" */
  fullDay(day: Day): string;
  /** "Wednesday 2 December" */
  weekday(day: Day): string;
  /** "December 2026" */
  month(day: Day): string;
  /** "Dec" */
  shortMonth(day: Day): string;
  /** "1–31 December 2026" */
  period(period: Period): string;
  /** "Today · 4:05 pm" */
  moment(instant: Instant): string;
  /** Joins whichever parts are given: "Cash · 2 Dec". */
  parts(...parts: (string | false | null | undefined)[]): string;
}

export interface Reader {
  language: Language;
  currency: string;
  timeZone: string;
  today: Day;
}

export function formatFor({
  language,
  currency,
  timeZone,
  today,
}: Reader): Format {
  const t = TRANSLATORS[language];
  const months = t('dates.months').split(',');
  const shortMonths = t('dates.shortMonths').split(',');
  const weekdays = t('dates.weekdays').split(',');
  const nearDays = {
    [today]: t('dates.today'),
    [addDays(today, -1)]: t('dates.yesterday'),
  };

  const fenced = (text: string): string => isolate(text, language);
  const yearOf = (day: Day): string => day.slice(0, 4);
  const monthIndex = (day: Day): number => Number(day.slice(5, 7)) - 1;
  const dateOf = (day: Day): number => Number(day.slice(8));
  const dayAndMonth = (day: Day, names: string[]): string =>
    `${dateOf(day)} ${names[monthIndex(day)]}`;

  const format: Format = {
    money: amount => fenced(moneyText(amount, currency)),
    amount: amount => fenced(groupedAmount(amount, currency)),
    quantity: (qty, unit) =>
      fenced(
        `${fenced(plainQuantity(qty).replace('-', '−'))} ${unit ?? ''}`.trim(),
      ),
    phone: e164 => fenced(unbrokenPhone(e164)),
    day: day =>
      dayAndMonth(day, shortMonths) +
      (yearOf(day) === yearOf(today) ? '' : ` ${yearOf(day)}`),
    nearDay: day => nearDays[day] ?? format.day(day),
    fullDay: day => `${dayAndMonth(day, months)} ${yearOf(day)}`,
    weekday: day =>
      `${weekdays[new Date(day).getUTCDay()]} ${dayAndMonth(day, months)}`,
    month: day => `${months[monthIndex(day)]} ${yearOf(day)}`,
    shortMonth: day => shortMonths[monthIndex(day)],
    period({from, to}) {
      if (from === to) return format.fullDay(to);
      if (from.slice(0, 7) === to.slice(0, 7))
        return `${dateOf(from)}–${format.fullDay(to)}`;
      const start =
        yearOf(from) === yearOf(to)
          ? dayAndMonth(from, months)
          : format.fullDay(from);
      return `${start} – ${format.fullDay(to)}`;
    },
    moment(instant) {
      return format.parts(
        format.nearDay(dayAt(instant, timeZone)),
        timeAt(instant, timeZone),
      );
    },
    parts: (...parts) =>
      parts.flatMap(part => (part ? [fenced(part)] : [])).join(' · '),
  };
  return format;
}
