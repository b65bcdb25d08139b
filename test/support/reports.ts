import {ledgerOf, noRecords, putRecord} from '@domain/ledger';

export const DECEMBER = {from: '2026-12-01', to: '2026-12-31'};
export const TO_THE_15TH = {from: '2026-12-01', to: '2026-12-15'};

/** A phone's books as records in memory. */
export async function ledgerFrom({db}) {
  const records = noRecords();
  for (const table of Object.keys(records))
    for (const {body} of await db.selectFrom(table).select('body').execute())
      putRecord(records, table, JSON.parse(body));
  return ledgerOf(records);
}
