import { setTimeZone } from '../../../test/support/timeZone';
import { formatDate, joinDetails } from './format';

test('a formatted date follows a change of the time zone', () => {
  const time = Date.parse('2027-01-10T02:00:00Z');
  setTimeZone('America/Los_Angeles');
  expect(formatDate(time, 'monthDay')).toBe('Jan 9');
  setTimeZone('Pacific/Auckland');
  expect(formatDate(time, 'monthDay')).toBe('Jan 10');
});

test('a short detail does not wrap', () => {
  expect(joinDetails('rest 30 s')).toBe('rest\u00a030\u00a0s');
});

test('a long detail can wrap', () => {
  expect(joinDetails('Fieldwork Provisions')).toBe('Fieldwork Provisions');
});
