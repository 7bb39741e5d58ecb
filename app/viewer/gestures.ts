import { scroller, viewer } from './pages';
import { toggleZoom, zoomDuringGesture, type Point } from './zoom';

const DOUBLE_TAP_MS = 300;
const TAP_SLOP = 30;
const WHEEL_REST_MS = 200;

function pointOf({ clientX, clientY }: Touch | MouseEvent): Point {
  return { x: clientX, y: clientY };
}

function distance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

function twoFingers({ touches }: TouchEvent): { middle: Point; spread: number } | undefined {
  const [a, b] = Array.from(touches, pointOf);
  if (!a || !b) return undefined;
  return { middle: { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 }, spread: distance(a, b) };
}

function zoomByPinch(): void {
  let pinch: { scalePerSpread: number; middle: Point } | undefined;
  function restart(event: TouchEvent): void {
    const fingers = twoFingers(event);
    pinch = fingers && {
      scalePerSpread: viewer.currentScale / fingers.spread,
      middle: fingers.middle,
    };
  }
  function move(event: TouchEvent): void {
    const fingers = twoFingers(event);
    if (!pinch || !fingers) return;
    if (event.cancelable) event.preventDefault();
    zoomDuringGesture(pinch.scalePerSpread * fingers.spread, pinch.middle, fingers.middle);
    pinch.middle = fingers.middle;
  }
  scroller.addEventListener('touchstart', restart, { passive: true });
  scroller.addEventListener('touchend', restart);
  scroller.addEventListener('touchmove', move, { passive: false });
}

function zoomByDoubleTap(): void {
  let taps: { point: Point; time: number }[] = [];
  scroller.addEventListener(
    'touchstart',
    ({ touches, timeStamp: time }) => {
      const [point, second] = Array.from(touches, pointOf);
      taps = point && !second ? [...taps.slice(-1), { point, time }] : [];
    },
    { passive: true },
  );
  scroller.addEventListener('scroll', () => (taps = []));
  scroller.addEventListener('touchend', (event) => {
    const [first, second] = taps;
    if (!first || !second || second.time - first.time > DOUBLE_TAP_MS) return;
    if (distance(first.point, second.point) > TAP_SLOP) return;
    if (event.cancelable) event.preventDefault();
    taps = [];
    toggleZoom(second.point);
  });
}

/** A trackpad's pinch arrives as this too, in steps too small for PDF.js, so they are summed. */
function zoomByWheel(): void {
  let last = { scale: 1, time: -Infinity };
  function onWheel(event: WheelEvent): void {
    if (!event.ctrlKey && !event.metaKey) return;
    event.preventDefault();
    const isRoundedOff =
      event.timeStamp - last.time < WHEEL_REST_MS &&
      Math.abs(last.scale - viewer.currentScale) < 0.01;
    const step = Math.max(-25, Math.min(event.deltaY, 25));
    const scale = (isRoundedOff ? last.scale : viewer.currentScale) * Math.exp(-step / 100);
    last = { scale, time: event.timeStamp };
    zoomDuringGesture(scale, pointOf(event), pointOf(event));
  }
  scroller.addEventListener('wheel', onWheel, { passive: false });
}

export function zoomByGestures(): void {
  zoomByPinch();
  zoomByDoubleTap();
  zoomByWheel();
}
