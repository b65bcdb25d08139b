import fc from 'fast-check';

import {serverOn} from '@test/support/server';
import {
  booksOn,
  entryVersionsOn,
  SIGNALS,
  syncAll,
  syncedShop,
} from '@test/support/syncedPhone';
import {amend} from '@/data/save';
import {redateRefused} from '@/data/sync/refused';

const server = serverOn('PostgreSQL');
const MINUTE = 60_000;
const YEAR = 525_600 * MINUTE;
const pickFrom = (list, number) => list[number % list.length];

/** Each is something that happens to one phone. `number` makes its choices, and an entry that it gives back was written. */
const STEPS = {
  sell: (phone, number, {sugar, party}) =>
    phone.sell([[sugar, 1, number]], {party}),
  buy: (phone, number, {sugar}) => phone.buy([[sugar, 2, number]]),
  collect: (phone, number, {party}) => phone.got(party, number),
  edit: (phone, number, {entry, party}) =>
    entry && phone.edit(entry, {note: `Edit ${number}`, partyId: party.id}),
  void: (phone, _, {entry}) => entry && phone.void(entry),
  addParty: async (phone, number) =>
    void (await phone.addParty(`Customer ${number}`)),
  rename: async (phone, number, {party}) =>
    void (await amend(phone.books, 'parties', party.id, {
      name: `Renamed ${number}`,
    })),
  sync: phone => phone.sync(),
  syncMeanwhile: phone => void phone.sync(),
  changeSignal(phone, number) {
    phone.signal = pickFrom(
      [
        SIGNALS.good,
        SIGNALS.good,
        SIGNALS.none,
        SIGNALS.losesReplies,
        SIGNALS.wifiSignInPage,
      ],
      number,
    );
  },
  changeClock(phone, number) {
    phone.clockError = pickFrom(
      [0, 10 * MINUTE, -10 * MINUTE, YEAR, -YEAR],
      number,
    );
  },
};

const day = fc.array(
  fc.record({
    who: fc.nat(2),
    step: fc.constantFrom(...Object.keys(STEPS), 'sync', 'edit'),
    number: fc.integer({min: 1, max: 999}),
  }),
  {minLength: 40, maxLength: 80},
);

test('three phones that trade through offline spells, lost replies and wrong clocks end with the same books as the server', async () => {
  await fc.assert(
    fc.asyncProperty(day, async steps => {
      const {owner, bilal, addClerk} = await syncedShop(server);
      const sugar = await owner.addItem('Sugar', 10, 145);
      const written = [await owner.gave(bilal, 350)];
      await owner.sync();
      const phones = [owner, await addClerk(), await addClerk()];

      for (const {who, step, number} of steps) {
        const phone = phones[who];
        const parties = await phone.books.db
          .selectFrom('parties')
          .select('id')
          .orderBy('id')
          .execute();
        const active = (await phone.entries()).filter(
          entry => entry.status === 'active',
        );
        const choices = {
          sugar,
          party: pickFrom(parties, number),
          entry: pickFrom(active, number),
        };
        const entry = await STEPS[step](phone, number, choices);
        if (entry) written.push(entry);
      }

      for (const phone of phones) {
        Object.assign(phone, {signal: SIGNALS.good, clockError: 0});
        await phone.sync();
        await redateRefused(phone.books);
      }
      await syncAll(...phones);

      const standing = (await entryVersionsOn(owner.client))
        .filter(change => change.current)
        .map(change => change.record);
      const idsOf = entries => entries.map(entry => entry.id).sort();
      const isVoid = entry => entry.status === 'void';
      expect(idsOf(standing)).toEqual([...new Set(idsOf(written))]);
      expect(idsOf(standing.filter(isVoid))).toEqual([
        ...new Set(idsOf(written.filter(isVoid))),
      ]);
      expect(new Set(await owner.entries())).toEqual(new Set(standing));
      for (const phone of phones) {
        expect(await booksOn(phone)).toEqual(await booksOn(owner));
        expect(phone.status()).toMatchObject({
          waiting: 0,
          refused: 0,
          problem: null,
        });
      }
    }),
    {numRuns: Number(process.env.RUNS ?? 20), endOnFailure: true},
  );
}, 600_000);
