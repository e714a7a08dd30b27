import { z } from 'zod';
import { createDecimalTextSchema } from '../numbers';

/** Each of these has MINOR_UNITS_PER_UNIT minor units. */
export const CURRENCIES = ['USD', 'CAD', 'EUR', 'GBP'] as const;
export type Currency = (typeof CURRENCIES)[number];

const MINOR_UNITS_PER_UNIT = 100;
const MAX_AMOUNT = 100_000 * MINOR_UNITS_PER_UNIT;

export const currencySchema = z.enum(CURRENCIES);

/** Minor units, such as cents. */
export const amountSchema = z.int().min(0).max(MAX_AMOUNT);

export function toMajorUnits(amount: number): number {
  return amount / MINOR_UNITS_PER_UNIT;
}

/** Parses a typed price, such as `19.99` or `19,99`, into minor units. */
export const priceTextSchema = createDecimalTextSchema(
  z
    .number()
    .positive()
    .max(toMajorUnits(MAX_AMOUNT))
    .refine((price) => price === Number(price.toFixed(2)), 'priceDecimals'),
).transform((price) => Math.round(price * MINOR_UNITS_PER_UNIT));

export function toPriceText(amount: number): string {
  return toMajorUnits(amount).toFixed(2);
}
