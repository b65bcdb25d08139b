import {OWNER_PERMS, SELL_ONLY, togglePerm} from './members';

test('letting a clerk collect also opens the parties', () => {
  expect(togglePerm(SELL_ONLY, 'collect', true)).toEqual({
    ...SELL_ONLY,
    collect: true,
    parties: true,
  });
});

test('closing the parties also stops a clerk collecting', () => {
  expect(togglePerm(OWNER_PERMS, 'parties', false)).toEqual({
    ...OWNER_PERMS,
    collect: false,
    parties: false,
  });
});

test('a clerk who stops collecting keeps the parties', () => {
  expect(togglePerm(OWNER_PERMS, 'collect', false)).toEqual({
    ...OWNER_PERMS,
    collect: false,
  });
});
