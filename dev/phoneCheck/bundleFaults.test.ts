import {bundleFaults} from './bundleFaults';

const GROUND = {'bg-ground': {n: [{d: [[{backgroundColor: '#f5f6ff'}]]}]}};
const DROPPED = {n: [{d: []}], warnings: [{type: 'IncompatibleNativeValue'}]};

function codeWith(rules) {
  return `(0, styles.injectData)(${JSON.stringify({$compiled: true, rules})});`;
}

const sound = {
  code: codeWith({...GROUND, table: DROPPED}),
  sources: ['/index.js', '/node_modules/a-library/dev/index.js'],
  bytes: 5_000_000,
};

test('a sound bundle may ship', () => {
  expect(bundleFaults(sound)).toEqual([]);
});

test.each(['/dev/logins.ts', '/test/support/shop.ts'])(
  '%s never reaches a shop',
  source => {
    expect(bundleFaults({...sound, sources: ['/index.js', source]})).toEqual([
      `${source} is in the bundle`,
    ]);
  },
);

test('a bundle too large for a cheap phone is refused', () => {
  expect(bundleFaults({...sound, bytes: 6_000_001})).toEqual([
    'The bundle is over 6.00 MB',
  ]);
});

test('a bundle with no styles is refused', () => {
  expect(bundleFaults({...sound, code: '"bg-ground"'})).toEqual([
    "NativeWind's styles are not in the bundle",
  ]);
});

test('a class that only a browser honours is named', () => {
  const code = codeWith({...GROUND, 'text-end': DROPPED});

  expect(bundleFaults({...sound, code})).toEqual([
    'The class text-end does nothing on a phone',
  ]);
});
