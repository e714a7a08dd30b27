import { z } from 'zod';
import { MIN_AGE } from '../accounts';
import { createDecimalTextSchema } from '../numbers';
import { toKilograms } from '../workouts';

export const SEXES = ['female', 'male', 'unspecified'] as const;
export const ACTIVITY_LEVELS = ['sedentary', 'light', 'moderate', 'high'] as const;
export const WEIGHT_GOALS = ['lose', 'maintain', 'gain'] as const;

const INCHES_PER_FOOT = 12;
const CENTIMETERS_PER_INCH = 2.54;

const commonFieldsSchema = z.object({
  sex: z.enum(SEXES),
  age: createDecimalTextSchema(z.int().min(MIN_AGE).max(120)),
  activity: z.enum(ACTIVITY_LEVELS),
  goal: z.enum(WEIGHT_GOALS),
});

/** The calculator's input. It is not stored. */
export interface BodyProfile extends z.output<typeof commonFieldsSchema> {
  kilograms: number;
  centimeters: number;
}

const metricFormSchema = commonFieldsSchema.extend({
  weightUnit: z.literal('kg'),
  weight: createDecimalTextSchema(z.number().min(25).max(300)),
  centimeters: createDecimalTextSchema(z.number().min(90).max(250)),
  feet: z.string(),
  inches: z.string(),
});

const imperialFormSchema = commonFieldsSchema.extend({
  weightUnit: z.literal('lb'),
  weight: createDecimalTextSchema(z.number().min(55).max(660)),
  centimeters: z.string(),
  feet: createDecimalTextSchema(z.int().min(3).max(8)),
  inches: createDecimalTextSchema(z.number().max(11.9).nullable()),
});

/** Only the height fields that belong to `weightUnit` are checked. */
export const calculatorFormSchema = z
  .discriminatedUnion('weightUnit', [metricFormSchema, imperialFormSchema])
  .transform((form): BodyProfile => ({
    sex: form.sex,
    age: form.age,
    activity: form.activity,
    goal: form.goal,
    kilograms: toKilograms({ value: form.weight, unit: form.weightUnit }),
    centimeters:
      form.weightUnit === 'kg'
        ? form.centimeters
        : (form.feet * INCHES_PER_FOOT + (form.inches ?? 0)) * CENTIMETERS_PER_INCH,
  }));
export type CalculatorForm = z.input<typeof calculatorFormSchema>;
