import {readLogo} from './readLogo';

test.each([
  ['missing', async () => null],
  ['unreadable', () => Promise.reject(new Error('I/O error'))],
])('a logo whose file is %s is printed as no logo', async (_, readBase64) => {
  expect(await readLogo({readBase64}, {logoUrl: 'logo.png'})).toBeNull();
});
