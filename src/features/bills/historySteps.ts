import type {Colleague} from '@domain/members';
import type {Format} from '@i18n/format';
import type {Translate} from '@i18n/translate';
import type {DetailedEntry} from '@/data/entryHistory';
import type {Version} from '@/data/versions';
import {entryChanges} from './entryChanges';

export interface HistoryStep {
  version: DetailedEntry;
  event: 'written' | 'edited' | 'voided' | 'superseded';
  /** "Edited by Imran". */
  title: string;
  when: string;
  changes: string[];
}

function nameOf(
  colleague: Colleague | undefined,
  t: Translate,
  format: Format,
): string {
  if (!colleague) return t('entry.someone');
  if (colleague.name) return colleague.name;
  return colleague.role === 'owner'
    ? t('entry.owner')
    : format.phone(colleague.phone);
}

function eventOf(
  {record, superseded}: Version<DetailedEntry>,
  before?: DetailedEntry,
): HistoryStep['event'] {
  if (superseded) return 'superseded';
  if (record.status === 'void' && before?.status !== 'void') return 'voided';
  return before || record.updatedBy !== record.createdBy ? 'edited' : 'written';
}

/** An entry's versions in words, latest first. Each is compared with the last one before it that stood. */
export function historySteps(
  versions: readonly Version<DetailedEntry>[],
  colleagues: readonly Colleague[],
  t: Translate,
  format: Format,
): HistoryStep[] {
  const steps: HistoryStep[] = [];
  let before: DetailedEntry | undefined;
  for (const version of versions) {
    const {record} = version;
    const event = eventOf(version, before);
    const author = colleagues.find(
      colleague => colleague.id === record.updatedBy,
    );
    steps.unshift({
      version: record,
      event,
      title: t(`entry.${event}By`, {name: nameOf(author, t, format)}),
      when: format.parts(
        format.moment(record.updatedAt),
        event === 'written' &&
          record.source !== 'manual' &&
          t(`entry.source_${record.source}`),
      ),
      changes: before ? entryChanges(before, record, t, format) : [],
    });
    if (!version.superseded || !before) before = record;
  }
  return steps;
}
