import {randomUUID} from 'node:crypto';

import {
  editOf,
  lastResult,
  partyOp,
  pull,
  pulledOf,
  push,
  stockedShop,
} from '@test/support/ops';
import {serverOn, STORES} from '@test/support/server';

describe.each(STORES)('on %s', store => {
  const server = serverOn(store);
  let owner, party, entry;
  beforeEach(async () => {
    ({owner, party, entry} = await stockedShop(server));
  });

  test('a pushed bill is pulled with its lines', async () => {
    const sale = entry('creditSale');
    await push(owner, sale);
    expect(await pulledOf(owner, sale)).toMatchObject([
      {table: 'entries', record: sale.payload, superseded: false},
    ]);
  });

  test('a brief answer has the record of an edit, and not of an op that adds one', async () => {
    const added = entry('youGot');
    const ops = [added, editOf(added, {note: 'Rice'})];
    const {body} = await owner.post('/sync/push', {ops, brief: true});
    expect(body.results.map(({record}) => record?.note)).toEqual([
      undefined,
      'Rice',
    ]);
  });

  test('an op that is sent many times, even at once, is stored once', async () => {
    const sale = entry('creditSale');
    const answers = await Promise.all(
      [1, 2, 3].map(() => push(owner, sale, sale)),
    );
    expect(answers.map(answer => lastResult(answer).status)).toEqual([
      'applied',
      'applied',
      'applied',
    ]);
    expect(await pulledOf(owner, sale)).toHaveLength(1);
  });

  test('who made a record comes from the token, whatever the payload says', async () => {
    const answer = await push(
      owner,
      partyOp({createdBy: randomUUID(), updatedBy: randomUUID()}),
    );
    const {id} = owner.me.member;
    expect(lastResult(answer).record).toMatchObject({
      createdBy: id,
      updatedBy: id,
    });
  });

  test('a long pull comes in pages, each starting where the last ended', async () => {
    const {body: first} = await owner.get('/sync/pull?since=0&limit=3');
    const second = await pull(owner, first.since);
    expect([first.more, second.more]).toEqual([true, false]);
    expect([...first.changes, ...second.changes]).toEqual(
      (await pull(owner)).changes,
    );
  });

  test("a record with the id of another shop's leaves that one alone", async () => {
    await push(await server.newOwner(), editOf(party, {name: 'Taken over'}));
    expect(await pulledOf(owner, party)).toMatchObject([
      {record: {name: 'Bilal'}},
    ]);
  });

  test('a stranger can neither push nor pull', async () => {
    const answers = [
      await push(server.stranger, partyOp()),
      await server.stranger.get('/sync/pull?since=0'),
    ];
    expect(answers.map(answer => answer.status)).toEqual([401, 401]);
  });
});
