import {isBill} from '@domain/entries';
import type {Format} from '@i18n/format';
import type {MessageKey} from '@i18n/messages';
import type {Translate} from '@i18n/translate';
import type {DetailedEntry} from '@/data/entryHistory';

/** One thing that an entry says, in words. */
interface Fact {
  what: string;
  value: string;
  /** Tells apart two values that read the same, such as two parties of one name. */
  id?: string | null;
}

/** "5 kg × 165". */
export function lineSum(
  entry: DetailedEntry,
  at: number,
  format: Format,
): string {
  const {qty, unitPrice} = entry.lines[at];
  return `${format.quantity(qty, entry.units[at])} × ${format.amount(unitPrice)}`;
}

function unbroken(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

/** Each fact has a key that is the same in every version. */
function factsOf(
  entry: DetailedEntry,
  t: Translate,
  format: Format,
): Map<string, Fact> {
  const facts = new Map<string, Fact>();
  function add(
    what: MessageKey,
    value: string | false | null | undefined,
    id?: string | null,
  ): void {
    if (value) facts.set(what, {what: t(what), value, id});
  }

  const [first] = entry.lines;
  add(
    'entry.party',
    format.parts(
      entry.partyName,
      entry.twinPhone && format.phone(entry.twinPhone),
    ),
    entry.partyId,
  );
  add('common.date', format.day(entry.date));
  if (isBill(entry.kind)) {
    add('entry.billNo', entry.billNo);
    entry.lines.forEach((line, at) =>
      facts.set(`${line.id} ${line.description}`, {
        what: line.description,
        value: unbroken(
          `${lineSum(entry, at, format)} = ${format.amount(line.lineTotal)}`,
        ),
      }),
    );
    add('ledger.discount', entry.discount > 0 && format.money(entry.discount));
    add('bills.total', format.money(entry.total));
    add('bills.paid', format.money(entry.paid));
  } else if (entry.kind === 'stock_count') {
    add('entry.item', first.description, first.itemId);
    add('bills.quantity', format.quantity(first.qty, entry.unit));
  } else {
    add('common.amount', format.money(entry.total));
    add('entry.reason', entry.reason && t(`ledger.${entry.reason}`));
    add('ledger.goods', first?.description);
    add('entry.reference', entry.billNo);
  }
  add(
    entry.kind === 'transfer' ? 'entry.fromWallet' : 'common.wallet',
    entry.walletName,
    entry.walletId,
  );
  add('entry.toWallet', entry.toWalletName, entry.toWalletId);
  add('common.note', entry.note);
  return facts;
}

/** What differs between two versions of an entry, a sentence for each thing. */
export function entryChanges(
  before: DetailedEntry,
  after: DetailedEntry,
  t: Translate,
  format: Format,
): string[] {
  const old = factsOf(before, t, format);
  const now = factsOf(after, t, format);
  const removed = [...old].flatMap(([key, {what, value}]) =>
    now.has(key) ? [] : t('entry.removed', {what, value}),
  );
  const addedOrChanged = [...now].flatMap(([key, {what, value, id}]) => {
    const was = old.get(key);
    if (!was) return t('entry.added', {what, value});
    return was.value === value && was.id === id
      ? []
      : t('entry.changed', {what, from: was.value, to: value});
  });
  return [...removed, ...addedOrChanged];
}
