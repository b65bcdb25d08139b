import {browserOf} from './browsers';

const WEBKIT = 'AppleWebKit/537.36 (KHTML, like Gecko)';

test.each([
  [
    'Edge',
    'Windows',
    `Mozilla/5.0 (Windows NT 10.0) ${WEBKIT} Chrome/131.0 Safari/537.36 Edg/131.0`,
  ],
  [
    'Chrome',
    'Android',
    `Mozilla/5.0 (Linux; Android 10; K) ${WEBKIT} Chrome/131.0 Safari/537.36`,
  ],
  [
    'Safari',
    'macOS',
    `Mozilla/5.0 (Macintosh) ${WEBKIT} Version/18.1 Safari/605.1.15`,
  ],
  [
    'Firefox',
    'Linux',
    'Mozilla/5.0 (X11; Linux x86_64) Gecko/20100101 Firefox/133.0',
  ],
  [null, null, 'The computer at the counter'],
])('a session is listed as %s on %s', (browser, system, header) => {
  expect(browserOf(header)).toEqual({browser, system});
});
