import type {ReactNode} from 'react';

import {invoicePaper} from '@documents/invoice';
import {isBill} from '@domain/entries';
import {invoiceIn} from '@domain/ledger';
import type {NamedEntry} from '@domain/records';
import {
  entryFigure,
  entryMeans,
  entrySubject,
  entryTitle,
} from '@i18n/describe';
import type {MessageKey} from '@i18n/messages';
import {useBooks} from '../books';
import {Figures} from '../components/Figures';
import {DeadEnd, Page} from '../components/Page';
import {PaperButton} from '../components/PaperButton';
import {Photos} from '../components/Photos';
import {Table} from '../components/Table';
import {billLinesListing} from '../listings/items';
import {linkBehind} from '../route';

function Details({entry}: {entry: NamedEntry}): ReactNode {
  const {t, format, can} = useBooks();
  const {kind, partyId, partyName, discount} = entry;
  const party =
    partyId && can('seePartyBalances') ? (
      <a href={linkBehind({kind: 'party', id: partyId})}>{partyName}</a>
    ) : (
      partyName
    );
  const facts: [MessageKey, ReactNode][] = [
    ['common.date', format.fullDay(entry.date)],
    ['entry.party', party],
    [isBill(kind) ? 'entry.billNo' : 'entry.reference', entry.billNo],
    ['ledger.discount', discount > 0 && format.money(discount)],
    ['ledger.goods', entry.reason === 'goods' && entryMeans(entry, t, format)],
    [
      kind === 'transfer' ? 'entry.fromWallet' : 'common.wallet',
      entry.walletName,
    ],
    ['entry.toWallet', entry.toWalletName],
    ['common.note', entry.note],
    ['desktop.written', format.moment(entry.createdAt)],
  ];
  return (
    <section className="card">
      <h2>{t('paper.details')}</h2>
      <dl className="facts">
        {facts
          .filter(([, value]) => value)
          .map(([name, value]) => (
            <div key={name}>
              <dt>{t(name)}</dt>
              <dd>
                <bdi>{value}</bdi>
              </dd>
            </div>
          ))}
      </dl>
    </section>
  );
}

function InvoiceButton({bill}: {bill: NamedEntry}): ReactNode {
  const books = useBooks();
  const {t, ledger, can} = books;
  const withBalance = can('seePartyBalances');
  return (
    <PaperButton
      label={t('desktop.printBill')}
      make={logo =>
        invoicePaper(invoiceIn(ledger, bill, {withBalance}), books, logo)
      }
    />
  );
}

export function EntryPage({id}: {id: string}): ReactNode {
  const books = useBooks();
  const {t, format, ledger, named} = books;
  const record = ledger.entries.find(each => each.id === id);
  if (!record) return <DeadEnd why="server.not_found" />;

  const entry = named(record);
  const billed = isBill(entry.kind);
  const figures = billed
    ? [
        {name: t('paper.billTotal'), amount: format.money(entry.total)},
        {name: t('entry.paid'), amount: format.money(entry.paid)},
        {
          name: t('ledger.onCredit'),
          amount: format.money(entry.total - entry.paid),
        },
      ]
    : [{name: entryTitle(entry, t), amount: entryFigure(entry, format)}];
  return (
    <Page
      title={entryTitle(entry, t)}
      subtitle={entrySubject(entry, t)}
      actions={billed && <InvoiceButton bill={entry} />}>
      {entry.status === 'void' && <p className="notice">{t('entry.isVoid')}</p>}
      <Figures figures={figures} />
      <div className="columns">
        {billed && <Table listing={billLinesListing(books, entry)} />}
        <Details entry={entry} />
      </div>
      <Photos entryId={id} />
    </Page>
  );
}
