import fc from 'fast-check';
import {accountRows} from '@domain/accountRows';
import {invoiceIn, statementSourceIn} from '@domain/ledger';
import {arbitraryTrade, playTrade} from '@test/support/arbitraryTrade';
import {ledgerFrom} from '@test/support/reports';
import {readInvoice} from './invoices';

const WITH_BALANCE = {withBalance: true};

const afterAnyTrade = check =>
  fc.assert(
    fc.asyncProperty(arbitraryTrade, async steps => {
      const {books} = await playTrade(steps);
      await check(books, await ledgerFrom(books));
    }),
    {numRuns: 25},
  );

test("the balances on a receipt are those around its row in the party's statement", () =>
  afterAnyTrade(async (books, ledger) => {
    for (const party of ledger.parties) {
      let before = 0;
      for (const {entryId, balance: after} of accountRows(
        statementSourceIn(ledger, party, books.today()),
      )) {
        if (entryId)
          expect(await readInvoice(books, entryId, WITH_BALANCE)).toMatchObject(
            {balance: {before, after}},
          );
        before = after;
      }
    }
  }));

test('the phone and the desktop page make the same invoice', () =>
  afterAnyTrade(async (books, ledger) => {
    for (const entry of ledger.entries)
      expect(await readInvoice(books, entry.id, WITH_BALANCE)).toEqual(
        invoiceIn(ledger, entry, WITH_BALANCE),
      );
  }));
