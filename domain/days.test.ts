import {dayAt, timeAt} from './days';

test.each(['Asia/Kolkata', 'Asia/Calcutta'])(
  "an Indian shop's day turns at its own midnight, in a zone named %s",
  zone => {
    expect(dayAt('2026-12-31T18:29:59.999Z', zone)).toBe('2026-12-31');
    expect(dayAt('2026-12-31T18:30:00.000Z', zone)).toBe('2027-01-01');
  },
);

test("a time is told by the shop's clock", () => {
  expect(timeAt('2026-12-02T11:05:00.000Z', 'Asia/Karachi')).toMatch(
    /^4:05\spm$/,
  );
});
