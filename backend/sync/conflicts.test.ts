import {
  editOf,
  lastResult,
  minutesAgo,
  pulledOf,
  push,
  stockedShop,
} from '@test/support/ops';
import {serverOn, STORES} from '@test/support/server';
import {newClerk} from '@test/support/staff';

describe.each(STORES)('on %s', store => {
  const server = serverOn(store);
  let owner, party, entry;
  beforeEach(async () => {
    ({owner, party, entry} = await stockedShop(server));
  });

  describe('of two edits made from one version', () => {
    const rename = (name, minutes) =>
      editOf(party, {name, updatedAt: minutesAgo(minutes)});

    test('the later stands though it arrives first, and the other is kept as superseded', async () => {
      const answer = await push(
        owner,
        rename('Later', 5),
        rename('Earlier', 10),
      );
      expect(lastResult(answer)).toMatchObject({
        status: 'superseded',
        record: {name: 'Later'},
      });
      expect((await pulledOf(owner, party)).at(-1)).toMatchObject({
        superseded: true,
        record: {name: 'Earlier'},
      });
    });

    test('the later stands when it arrives last, and names the one that it overruled', async () => {
      const earlier = rename('Earlier', 10);
      await push(owner, earlier, rename('Later', 5));
      expect((await pulledOf(owner, party)).at(-1)).toMatchObject({
        current: true,
        overrules: earlier.id,
        record: {name: 'Later'},
      });
    });

    test('a tie goes to the later op', async () => {
      const answer = await push(
        owner,
        editOf(party, {name: 'First'}),
        editOf(party, {name: 'Second'}),
      );
      expect(lastResult(answer).record.name).toBe('Second');
    });

    test('one stamped next year can still be overruled', async () => {
      await push(owner, rename('Fast clock', -525_600));
      expect(
        lastResult(await push(owner, rename('Right clock', 0))).record.name,
      ).toBe('Right clock');
    });

    test.each(['first', 'last'])(
      'a void that arrives %s beats a later edit',
      async order => {
        const sale = entry('creditSale');
        const voiding = editOf(sale, {
          status: 'void',
          updatedAt: minutesAgo(10),
        });
        const editing = editOf(sale, {
          note: 'Edited',
          updatedAt: minutesAgo(5),
        });
        const race =
          order === 'first' ? [voiding, editing] : [editing, voiding];
        expect(lastResult(await push(owner, sale, ...race)).record.status).toBe(
          'void',
        );
      },
    );

    test("a clerk's later edit does not undo the owner's new opening balance", async () => {
      await push(
        await newClerk(server, owner, {parties: true}),
        rename('Bilal Khan', 5),
      );
      const answer = await push(
        owner,
        editOf(party, {openingBalance: 100, updatedAt: minutesAgo(10)}),
      );
      expect(lastResult(answer).record).toMatchObject({
        name: 'Bilal Khan',
        openingBalance: 100,
      });
    });
  });

  test('an edit made from the current version wins, though its clock is a year slow', async () => {
    const answer = await push(
      owner,
      editOf(party, {name: 'Slow clock', updatedAt: minutesAgo(525_600)}),
    );
    expect(lastResult(answer)).toMatchObject({
      status: 'applied',
      record: {name: 'Slow clock'},
    });
  });
});
