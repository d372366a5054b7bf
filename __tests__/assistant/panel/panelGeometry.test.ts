import { fitFrame, resizeFrame } from '../../../src/assistant/panel/panelGeometry';

const BOUNDS = { x: 10, y: 20, width: 800, height: 600 };
const FRAME = { x: 300, y: 100, width: 400, height: 500 };

test('a frame outside the bounds moves in and keeps its size', () => {
  expect(fitFrame({ ...FRAME, x: 900, y: -50 }, BOUNDS)).toEqual({ ...FRAME, x: 410, y: 20 });
});

test('a frame shrinks to the room above the keyboard', () => {
  expect(fitFrame(FRAME, { ...BOUNDS, height: 300 })).toEqual({ ...FRAME, y: 20, height: 300 });
});

test('resizing stops at 320 by 360, and the opposite corner stays fixed', () => {
  const frame = resizeFrame(FRAME, BOUNDS, { isLeft: true, isTop: true }, { x: 999, y: 999 });

  expect(frame).toEqual({ x: 380, y: 240, width: 320, height: 360 });
});

test('resizing stops at the bounds', () => {
  const frame = resizeFrame(FRAME, BOUNDS, { isLeft: false, isTop: false }, { x: 999, y: 999 });

  expect(frame).toEqual({ ...FRAME, width: 510, height: 520 });
});
