import { resolveConflict } from '.';

test('the later edit wins, whichever arrives first', () => {
  const earlier = { id: 'a', editedAt: 1 };
  const later = { id: 'a', editedAt: 2 };
  expect(resolveConflict('mealEntries', earlier, later)).toBe(later);
  expect(resolveConflict('mealEntries', later, earlier)).toBe(later);
});

test('a replayed write keeps the stored version', () => {
  const stored = { id: 'a', editedAt: 2 };
  expect(resolveConflict('mealEntries', stored, { ...stored })).toBe(stored);
});

test('an older write with more steps wins, with a newer editedAt', () => {
  const resolved = resolveConflict(
    'dailySteps',
    { id: 'a', editedAt: 9, steps: 100 },
    { id: 'a', editedAt: 1, steps: 200 },
  );
  expect(resolved).toEqual({ id: 'a', editedAt: 10, steps: 200 });
});

test('a newer write with fewer steps loses', () => {
  const stored = { id: 'a', editedAt: 1, steps: 200 };
  expect(resolveConflict('dailySteps', stored, { id: 'a', editedAt: 9, steps: 100 })).toBe(stored);
});
