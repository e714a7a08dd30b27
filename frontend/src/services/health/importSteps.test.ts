import { setTimeZone } from '../../../../test/support/timeZone';
import { importSteps } from './importSteps';

afterEach(() => jest.restoreAllMocks());

test('a 23-hour day is read from local midnight to local midnight', async () => {
  setTimeZone('America/Los_Angeles');
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-03-14T18:30:00-07:00'));
  const readStepCounts = jest.fn(async () => []);
  const sync = { cache: { getStore: () => ({ getState: () => new Map() }) } };
  await importSteps({ isAvailable: async () => true, readStepCounts }, { sync, userId: 'user' });
  const [periods] = readStepCounts.mock.lastCall;
  expect(periods.at(-1)).toEqual({
    start: new Date('2027-03-14T00:00:00-08:00'),
    end: new Date('2027-03-15T00:00:00-07:00'),
  });
});
