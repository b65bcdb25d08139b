/** The app without its screens, as a process that can be killed. It does one task, and answers with what its books hold. */
import {createHash, randomBytes} from 'node:crypto';
import {sql} from 'kysely';

import {readFirst} from '@dev/bench/trade';
import {answerWith} from '@dev/inOwnProcess';
import {memoryPhotos, syncRound} from '@dev/nodeSync';
import {sqliteFile} from '@dev/sqliteFile';
import {messageFor} from '@i18n/refusal';
import {logoPng} from '@test/support/logoPng';
import {counterOf} from '@test/support/shop';
import {createApi} from '@/api/client';
import {newAttachment} from '@/data/attachments';
import {openBooks} from '@/data/books';
import {listItems} from '@/data/items';
import {listParties} from '@/data/parties';
import {save} from '@/data/save';
import {readStoredStatus} from '@/data/sync/status';
import {listWallets} from '@/data/wallets';

const PHOTO_NAME = '00000000-0000-7000-8000-00000000000f.png';
const photos = new Map([[PHOTO_NAME, logoPng(8, 8)]]);

const TASKS = {
  open() {},
  async sell(books) {
    const [cash] = await listWallets(books);
    const items = (await listItems(books)).slice(0, 200);
    await counterOf(books, cash).sell(items.map(item => [item, 1, 10]));
  },
  async attachPhoto(books) {
    const {id: entryId} = await readFirst(books, 'purchase');
    await save(
      books,
      'attachments',
      newAttachment(books, {entryId, storagePath: PHOTO_NAME, kind: 'voucher'}),
    );
  },
  sync: (books, {url, token}) =>
    syncRound(books, createApi(url, token), memoryPhotos(photos)),
};

/** `killAfter` is `[text, n]`: the process dies once it has run the nth statement that has the text. */
async function faultyFile({path, killAfter, freePages}) {
  const file = sqliteFile(path);
  if (freePages !== undefined) {
    const [{page_count: pages}] = await file.query('pragma page_count', []);
    await file.query(`pragma max_page_count = ${pages + freePages}`, []);
  }
  if (!killAfter) return file;

  // With so small a cache, half a transaction is on the disk when the process dies.
  await file.query('pragma cache_size = 10', []);
  const [text, nth] = killAfter;
  let seen = 0;
  return {
    ...file,
    async query(statement, values) {
      const rows = await file.query(statement, values);
      if (statement.includes(text) && ++seen === nth)
        process.kill(process.pid, 'SIGKILL');
      return rows;
    },
  };
}

async function contentsOf(books) {
  const figures = [
    (await listParties(books)).map(({id, balance}) => `${id} ${balance}`),
    (await listItems(books)).map(
      ({id, qty, avgCost}) => `${id} ${qty} ${avgCost}`,
    ),
  ].flat();
  const {rows} = await sql`
    select (select count(*) from entries) as entries, quick_check as soundness from pragma_quick_check
  `.execute(books.db);
  return {
    ...rows[0],
    cash: (await listWallets(books))[0]?.balance,
    figures: createHash('sha256').update(figures.sort().join()).digest('hex'),
  };
}

answerWith(async job => {
  const books = await openBooks(
    {
      openDatabase: () => faultyFile(job),
      now: () => new Date(Date.now() + (job.clockAhead ?? 0)),
      randomBytes,
    },
    job.me,
  );
  let message = null;
  try {
    await TASKS[job.task](books, job);
  } catch (error) {
    message = messageFor(error, String(error));
  }
  const answer = {
    message,
    contents: await contentsOf(books),
    ...(await readStoredStatus(books)),
  };
  await books.db.destroy();
  return answer;
});
