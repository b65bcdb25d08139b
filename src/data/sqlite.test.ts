import {sql} from 'kysely';

import {sqliteFile} from '@dev/sqliteFile';
import {connect} from './sqlite';

const FIRST = [
  'create table notes (text text)',
  `insert into notes values ('kept')`,
];
const SECOND = ['alter table notes add day text'];

/** A database in memory that outlives being closed, as a file would. */
const lastingFile = () => ({...sqliteFile(':memory:'), close: async () => {}});
const notesIn = async db => (await sql`select * from notes`.execute(db)).rows;

test('an older file gets only the migrations that it lacks', async () => {
  const file = lastingFile();
  await connect(file, [FIRST]);
  expect(await notesIn(await connect(file, [FIRST, SECOND]))).toEqual([
    {text: 'kept', day: null},
  ]);
});

test('a migration that fails half-way leaves the file as it was', async () => {
  const file = lastingFile();
  await connect(file, [FIRST, [...SECOND, 'not sql']]).catch(() => {});
  expect(await notesIn(await connect(file, [FIRST]))).toEqual([{text: 'kept'}]);
});

test('a file from a newer release is refused', async () => {
  const file = lastingFile();
  await connect(file, [FIRST, SECOND]);
  await expect(connect(file, [FIRST])).rejects.toThrow('problems.newerFormat');
});

test('a read never sees a transaction that is later rolled back', async () => {
  const db = await connect(lastingFile(), [FIRST]);
  let read;
  const failing = db.transaction().execute(async tx => {
    await sql`delete from notes`.execute(tx);
    read = notesIn(db);
    await new Promise(setImmediate);
    throw new Error('stopped');
  });
  await failing.catch(() => {});
  expect(await read).toEqual([{text: 'kept'}]);
});

test('closing lets a save that is under way finish', async () => {
  const db = await connect(sqliteFile(':memory:'), [FIRST]);
  const saving = db.transaction().execute(async tx => {
    db.destroy();
    await new Promise(setImmediate);
    return notesIn(tx);
  });
  expect(await saving).toEqual([{text: 'kept'}]);
});
