import {chromium} from '@playwright/test';

import type {Membership} from '@domain/members';
import {ONE_UNIT} from '@domain/quantity';
import {fetchMe} from '@/api/account';
import type {Api} from '@/api/client';
import {uploadPhoto} from '@/api/sync';
import {newAttachment} from '@/data/attachments';
import {openBooks} from '@/data/books';
import {save} from '@/data/save';
import {searchEntries, type FoundEntry} from '@/data/search';
import {chromiumOptions} from '../chromium';
import {nodeServices} from '../localBooks';
import {pushAll, syncRound} from '../nodeSync';
import {photographBill, type PaperBill} from './paperBill';

const BILLS_PHOTOGRAPHED = 6;

function paperOf({partyName, billNo, lines}: FoundEntry): PaperBill {
  return {
    supplier: partyName ?? '',
    billNo: billNo ?? '',
    lines: lines.map(line => ({
      name: line.description,
      qty: line.qty / ONE_UNIT,
      rate: line.unitPrice / 100,
    })),
  };
}

/** Gives each of the latest purchases a photo of its supplier's bill. */
export async function addSamplePhotos(owner: Api): Promise<void> {
  const me = (await fetchMe(owner)) as Membership;
  const books = await openBooks(nodeServices(':memory:'), me);
  await syncRound(books, owner);
  const {rows} = await searchEntries(books, '', {kind: 'purchase'});
  const browser = await chromium.launch(chromiumOptions());
  try {
    for (const purchase of rows.slice(0, BILLS_PHOTOGRAPHED)) {
      const picture = await photographBill(browser, paperOf(purchase));
      const form = new FormData();
      form.append('file', new Blob([new Uint8Array(picture)]));
      const photo = newAttachment(books, {
        entryId: purchase.id,
        storagePath: await uploadPhoto(owner, form),
        kind: 'supplier_invoice',
      });
      await save(books, 'attachments', photo);
    }
  } finally {
    await browser.close();
  }
  await pushAll(books, owner);
  await books.db.destroy();
}
