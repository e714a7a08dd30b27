import fc from 'fast-check';
import { barcodeKeySchema, formatBarcode, parseBarcode, typedBarcodeSchema } from '.';

test.each([
  ['036000291452', 'upc_a'],
  ['036000291452', 'ean13'],
  ['0036000291452', 'ean13'],
  ['00036000291452', 'itf14'],
  ['0 36000 29145 2', undefined],
  ['0-36000-29145-2', undefined],
])('%s read as %s has the key of the same product', (text, scannerType) => {
  expect(parseBarcode(text, scannerType).keys).toEqual(['00036000291452']);
});

test.each([
  ['04252614', '042100005264'],
  ['01234531', '012300000451'],
  ['01234543', '012340000053'],
  ['01234565', '012345000065'],
])('UPC-E %s is the product of UPC-A %s', (upcE, upcA) => {
  expect(parseBarcode(upcE, 'upc_e').keys).toEqual([`00${upcA}`]);
});

test.each(['96385074', '01234565'])('scanned EAN-8 %s is not expanded', (digits) => {
  expect(parseBarcode(digits, 'ean8').keys).toEqual([`000000${digits}`]);
});

test('typed digits that are valid as UPC-E and as EAN-8 have both keys', () => {
  expect(parseBarcode('01234565').keys).toEqual(['00012345000065', '00000001234565']);
});

test('typed digits that are valid only as UPC-E have one key', () => {
  expect(parseBarcode('04252614').keys).toEqual(['00042100005264']);
});

test.each([
  ['', 'barcodeFormat'],
  ['12345', 'barcodeFormat'],
  ['000000000000', 'barcodeFormat'],
  ['https://example.com/036000291452', 'barcodeFormat'],
  ['036000291453', 'barcodeCheckDigit'],
  ['212345003992', 'barcodeInStore'],
  ['2012345003996', 'barcodeInStore'],
])('%j is refused with %s', (text, problem) => {
  expect(parseBarcode(text)).toEqual({ isValid: false, problem });
});

test('a form field reports the problem as its message', () => {
  expect(typedBarcodeSchema.safeParse('036000291453').error.issues).toMatchObject([
    { message: 'barcodeCheckDigit' },
  ]);
});

test('the server accepts every key that parsing returns', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^(\d{7}|\d{11,13})$/), (body) => {
      const keys = [...'0123456789'].flatMap((digit) => parseBarcode(body + digit).keys ?? []);
      expect(keys.filter((key) => !barcodeKeySchema.safeParse(key).success)).toEqual([]);
    }),
  );
});

test.each(['96385074', '036000291452', '4006381333931', '10036000291459'])(
  'the key of %s is displayed as printed',
  (digits) => {
    expect(formatBarcode(parseBarcode(digits).keys[0])).toBe(digits);
  },
);
