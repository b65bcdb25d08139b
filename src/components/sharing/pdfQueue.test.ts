import {makePdf} from './pdfQueue';

const paper = name => ({html: '', name});
const phoneWith = pdfMaker => ({
  now: () => new Date('2026-12-31T07:00:00Z'),
  pdfMaker: {
    clearBefore: async () => {},
    make: async (_, name) => ({name}),
    ...pdfMaker,
  },
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a second PDF waits for the first', async () => {
  const steps = [];
  const phone = phoneWith({
    async make(_, name) {
      steps.push(`start ${name}`);
      await new Promise(done => setTimeout(done, 1000));
      steps.push(`end ${name}`);
    },
  });
  makePdf(phone, paper('a'));
  makePdf(phone, paper('b'));
  await jest.runAllTimersAsync();
  expect(steps).toEqual(['start a', 'end a', 'start b', 'end b']);
});

test('a PDF that never comes is given up, and the next is made', async () => {
  const stuck = makePdf(
    phoneWith({make: () => new Promise(() => {})}),
    paper('a'),
  );
  const next = makePdf(phoneWith(), paper('b'));
  await Promise.all([
    expect(stuck).rejects.toThrow('statements.pdfTooSlow'),
    jest.runAllTimersAsync(),
  ]);
  expect(await next).toEqual({name: 'b'});
});

test('PDFs over a day old are cleared', async () => {
  const clearBefore = jest.fn(async () => {});
  await makePdf(phoneWith({clearBefore}), paper('a'));
  expect(clearBefore).toHaveBeenCalledWith(new Date('2026-12-30T07:00:00Z'));
});

test("a PDF is made even if the old ones can't be cleared", async () => {
  const phone = phoneWith({
    clearBefore: () => Promise.reject(new Error('busy')),
  });
  expect(await makePdf(phone, paper('a'))).toEqual({name: 'a'});
});
