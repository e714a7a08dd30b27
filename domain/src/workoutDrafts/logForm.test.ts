import { buildLogFromForm, createLogIdentity } from './logForm';

const getTime = (day, hour, minute = 0) => new Date(2027, 0, day, hour, minute).getTime();
const buildValues = (date) => ({ title: 'Walk', notes: '', date, minutes: 60 });

test('a log for yesterday keeps the time of day', () => {
  const identity = createLogIdentity('log', 60, getTime(10, 19));
  expect(buildLogFromForm(identity, buildValues('2027-01-09'), [])).toMatchObject({
    date: '2027-01-09',
    startedAt: getTime(9, 18),
    endedAt: getTime(9, 19),
  });
});

test('a log entered just after midnight starts on its own date', () => {
  expect(createLogIdentity('log', 60, getTime(10, 0, 10)).startedAt).toBe(getTime(10, 0));
});

test('an edit in another time zone keeps the start time', () => {
  const stored = { id: 'log', workoutId: null, date: '2027-01-11', startedAt: getTime(10, 20) };
  expect(buildLogFromForm(stored, buildValues('2027-01-11'), []).startedAt).toBe(stored.startedAt);
});
