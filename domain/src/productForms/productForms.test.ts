import { isErrorReportEmpty } from '.';
import { NO_PRODUCT_CHANGES } from '../products';

const BARE_REPORT = { reason: 'wrongName', details: '', changes: null } as const;

test.each([
  ['only a reason', {}, false, true],
  ['only the reason inappropriate', { reason: 'inappropriate' }, false, false],
  ['details', { details: 'It is a granola bar.' }, false, false],
  ['a change', { changes: { ...NO_PRODUCT_CHANGES, name: 'Granola bar' } }, false, false],
  ['a photo', {}, true, false],
] as const)('isErrorReportEmpty for a report with %s', (_name, overrides, hasPhoto, expected) => {
  expect(isErrorReportEmpty({ ...BARE_REPORT, ...overrides }, hasPhoto)).toBe(expected);
});
