import fc from 'fast-check';
import { getMacronutrientKcal } from '../nutrition';
import {
  ACTIVITY_LEVELS,
  calculateTargets,
  calculatorFormSchema,
  createTargetsFormSchema,
  DEFAULT_TARGETS,
  getEffectiveTargets,
  SEXES,
  toTargetsForm,
  WEIGHT_GOALS,
} from '.';

const ADULT = {
  sex: 'male',
  age: 30,
  kilograms: 80,
  centimeters: 180,
  activity: 'sedentary',
  goal: 'maintain',
};

const createProfileArbitrary = (maxAge) =>
  fc.record({
    sex: fc.constantFrom(...SEXES),
    age: fc.integer({ min: 13, max: maxAge }),
    kilograms: fc.integer({ min: 25, max: 300 }),
    centimeters: fc.integer({ min: 90, max: 274 }),
    activity: fc.constantFrom(...ACTIVITY_LEVELS),
    goal: fc.constantFrom(...WEIGHT_GOALS),
  });

test.each([
  ['male', 'maintain', 2140],
  ['female', 'maintain', 1940],
  ['male', 'lose', 1820],
  ['male', 'gain', 2350],
])('an adult with sex=%s and goal=%s gets %d kcal', (sex, goal, expected) => {
  expect(calculateTargets({ ...ADULT, sex, goal }, false).kcal).toBe(expected);
});

test('a typed age under 18 never gives a deficit', () => {
  fc.assert(
    fc.property(createProfileArbitrary(17), (profile) => {
      expect(calculateTargets(profile, false).kcal).toBeGreaterThanOrEqual(
        calculateTargets({ ...profile, goal: 'maintain' }, false).kcal,
      );
    }),
  );
});

test('a minor who types an adult age gets no deficit', () => {
  expect(calculateTargets({ ...ADULT, goal: 'lose' }, true)).toEqual(calculateTargets(ADULT, true));
});

test('calculated targets always pass the targets form', () => {
  fc.assert(
    fc.property(createProfileArbitrary(120), fc.boolean(), (profile, isMinor) => {
      const targets = calculateTargets(profile, isMinor);
      expect(createTargetsFormSchema(isMinor).parse(toTargetsForm(targets))).toEqual(targets);
    }),
  );
});

test('calculated macronutrients add up to the calories, within rounding', () => {
  fc.assert(
    fc.property(createProfileArbitrary(120), (profile) => {
      const targets = calculateTargets(profile, false);
      expect(Math.abs(getMacronutrientKcal(targets) - targets.kcal)).toBeLessThan(9);
    }),
  );
});

test('pounds, feet and inches are converted, and the hidden height field is ignored', () => {
  const form = {
    ...ADULT,
    age: '30',
    weightUnit: 'lb',
    weight: '150',
    feet: '5',
    inches: '10',
    centimeters: 'x',
  };
  expect(calculatorFormSchema.parse(form)).toMatchObject({
    kilograms: expect.closeTo(68.04),
    centimeters: expect.closeTo(177.8),
  });
});

test('a deficit that was saved before the birth year does not apply to a minor', () => {
  const change = { targets: { ...DEFAULT_TARGETS, kcal: 1400 } };
  expect(getEffectiveTargets(change, true)).toEqual(DEFAULT_TARGETS);
});
