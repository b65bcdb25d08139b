import {createLoop} from './loop';

beforeEach(() => jest.useFakeTimers({now: 0}));
afterEach(() => jest.useRealTimers());

/** The seconds at which rounds start, when each goes as `goesWell` says. */
async function roundsWithin(seconds, goesWell) {
  const starts = [];
  const loop = createLoop(async () => goesWell(starts.push(Date.now() / 1000)));
  loop.setRepeating(true);
  loop.wake();
  await jest.advanceTimersByTimeAsync(seconds * 1000);
  return starts;
}

test('an open app syncs every few seconds', async () => {
  expect(await roundsWithin(12, () => true)).toEqual([0, 4, 8, 12]);
});

test('failures are tried less and less often, down to once a minute', async () => {
  expect(await roundsWithin(180, () => false)).toEqual([
    0, 8, 24, 56, 116, 176,
  ]);
});

test('one good round ends the backing off', async () => {
  expect(await roundsWithin(32, round => round > 2)).toEqual([
    0, 8, 24, 28, 32,
  ]);
});

test('saves made during a round are followed by one more round', async () => {
  let rounds = 0;
  const loop = createLoop(async () => ++rounds > 0);
  await Promise.all([loop.wake(), loop.wake(), loop.wake()]);
  expect(rounds).toBe(2);
});

test('an app in the background starts no rounds of its own', () => {
  const loop = createLoop(async () => true);
  loop.setRepeating(true);
  loop.setRepeating(false);
  expect(jest.getTimerCount()).toBe(0);
});
