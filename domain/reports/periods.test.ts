import {reportPeriod} from './periods';

test.each([
  ['2026-12-31', '2026-01-01'],
  ['2027-01-01', '2026-02-01'],
  ['2027-02-28', '2026-03-01'],
  ['2028-03-31', '2027-04-01'],
])('the twelve months up to %s start on %s', (today, from) => {
  expect(reportPeriod('last12Months', today)).toEqual({from, to: today});
});
