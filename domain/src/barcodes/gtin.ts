import { z } from 'zod';

export const GTIN_LENGTH = 14;

/** GS1 prefixes 02, 04 and 20 to 29: each store assigns them, often with a price or weight inside. */
const IN_STORE_PREFIX = /^0(02|04|2)/;

export function hasValidCheckDigit(gtin: string): boolean {
  const weightedSum = [...gtin.padStart(GTIN_LENGTH, '0')].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1),
    0,
  );
  return weightedSum % 10 === 0;
}

export function isInStoreCode(key: string): boolean {
  return IN_STORE_PREFIX.test(key);
}

/** The GTIN-14 that identifies a shared product. */
export const barcodeKeySchema = z
  .string()
  .regex(/^(?!0+$)\d{14}$/, { error: 'barcodeFormat', abort: true })
  .refine(hasValidCheckDigit, 'barcodeCheckDigit')
  .refine((key) => !isInStoreCode(key), 'barcodeInStore');

/** Returns `key` as packages print it: the shortest of 8, 12, 13 and 14 digits. */
export function formatBarcode(key: string): string {
  return key.replace(/^(0{6}|0{1,2})/, '');
}
