import { z } from 'zod';
import { createDecimalTextSchema } from '../numbers';

export const GOALS = [
  'strength',
  'muscle',
  'fatLoss',
  'endurance',
  'mobility',
  'recovery',
  'generalHealth',
] as const;
export type Goal = (typeof GOALS)[number];

export const RESTRICTIONS = [
  'vegetarian',
  'vegan',
  'pescatarian',
  'gluten',
  'dairy',
  'egg',
  'peanut',
  'treeNut',
  'soy',
  'fish',
  'shellfish',
  'sesame',
  'pork',
] as const;
export type Restriction = (typeof RESTRICTIONS)[number];

export const EQUIPMENT = [
  'dumbbells',
  'barbell',
  'kettlebell',
  'bands',
  'bench',
  'pullUpBar',
  'machines',
  'cardioMachines',
] as const;
export type Equipment = (typeof EQUIPMENT)[number];

export const BODY_AREAS = [
  'shoulders',
  'neck',
  'elbows',
  'wrists',
  'chest',
  'back',
  'abdomen',
  'hips',
  'knees',
  'ankles',
] as const;
export type BodyArea = (typeof BODY_AREAS)[number];

export const MIN_AGE = 13;
export const ADULT_AGE = 18;

/** Returns the age reached during the year of `now`, or null without a `birthYear`. */
export function getAge(birthYear: number | null, now: number): number | null {
  return birthYear === null ? null : new Date(now).getUTCFullYear() - birthYear;
}

export function isMinor(birthYear: number | null, now: number): boolean {
  return (getAge(birthYear, now) ?? ADULT_AGE) < ADULT_AGE;
}

/** The fields of the user document that its owner may write. */
export const profileSchema = z.object({
  birthYear: z
    .int('birthYearInvalid')
    .min(1900, 'birthYearInvalid')
    .refine((year) => year <= new Date().getUTCFullYear() - MIN_AGE, 'birthYearTooRecent')
    .nullable(),
  goals: z.array(z.enum(GOALS)).max(GOALS.length),
  restrictions: z.array(z.enum(RESTRICTIONS)).max(RESTRICTIONS.length),
  equipment: z.array(z.enum(EQUIPMENT)).max(EQUIPMENT.length),
  injuries: z.array(z.enum(BODY_AREAS)).max(BODY_AREAS.length),
  isOnboarded: z.boolean(),
  hasAiConsent: z.boolean(),
});
export type Profile = z.infer<typeof profileSchema>;

/** The questions of Onboarding, as typed. */
export const profileFormSchema = profileSchema
  .pick({ goals: true, restrictions: true, equipment: true, injuries: true })
  .extend({
    birthYear: createDecimalTextSchema(profileSchema.shape.birthYear, 'birthYearInvalid'),
  });
export type ProfileForm = z.input<typeof profileFormSchema>;
export type ProfileAnswers = z.output<typeof profileFormSchema>;

export function toProfileForm({
  birthYear,
  goals,
  restrictions,
  equipment,
  injuries,
}: ProfileAnswers): ProfileForm {
  return { birthYear: String(birthYear ?? ''), goals, restrictions, equipment, injuries };
}
