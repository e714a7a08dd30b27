import { z } from 'zod';
import { roundTo } from '../numbers';

export const LOAD_UNITS = ['kg', 'lb'] as const;
export type LoadUnit = (typeof LOAD_UNITS)[number];

export const loadValueSchema = z.number('loadRange').min(0, 'loadRange').max(5000, 'loadRange');

/** A load as entered. Conversion is for display only, so switching units never changes it. */
export const loadSchema = z.object({ value: loadValueSchema, unit: z.enum(LOAD_UNITS) });
export type Load = z.infer<typeof loadSchema>;

const KILOGRAMS_PER_UNIT: Record<LoadUnit, number> = { kg: 1, lb: 0.45359237 };

export function toKilograms(load: Load): number {
  return load.value * KILOGRAMS_PER_UNIT[load.unit];
}

/** Returns `load` unchanged when it is already in `unit`, and otherwise rounded to 0.1. */
export function convertLoad(load: Load, unit: LoadUnit): Load {
  if (load.unit === unit) return load;
  return { value: roundTo(toKilograms(load) / KILOGRAMS_PER_UNIT[unit], 1), unit };
}

/** Rounds down to a load that plates and dumbbells come in: 2.5 kg or 5 lb steps, 1 below 10. */
export function roundLoadDown({ value, unit }: Load): Load {
  const standardStep = unit === 'kg' ? 2.5 : 5;
  const step = value < 10 ? 1 : standardStep;
  return { value: Math.floor(roundTo(value / step, 6)) * step, unit };
}

export const distanceValueSchema = z
  .number('distanceRange')
  .min(0, 'distanceRange')
  .max(1_000_000, 'distanceRange');

/** A distance as entered. */
export const distanceSchema = z.object({
  value: distanceValueSchema,
  unit: z.enum(['m', 'km', 'mi']),
});
export type Distance = z.infer<typeof distanceSchema>;

const METERS_PER_UNIT: Record<Distance['unit'], number> = { m: 1, km: 1000, mi: 1609.344 };

export function toMeters(distance: Distance): number {
  return distance.value * METERS_PER_UNIT[distance.unit];
}
