/** Tells taps, holds and swipes apart. xterm.js has no touch handling of its own. */
import type { Point } from './TerminalLayout';

const HOLD_DELAY_MS = 400;
const TAP_DISTANCE_PX = 10;
/** A finger that rests this long before it lifts does not fling. */
const FLING_TIMEOUT_MS = 80;
const FLING_DECAY_PER_MS = 0.997;
const MIN_FLING_PX_PER_MS = 0.05;

export type GestureHandlers = {
  onTap(point: Point): void;
  onHoldStart(point: Point): void;
  /** Called on every animation frame of a hold, also while the finger rests. */
  onHoldFrame(point: Point): void;
  onHoldEnd(): void;
  /** A positive `distance` moves toward later output. */
  onScroll(distance: number, point: Point): void;
};

type Gesture = { kind: 'tap' | 'hold' | 'swipe'; point: Point; time: number; velocity: number };

export function addGestureListeners(element: HTMLElement, handlers: GestureHandlers): void {
  let gesture: Gesture | undefined;
  let holdTimer = 0;
  let animationFrame = 0;

  function stopTimers() {
    clearTimeout(holdTimer);
    cancelAnimationFrame(animationFrame);
  }

  function startHold(hold: Gesture) {
    hold.kind = 'hold';
    handlers.onHoldStart(hold.point);
    animationFrame = requestAnimationFrame(function continueHold() {
      handlers.onHoldFrame(hold.point);
      animationFrame = requestAnimationFrame(continueHold);
    });
  }

  function continueFling(point: Point, velocity: number, previousTime: number) {
    if (Math.abs(velocity) > MIN_FLING_PX_PER_MS) {
      animationFrame = requestAnimationFrame(() => {
        const time = performance.now();
        handlers.onScroll(velocity * (time - previousTime), point);
        continueFling(point, velocity * FLING_DECAY_PER_MS ** (time - previousTime), time);
      });
    }
  }

  function handleDown({ isPrimary, x, y, timeStamp }: PointerEvent) {
    if (isPrimary) {
      stopTimers();
      gesture = { kind: 'tap', point: { x, y }, time: timeStamp, velocity: 0 };
      holdTimer = window.setTimeout(startHold, HOLD_DELAY_MS, gesture);
    }
  }

  function handleMove({ isPrimary, x, y, timeStamp }: PointerEvent) {
    if (!isPrimary || gesture === undefined) {
      return;
    }
    const distance = gesture.point.y - y;
    if (gesture.kind === 'tap') {
      if (Math.hypot(gesture.point.x - x, distance) < TAP_DISTANCE_PX) {
        return;
      }
      stopTimers();
      gesture.kind = 'swipe';
    }
    if (gesture.kind === 'swipe') {
      handlers.onScroll(distance, { x, y });
      gesture.velocity = (gesture.velocity + distance / Math.max(timeStamp - gesture.time, 1)) / 2;
    }
    gesture.point = { x, y };
    gesture.time = timeStamp;
  }

  function handleEnd({ isPrimary, type, timeStamp }: PointerEvent) {
    if (!isPrimary || gesture === undefined) {
      return;
    }
    const { kind, point, velocity, time } = gesture;
    gesture = undefined;
    stopTimers();
    if (kind === 'hold') {
      handlers.onHoldFrame(point);
      handlers.onHoldEnd();
    } else if (kind === 'tap' && type === 'pointerup') {
      handlers.onTap(point);
    } else if (timeStamp - time < FLING_TIMEOUT_MS) {
      continueFling(point, velocity, performance.now());
    }
  }

  element.addEventListener('pointerdown', handleDown);
  element.addEventListener('pointermove', handleMove);
  element.addEventListener('pointerup', handleEnd);
  element.addEventListener('pointercancel', handleEnd);
  element.addEventListener('wheel', event => handlers.onScroll(event.deltaY, event));
  // By default these move the focus into the page, which would close an open keyboard.
  for (const type of ['touchstart', 'mousedown', 'contextmenu']) {
    element.addEventListener(type, event => event.preventDefault(), { passive: false });
  }
}
