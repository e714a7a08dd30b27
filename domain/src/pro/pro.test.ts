import { requireWorkout } from '../../../test/support/workoutGeneration';
import { sumBy } from '../numbers';
import { buildDefaultWorkoutRequest, extendsProPlan, listWorkoutSections } from '.';

describe('buildDefaultWorkoutRequest', () => {
  test('preselects the equipment and the injuries of the profile', () => {
    const profile = { goals: [], equipment: ['bands'], injuries: ['knees'] };
    expect(buildDefaultWorkoutRequest(profile)).toMatchObject({
      equipment: ['bands'],
      soreAreas: ['knees'],
    });
  });

  test.each([
    [[], 'stretch', 'regular'],
    [['fatLoss'], 'cardio', 'regular'],
    [['endurance', 'recovery'], 'stretch', 'gentle'],
  ])('gives goals %j a %s finish and %s intensity', (goals, finish, intensity) => {
    const profile = { goals, equipment: [], injuries: [] };
    expect(buildDefaultWorkoutRequest(profile)).toMatchObject({ finish, intensity });
  });
});

describe('extendsProPlan', () => {
  const now = 100;

  test.each([
    ['a first purchase', 200, null, true],
    ['a renewal', 300, { expiresAt: 200 }, true],
    ['a purchase that is stored already', 200, { expiresAt: 200 }, false],
    ['an expired purchase', 100, null, false],
  ])('classifies %s', (_description, expiresAt, pro, expected) => {
    const user = { entitlements: { pro, trainer: null } };
    expect(extendsProPlan({ expiresAt }, user, now)).toBe(expected);
  });
});

describe('listWorkoutSections', () => {
  test.each([10, 35, 60, 90])('adds up to the total of a %i-minute request', (minutes) => {
    const workout = requireWorkout({ minutes, finish: 'cardio' });
    expect(sumBy(listWorkoutSections(workout), (section) => section.minutes)).toBe(workout.minutes);
  });

  test('omits the finish of a workout without one', () => {
    const sections = listWorkoutSections(requireWorkout({ finish: 'none' }));
    expect(sections.map(({ section }) => section)).toEqual(['warmUp', 'main']);
  });
});
