import {randomBytes} from 'node:crypto';

import {keepPhoto, PAPER_SIZES} from './keepPhoto';

/** A phone whose resizer gives files of these sizes, in turn. */
function phoneGiving(...sizes) {
  const kept = [];
  const discarded = [];
  const resize = async () => {
    const bytes = sizes.shift();
    return {uri: `${bytes} bytes`, bytes};
  };
  return {
    kept,
    discarded,
    randomBytes,
    camera: {resize, discard: uri => discarded.push(uri)},
    photoFiles: {keep: async uri => kept.push(uri)},
  };
}

test('a photo is shrunk only until it is under 1 MB', async () => {
  const phone = phoneGiving(1_800_000, 1_000_000, 700_000, 300_000);
  await keepPhoto(phone, 'photo', PAPER_SIZES);
  expect(phone.kept).toEqual(['700000 bytes']);
});

test('the original and the sizes that were too large are not left on the phone', async () => {
  const phone = phoneGiving(1_800_000, 700_000);
  await keepPhoto(phone, 'photo', PAPER_SIZES);
  expect(phone.discarded).toEqual(['1800000 bytes', 'photo']);
});

test('a photo that never comes under 1 MB is refused', async () => {
  const phone = phoneGiving(...PAPER_SIZES.map(() => 2_000_000));
  await expect(keepPhoto(phone, 'photo', PAPER_SIZES)).rejects.toThrow(
    'problems.photoFailed',
  );
});
