import { calculatePlates, PLATE_WEIGHTS } from './plates';

test.each([
  [225, 45, PLATE_WEIGHTS.lb, [45, 45]],
  [102.5, 20, PLATE_WEIGHTS.kg, [25, 15, 1.25]],
  [80, 20, [15, 25], [15, 15]],
  [20, 20, PLATE_WEIGHTS.kg, []],
])('%d on a bar of %d from %j is %j a side', (target, barWeight, plateWeights, expected) => {
  expect(calculatePlates(target, { barWeight, plateWeights })).toEqual({
    platesPerSide: expected,
    totalWeight: target,
  });
});

test.each([
  [61, 60],
  [10, 20],
])('a target of %d that the plates cannot make gives %d', (target, expected) => {
  const setup = { barWeight: 20, plateWeights: PLATE_WEIGHTS.kg };
  expect(calculatePlates(target, setup).totalWeight).toBe(expected);
});
