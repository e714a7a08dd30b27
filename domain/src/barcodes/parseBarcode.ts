import { z } from 'zod';
import { GTIN_LENGTH, hasValidCheckDigit, isInStoreCode } from './gtin';

/** The symbologies on retail packages, by expo-camera's names. */
export const BARCODE_TYPES = ['ean13', 'ean8', 'upc_a', 'upc_e', 'itf14'] as const;

type BarcodeProblem = 'barcodeFormat' | 'barcodeCheckDigit' | 'barcodeInStore';

/** The GTIN-14 keys to look up, most likely first. A new product takes the first. */
export type BarcodeKeys = [string, ...string[]];

export type ParsedBarcode =
  { isValid: true; keys: BarcodeKeys } | { isValid: false; problem: BarcodeProblem };

const GTIN = /^(?!0+$)(\d{8}|\d{12,14})$/;
const UPC_E = /^[01]\d{7}$/;

/** Restores the zeros that UPC-E omits. The digit before the check digit encodes their position. */
function expandUpcE(digits: string): string {
  const mode = Number(digits.charAt(6));
  const checkDigit = digits.charAt(7);
  if (mode <= 2) return `${digits.slice(0, 3)}${mode}0000${digits.slice(3, 6)}${checkDigit}`;
  if (mode <= 4) {
    return `${digits.slice(0, mode + 1)}00000${digits.slice(mode + 1, 6)}${checkDigit}`;
  }
  return `${digits.slice(0, 6)}0000${mode}${checkDigit}`;
}

function listCandidateGtins(digits: string, scannerType: string | undefined): string[] {
  if (!UPC_E.test(digits) || scannerType === 'ean8') return [digits];
  return scannerType === 'upc_e' ? [expandUpcE(digits)] : [expandUpcE(digits), digits];
}

/**
 * Parses a scanned code, or a typed one when `scannerType` is omitted. Only the type tells UPC-E
 * from EAN-8, so eight typed digits can have two keys.
 */
export function parseBarcode(text: string, scannerType?: string): ParsedBarcode {
  const digits = text.normalize('NFKC').replace(/[\s-]/g, '');
  if (!GTIN.test(digits)) return { isValid: false, problem: 'barcodeFormat' };
  const [key, ...otherKeys] = listCandidateGtins(digits, scannerType)
    .filter(hasValidCheckDigit)
    .map((gtin) => gtin.padStart(GTIN_LENGTH, '0'));
  if (!key) return { isValid: false, problem: 'barcodeCheckDigit' };
  if (isInStoreCode(key)) return { isValid: false, problem: 'barcodeInStore' };
  return { isValid: true, keys: [key, ...otherKeys] };
}

/** A typed barcode. Its error message is the BarcodeProblem. */
export const typedBarcodeSchema = z.string().transform((text, context) => {
  const barcode = parseBarcode(text);
  if (barcode.isValid) return barcode.keys;
  context.addIssue(barcode.problem);
  return z.NEVER;
});
