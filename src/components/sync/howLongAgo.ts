import type {Translate} from '@i18n/translate';

const HOUR = 60;
const DAY = 24 * HOUR;

/** "just now", "2 minutes ago", "3 days ago". */
export function howLongAgo(minutes: number, t: Translate): string {
  if (minutes < 1) return t('sync.justNow');
  if (minutes < HOUR) return t('sync.minutesAgo', {count: minutes});
  if (minutes < DAY)
    return t('sync.hoursAgo', {count: Math.floor(minutes / HOUR)});
  return t('sync.daysAgo', {count: Math.floor(minutes / DAY)});
}
