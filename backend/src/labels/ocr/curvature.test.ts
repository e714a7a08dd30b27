import { fitWarp } from './curvature';

const COLUMNS = [-200, -150, -100, -50, 0, 50, 100, 150, 200];

/** Four lines, each `getRise(x, lineIndex)` away from straight. */
function buildLines(getRise) {
  return [0, 1, 2, 3].map((lineIndex) => ({
    left: -200,
    right: 200,
    height: 20,
    centerline: COLUMNS.map((x) => ({ x, y: 25 * lineIndex + getRise(x, lineIndex) })),
  }));
}

test('straight lines need no warp', () => {
  expect(fitWarp(buildLines(() => 0))).toBeNull();
});

test('the warp follows lines that curve around a bottle', () => {
  const warp = fitWarp(buildLines((x) => x ** 2 / 1000));
  expect(warp({ x: 200, y: 25 }).y).toBeCloseTo(25 + 40, 0);
});

test('lines that no smooth curve describes get no warp', () => {
  expect(fitWarp(buildLines((x, lineIndex) => 8 * Math.sin(x + 2 * lineIndex)))).toBeNull();
});
