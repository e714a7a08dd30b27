import { getAverageSteps } from '.';

test.each([
  [[4000, null, 8000], 6000],
  [[null, null], null],
])('the average of the step counts %j is %s', (stepCounts, expected) => {
  const days = stepCounts.map((steps, index) => ({ date: `2027-03-1${index}`, steps }));
  expect(getAverageSteps(days)).toBe(expected);
});
