/** The sums behind a zoomable photo. Each is a worklet, since gestures run on the UI thread. */

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** How much the photo is enlarged, and where its top left corner is in the frame. */
export interface Zoom extends Point {
  scale: number;
}

export interface Stage {
  frame: Size;
  /** The photo's size before any zoom. */
  photo: Size;
}

export const UNZOOMED: Zoom = {scale: 1, x: 0, y: 0};
const MOST_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** A photo that fits is centred. A larger one leaves no gap at either edge. */
function heldEdge(edge: number, photo: number, frame: number): number {
  'worklet';
  const spare = frame - photo;
  return spare >= 0 ? spare / 2 : Math.min(Math.max(edge, spare), 0);
}

export function heldInFrame({scale, x, y}: Zoom, {frame, photo}: Stage): Zoom {
  'worklet';
  return {
    scale,
    x: heldEdge(x, photo.width * scale, frame.width),
    y: heldEdge(y, photo.height * scale, frame.height),
  };
}

export function dragged(zoom: Zoom, by: Point, stage: Stage): Zoom {
  'worklet';
  const {scale, x, y} = heldInFrame(zoom, stage);
  return heldInFrame({scale, x: x + by.x, y: y + by.y}, stage);
}

/** What is under the fingers stays under them. */
export function pinched(
  zoom: Zoom,
  factor: number,
  at: Point,
  stage: Stage,
): Zoom {
  'worklet';
  const before = heldInFrame(zoom, stage);
  const scale = Math.min(Math.max(before.scale * factor, 1), MOST_SCALE);
  const growth = scale / before.scale;
  return heldInFrame(
    {
      scale,
      x: at.x - (at.x - before.x) * growth,
      y: at.y - (at.y - before.y) * growth,
    },
    stage,
  );
}

/** Goes close, or all the way back out. */
export function doubleTapped(zoom: Zoom, at: Point, stage: Stage): Zoom {
  'worklet';
  return pinched(zoom, zoom.scale > 1 ? 0 : DOUBLE_TAP_SCALE, at, stage);
}
