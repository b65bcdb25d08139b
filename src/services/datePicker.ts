import type {Day} from '@domain/days';

/** The phone's own calendar, open for as long as it is mounted. */
export interface DatePickerProps {
  day: Day;
  latest: Day;
  onPick(day: Day): void;
  onDismiss(): void;
}
