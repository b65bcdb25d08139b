import {doubleTapped, dragged, heldInFrame, pinched, UNZOOMED} from './zoom';

const TALL_BILL = {
  frame: {width: 300, height: 200},
  photo: {width: 300, height: 400},
};

test('a pinch keeps the figure that is under the fingers there', () => {
  expect(pinched(UNZOOMED, 2, {x: 100, y: 50}, TALL_BILL)).toEqual({
    scale: 2,
    x: -100,
    y: -50,
  });
});

test('a bill can be dragged to its foot and no further', () => {
  expect(dragged(UNZOOMED, {x: 80, y: -900}, TALL_BILL)).toEqual({
    scale: 1,
    x: 0,
    y: -200,
  });
});

test('a second double tap zooms back out', () => {
  const at = {x: 100, y: 50};
  const close = doubleTapped(UNZOOMED, at, TALL_BILL);
  expect(doubleTapped(close, at, TALL_BILL)).toEqual(UNZOOMED);
});

test('a photo lower than its frame lies in the middle', () => {
  const stage = {...TALL_BILL, photo: {width: 300, height: 100}};
  expect(heldInFrame(UNZOOMED, stage).y).toBe(50);
});
