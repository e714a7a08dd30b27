import { createExerciseSearch } from '.';

const SLED_PUSH = {
  id: 'sled',
  editedAt: 1,
  name: 'Sled push',
  tracking: 'loadAndTime',
  primaryMuscles: ['quads'],
  equipment: [],
};

function searchIds(filter, recentIds = []) {
  const searchExercises = createExerciseSearch([SLED_PUSH], recentIds);
  return searchExercises({ query: '', group: 'all', equipment: 'any', ...filter }).map(
    ({ id }) => id,
  );
}

test.each([
  ['bench press', 'barbell-bench-press'],
  ['pushup', 'push-up'],
  ['pull ups', 'pull-up'],
  ['goblit squat', 'goblet-squat'],
  ['sled', 'sled'],
])('"%s" finds %s first', (query, expected) => {
  expect(searchIds({ query })[0]).toBe(expected);
});

test('recent exercises come first, in their order', () => {
  expect(searchIds({}, ['run', 'plank']).slice(0, 2)).toEqual(['run', 'plank']);
});

test('the group and equipment filters combine', () => {
  const ids = searchIds({ group: 'legs', equipment: 'none' });
  expect(ids).toEqual(expect.arrayContaining(['bodyweight-squat', 'sled']));
  expect(ids).not.toContain('goblet-squat');
  expect(ids).not.toContain('push-up');
});
