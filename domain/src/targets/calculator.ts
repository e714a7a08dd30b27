import { ADULT_AGE } from '../accounts';
import { clampValue } from '../numbers';
import { KCAL_PER_GRAM } from '../nutrition';
import type { BodyProfile } from './calculatorForm';
import { MAX_TARGET_KCAL, MIN_KCAL_FOR_MINORS, type Targets } from './targets';

const MIN_KCAL_FOR_ADULTS = 1200;
const GOAL_KCAL_FACTORS = { lose: 0.85, maintain: 1, gain: 1.1 };
const PROTEIN_GRAMS_PER_KILOGRAM = { lose: 1.6, maintain: 1.2, gain: 1.6 };
const MAX_PROTEIN_KCAL_SHARE = 0.35;
const FAT_KCAL_SHARE = 0.3;
const FIBER_GRAMS_PER_KCAL = 14 / 1000;

const ADULT_ACTIVITY_FACTORS = { sedentary: 1.2, light: 1.375, moderate: 1.55, high: 1.725 };
const MINOR_ACTIVITY_FACTORS = {
  female: { sedentary: 1, light: 1.16, moderate: 1.31, high: 1.56 },
  male: { sedentary: 1, light: 1.13, moderate: 1.26, high: 1.42 },
};

type EquationSex = 'female' | 'male';

/** The Mifflin-St Jeor equation, times an activity factor. */
function estimateAdultKcal(
  { age, kilograms, centimeters, activity }: BodyProfile,
  sex: EquationSex,
): number {
  const restingKcal = 10 * kilograms + 6.25 * centimeters - 5 * age + (sex === 'male' ? 5 : -161);
  return restingKcal * ADULT_ACTIVITY_FACTORS[activity];
}

/** The Institute of Medicine's Estimated Energy Requirement for ages 9 to 18, with growth. */
function estimateMinorKcal(
  { age, kilograms, centimeters, activity }: BodyProfile,
  sex: EquationSex,
): number {
  const activityFactor = MINOR_ACTIVITY_FACTORS[sex][activity];
  return sex === 'male'
    ? 88.5 - 61.9 * age + activityFactor * (26.7 * kilograms + 9.03 * centimeters) + 25
    : 135.3 - 30.8 * age + activityFactor * (10 * kilograms + 9.34 * centimeters) + 25;
}

function estimateMaintenanceKcal(profile: BodyProfile): number {
  const estimateKcal = profile.age < ADULT_AGE ? estimateMinorKcal : estimateAdultKcal;
  return profile.sex === 'unspecified'
    ? (estimateKcal(profile, 'female') + estimateKcal(profile, 'male')) / 2
    : estimateKcal(profile, profile.sex);
}

/** Either the account's birth year or the typed `age` rules a deficit out. */
export function isDeficitAllowed(age: number | null, isMinorAccount: boolean): boolean {
  return !isMinorAccount && (age ?? ADULT_AGE) >= ADULT_AGE;
}

export function calculateTargets(profile: BodyProfile, isMinorAccount: boolean): Targets {
  const canHaveDeficit = isDeficitAllowed(profile.age, isMinorAccount);
  const goal = profile.goal === 'lose' && !canHaveDeficit ? 'maintain' : profile.goal;
  const kcal = clampValue(
    Math.ceil((estimateMaintenanceKcal(profile) * GOAL_KCAL_FACTORS[goal]) / 10) * 10,
    canHaveDeficit ? MIN_KCAL_FOR_ADULTS : MIN_KCAL_FOR_MINORS,
    MAX_TARGET_KCAL,
  );
  const proteinKcal = Math.min(
    profile.kilograms * PROTEIN_GRAMS_PER_KILOGRAM[goal] * KCAL_PER_GRAM.protein,
    kcal * MAX_PROTEIN_KCAL_SHARE,
  );
  const fatKcal = kcal * FAT_KCAL_SHARE;
  return {
    kcal,
    protein: Math.round(proteinKcal / KCAL_PER_GRAM.protein),
    carbs: Math.round((kcal - proteinKcal - fatKcal) / KCAL_PER_GRAM.carbs),
    fat: Math.round(fatKcal / KCAL_PER_GRAM.fat),
    fiber: Math.round(kcal * FIBER_GRAMS_PER_KCAL),
  };
}
