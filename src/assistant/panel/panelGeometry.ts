/** The sheet's and the window's limits. The gestures call these on the UI thread. */

export const MIN_SHEET_RATIO = 0.3;
export const MAX_SHEET_RATIO = 0.95;
export const MIN_WINDOW_WIDTH = 320;
export const MIN_WINDOW_HEIGHT = 360;

export type Frame = { x: number; y: number; width: number; height: number };
export type Corner = { isLeft: boolean; isTop: boolean };

export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.max(min, Math.min(value, max));
}

/** Moves `frame` into `bounds`, and shrinks it only if it is larger than they are. */
export function fitFrame(frame: Frame, bounds: Frame): Frame {
  'worklet';
  const width = Math.min(frame.width, bounds.width);
  const height = Math.min(frame.height, bounds.height);
  return {
    x: clampValue(frame.x, bounds.x, bounds.x + bounds.width - width),
    y: clampValue(frame.y, bounds.y, bounds.y + bounds.height - height),
    width,
    height,
  };
}

/** Drags `corner` by the translation while the opposite corner stays fixed. */
export function resizeFrame(
  frame: Frame,
  bounds: Frame,
  { isLeft, isTop }: Corner,
  translation: { x: number; y: number },
): Frame {
  'worklet';
  const right = frame.x + frame.width;
  const bottom = frame.y + frame.height;
  const width = isLeft
    ? clampValue(frame.width - translation.x, MIN_WINDOW_WIDTH, right - bounds.x)
    : clampValue(frame.width + translation.x, MIN_WINDOW_WIDTH, bounds.x + bounds.width - frame.x);
  const height = isTop
    ? clampValue(frame.height - translation.y, MIN_WINDOW_HEIGHT, bottom - bounds.y)
    : clampValue(
        frame.height + translation.y,
        MIN_WINDOW_HEIGHT,
        bounds.y + bounds.height - frame.y,
      );
  return {
    x: isLeft ? right - width : frame.x,
    y: isTop ? bottom - height : frame.y,
    width,
    height,
  };
}
