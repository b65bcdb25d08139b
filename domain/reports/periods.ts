import {addDays, monthBefore, monthOf, type Day, type Period} from '../days';

export const REPORT_PERIODS = [
  'today',
  'last7Days',
  'thisMonth',
  'lastMonth',
  'last12Months',
] as const;
export type ReportPeriodName = (typeof REPORT_PERIODS)[number];

/** A period by its name, or two dates. */
export type ReportPeriodChoice = ReportPeriodName | Period;

export function reportPeriod(choice: ReportPeriodChoice, today: Day): Period {
  switch (choice) {
    case 'today':
      return {from: today, to: today};
    case 'last7Days':
      return {from: addDays(today, -6), to: today};
    case 'thisMonth':
      return {from: monthOf(today).from, to: today};
    case 'lastMonth':
      return monthBefore(today);
    case 'last12Months':
      // Eleven months have 334 to 337 days.
      return {
        from: monthOf(addDays(monthOf(today).from, -334)).from,
        to: today,
      };
    default:
      return choice;
  }
}
