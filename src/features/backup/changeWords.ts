import {isBill} from '@domain/entries';
import {
  entryFigure,
  entryMeans,
  entrySubject,
  entryTitle,
} from '@i18n/describe';
import type {Format} from '@i18n/format';
import type {Translate} from '@i18n/translate';
import type {DetailedEntry} from '@/data/entryHistory';
import type {NamedChange} from '@/data/sync/named';

/** Names a change to anything but an entry. */
export function recordWords(
  {table, record}: Exclude<NamedChange, {table: 'entries'}>,
  t: Translate,
  format: Format,
): {title: string; detail: string} {
  switch (table) {
    case 'parties':
      return {
        title: record.name,
        detail: format.parts(
          t(`ledger.${record.type}`),
          record.phone && format.phone(record.phone),
        ),
      };
    case 'items':
      return {
        title: record.name,
        detail: format.parts(t('entry.item'), format.money(record.salePrice)),
      };
    case 'wallets':
      return {title: record.name, detail: t('common.wallet')};
    case 'shops':
      return {title: record.name, detail: t('shop.details')};
    case 'attachments':
      return {title: t('sync.photo'), detail: format.moment(record.takenAt)};
  }
}

/** Enough for someone else to write the entry again. */
function entryText(entry: DetailedEntry, t: Translate, format: Format): string {
  const heading = format.parts(
    format.fullDay(entry.date),
    entrySubject(entry, t),
    entryTitle(entry, t),
    entryFigure(entry, format),
    entry.status === 'void' ? t('ledger.void') : entryMeans(entry, t, format),
  );
  const lines = (isBill(entry.kind) ? entry.lines : []).map(
    (line, at) =>
      `- ${format.parts(line.description, format.quantity(line.qty, entry.units[at]), format.money(line.lineTotal))}`,
  );
  return [heading, ...lines].join('\n');
}

export function changesAsText(
  changes: NamedChange[],
  t: Translate,
  format: Format,
): string {
  const paragraphs = changes.map(change => {
    if (change.table === 'entries') return entryText(change.record, t, format);
    const {title, detail} = recordWords(change, t, format);
    return format.parts(title, detail);
  });
  return paragraphs.join('\n\n');
}
