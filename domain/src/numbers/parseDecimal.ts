import { z } from 'zod';

const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_THOUSANDS = /^[1-9]\d{0,2}([, ]\d{3})+(\.\d*)?$/;
const FRACTION = /^(?:(\d+) +)?(\d+) *[/⁄] *([1-9]\d*)$/;

/**
 * Parses a non-negative number as people type it: `1.5`, `1,5`, `2,000`, `1/2`, `1½`.
 * Returns null for anything else.
 */
export function parseDecimal(text: string): number | null {
  // NFKC expands `½` to `1⁄2`; the space keeps it apart from a whole part.
  const normalized = text
    .replace(/[¼-¾⅐-⅞]/, ' $&')
    .normalize('NFKC')
    .trim();
  if (GROUPED_THOUSANDS.test(normalized)) return Number(normalized.replace(/[, ]/g, ''));
  if (DECIMAL.test(normalized)) return Number(normalized.replace(',', '.'));
  const fraction = FRACTION.exec(normalized);
  if (!fraction) return null;
  const [, wholePart = 0, numerator, denominator] = fraction;
  return Number(wholePart) + Number(numerator) / Number(denominator);
}

/**
 * Adapts `numberSchema` to a text field, so that a form and the server share one range.
 * Empty text becomes null, which only a nullable `numberSchema` accepts.
 */
export function createDecimalTextSchema<Value extends number | null>(
  numberSchema: z.ZodType<Value>,
  notNumberMessage = 'numberInvalid',
): z.ZodType<Value, string> {
  return z
    .string()
    .refine((text) => text.trim() === '' || parseDecimal(text) !== null, notNumberMessage)
    .transform((text): unknown => parseDecimal(text))
    .pipe(numberSchema);
}
