import { sumBy } from '@fuelmark/domain/numbers';

export interface Point {
  x: number;
  y: number;
}

export interface Bounds {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Rotates about the origin by `angle` radians. */
export function rotatePoint({ x, y }: Point, angle: number): Point {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

export function getCentroid(points: readonly Point[]): Point {
  return {
    x: sumBy(points, ({ x }) => x) / points.length,
    y: sumBy(points, ({ y }) => y) / points.length,
  };
}

export function getBounds(points: readonly Point[], padding = 0): Bounds {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x - padding);
    top = Math.min(top, y - padding);
    right = Math.max(right, x + padding);
    bottom = Math.max(bottom, y + padding);
  }
  return { left, top, width: right - left, height: bottom - top };
}

/** `first` and `second` must overlap. */
export function intersectBounds(first: Bounds, second: Bounds): Bounds {
  const left = Math.max(first.left, second.left);
  const top = Math.max(first.top, second.top);
  const right = Math.min(first.left + first.width, second.left + second.width);
  const bottom = Math.min(first.top + first.height, second.top + second.height);
  return { left, top, width: right - left, height: bottom - top };
}

/** Returns the bounds of a rectangle after its rotation about the origin by `angle` radians. */
export function rotateBounds({ left, top, width, height }: Bounds, angle: number): Bounds {
  const corners = [left, left + width].flatMap((x) => [top, top + height].map((y) => ({ x, y })));
  return getBounds(corners.map((corner) => rotatePoint(corner, angle)));
}

/** `fraction` is in [0, 1); 0.5 gives the median. Returns 0 for no values. */
export function getQuantile(values: readonly number[], fraction: number): number {
  const sorted = values.toSorted((first, second) => first - second);
  return sorted[Math.floor(values.length * fraction)] ?? 0;
}
