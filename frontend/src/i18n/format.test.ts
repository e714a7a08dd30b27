import { setTimeZone } from '../../../test/support/timeZone';
import { formatDate } from './format';

test('a formatted date follows a change of the time zone', () => {
  const time = Date.parse('2027-01-10T02:00:00Z');
  setTimeZone('America/Los_Angeles');
  expect(formatDate(time, 'monthDay')).toBe('Jan 9');
  setTimeZone('Pacific/Auckland');
  expect(formatDate(time, 'monthDay')).toBe('Jan 10');
});
