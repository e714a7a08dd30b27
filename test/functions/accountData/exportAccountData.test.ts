import { exportAccountDataContract } from '@fuelmark/domain/accountData';
import { listLocalDates } from '@fuelmark/domain/dates';
import { buildFood, buildMealEntry, buildPortion } from '@fuelmark/domain/meals';
import { UNKNOWN_MACROS } from '@fuelmark/domain/nutrition';
import Papa from 'papaparse';
import { createUser, expectRefusal } from '../../support/functions';
import { seedCollection } from '../../support/seedCollection';
import { buildSquatLog, buildTestLog } from '../../support/workouts';
import { exportFile, invokeCallable, seedActiveAccount, walkDatabase } from './sampleDatabase';

async function createUserWithMeals(dates, name = 'Oats') {
  const user = await createUser();
  const portion = buildPortion(
    buildFood({ name, macros: { ...UNKNOWN_MACROS, kcal: 150 } }),
    'search',
  );
  const entries = dates.map((date, index) =>
    buildMealEntry(portion, {
      id: `entry-${index}`,
      userId: user.id,
      date,
      slot: 'lunch',
      loggedAt: 1,
      photoKey: null,
    }),
  );
  await seedCollection(`users/${user.id}/mealEntries`, entries);
  return user;
}

async function exportRows(user, kind) {
  return Papa.parse(await exportFile(user, kind), { header: true, skipEmptyLines: true }).data;
}

test('the JSON export holds every document under the user', async () => {
  const user = await seedActiveAccount('member');
  const exported = JSON.parse(await exportFile(user, 'everything'));
  const missingPaths = (await walkDatabase())
    .map(({ path }) => path.split('/'))
    .filter(([root, ownerId]) => root === 'users' && ownerId === user.id)
    .filter(
      ([, ownerId, section = 'profile', ...ids]) =>
        !exported[section]?.some(({ id }) => id === (ids.at(-1) ?? ownerId)),
    );
  expect(missingPaths).toEqual([]);
});

test("the JSON export holds the user's shared documents", async () => {
  const exported = JSON.parse(await exportFile(await seedActiveAccount('empty'), 'everything'));
  expect(exported).toMatchObject({
    posts: [{ text: 'Done' }],
    comments: [{ text: 'Nice' }],
    supportTickets: [{ message: 'Help' }],
  });
});

test('the meal CSV has three years of entries, in date order', async () => {
  const dates = listLocalDates('2024-01-01', 3 * 365).flatMap((date) => [date, date, date]);
  const rows = await exportRows(await createUserWithMeals(dates), 'meals');
  expect(rows.map(({ date }) => date)).toEqual(dates);
});

test.each(['=1+1', '@cell', '=1+1\nsecond line'])(
  'a food named %j stays text in the CSV',
  async (name) => {
    const [row] = await exportRows(await createUserWithMeals(['2027-01-01'], name), 'meals');
    expect(row.food).toBe(`'${name}`);
  },
);

test('an unknown macro is an empty cell', async () => {
  expect(await exportRows(await createUserWithMeals(['2027-01-01']), 'meals')).toMatchObject([
    { kcal: '150', fiber_g: '' },
  ]);
});

test('the workout CSV has a row for each set and for a duration-only log', async () => {
  const user = await createUser();
  await seedCollection(`users/${user.id}/workoutLogs`, [
    buildSquatLog('squats', 1, 135),
    buildTestLog({ title: 'Football' }),
  ]);
  expect(await exportRows(user, 'workouts')).toMatchObject([
    { reps: '5', load: '135', load_unit: 'lb' },
    { workout: 'Football', minutes: '30', exercise: '' },
  ]);
});

test("another user's document is refused as a position", async () => {
  const other = await createUserWithMeals(['2027-01-01', '2027-01-02']);
  const position = { section: 'mealEntries', afterPath: `users/${other.id}/mealEntries/entry-0` };
  await expectRefusal(
    invokeCallable(exportAccountDataContract, await createUser(), position),
    'exportInterrupted',
  );
});

test('the blocks of the user by others cannot be paged through', async () => {
  const position = { section: 'blocksReceived', afterPath: null };
  await expectRefusal(
    invokeCallable(exportAccountDataContract, await createUser(), position),
    'exportInterrupted',
  );
});
