import type {FastifyInstance, FastifyRequest} from 'fastify';
import {z} from 'zod';

import {bySide} from '@domain/accountRows';
import {dayAt, type Day, type Period} from '@domain/days';
import {statementSourceIn, type Ledger} from '@domain/ledger';
import {EARLIEST_DAY} from '@domain/limits';
import {can, type Action} from '@domain/permissions';
import {
  ageingIn,
  balancesIn,
  cashFlowIn,
  stockIn,
} from '@domain/reports/fromLedger';
import {daySchema} from '@domain/schemas';
import {statementOf} from '@domain/statement';
import {HttpError} from '../errors';
import {ledgerReader} from '../ledger';
import type {Parts} from '../parts';
import {readShop} from '../records';
import {readerOf} from '../callers';

const rangeSchema = z.object({
  from: daySchema.optional(),
  to: daySchema.optional(),
});

export function reportRoutes(app: FastifyInstance, parts: Parts): void {
  const readLedger = ledgerReader(parts);

  /** Unless told, the period runs from the start of the book to the shop's today. */
  async function read(
    request: FastifyRequest,
    action: Action,
  ): Promise<{ledger: Ledger; period: Period; today: Day}> {
    const member = await readerOf(parts, request);
    if (!can(member, action))
      throw new HttpError(
        403,
        'forbidden',
        'The owner has not allowed you to read this',
      );
    const today = dayAt(
      parts.now(),
      (await readShop(parts, member.shopId)).timeZone,
    );
    const {from = EARLIEST_DAY, to = today} = rangeSchema.parse(request.query);
    if (to < from)
      throw new HttpError(
        400,
        'invalid',
        'to: the last day is before the first',
      );
    return {
      ledger: await readLedger(member.shopId),
      period: {from, to},
      today,
    };
  }

  app.get('/reports/balances', async request => {
    const {ledger, period} = await read(request, 'viewReports');
    const {receivable, payable, parties} = balancesIn(ledger, period.to);
    return {
      receivable,
      payable,
      parties: parties.map(({id, balance}) => ({partyId: id, balance})),
    };
  });

  app.get('/reports/ageing', async request => {
    const {ledger, period} = await read(request, 'viewReports');
    const {parties} = ageingIn(ledger, period.to);
    return {
      parties: parties.map(({id, buckets, pastDue}) => ({
        partyId: id,
        buckets,
        pastDue,
      })),
    };
  });

  app.get('/reports/stock', async request => {
    const {ledger, period} = await read(request, 'viewReports');
    const report = stockIn(ledger, period.to);
    return {
      value: report.value,
      items: report.items.map(({id, qty, avgCost, value}) => ({
        itemId: id,
        qty,
        avgCost,
        value,
      })),
    };
  });

  app.get('/reports/cash-flow', async request => {
    const {ledger, period} = await read(request, 'viewReports');
    const {moneyIn, moneyOut, wallets} = cashFlowIn(ledger, period);
    return {
      moneyIn,
      moneyOut,
      wallets: wallets.map(({wallet, opening, closing}) => ({
        walletId: wallet.id,
        opening,
        closing,
      })),
    };
  });

  app.get<{Params: {id: string}}>('/parties/:id/statement', async request => {
    const id = request.params.id.toLowerCase();
    const {ledger, period, today} = await read(request, 'manageParties');
    const party = ledger.parties.find(each => each.id === id);
    if (!party) throw new HttpError(404, 'not_found', 'No such party');
    const {opening, closing, rows} = statementOf(
      statementSourceIn(ledger, party, today),
      period,
    );
    // A statement is signed by the party's type, and the API as the books are.
    return {
      opening: bySide(party.type, opening),
      closing: bySide(party.type, closing),
      rows: rows.map(row => ({
        entryId: row.entryId,
        balance: bySide(party.type, row.balance),
      })),
    };
  });
}
