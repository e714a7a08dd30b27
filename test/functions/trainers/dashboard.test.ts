import { addLocalDays, DAY_MS } from '@fuelmark/domain/dates';
import { getFirestore, Query } from 'firebase-admin/firestore';
import { buildTestUser } from '../../support/buildTestUser';
import { createUser, TRAINER, writeDocument } from '../../support/functions';
import { buildActiveLink, buildWeek } from '../../support/trainers';
import { logWorkout } from '../../support/userDocuments';
import { buildTestLog } from '../../support/workouts';
import { assignProgram, createLink, readDashboard, saveProgram, TODAY } from './trainerSupport';

test('a logged program workout shows as done', async () => {
  const { trainer, client } = await createLink();
  await assignProgram(trainer, await saveProgram(trainer, { weeks: [buildWeek('a------')] }), [
    client,
  ]);
  await logWorkout(client, { workoutId: 'a' });
  expect((await readDashboard(trainer)).clients).toMatchObject([
    { lastWorkoutDate: TODAY, weekWorkouts: [{ date: TODAY, status: 'done' }] },
  ]);
});

test('the last workout is found when it was before this week', async () => {
  const { trainer, client } = await createLink();
  await logWorkout(client);
  expect((await readDashboard(trainer, addLocalDays(TODAY, 30))).clients).toMatchObject([
    { lastWorkoutDate: TODAY },
  ]);
});

test('a log with an impossible date does not break the dashboard', async () => {
  const { trainer, client } = await createLink();
  await logWorkout(client, { date: '9999-99-99' });
  expect((await readDashboard(trainer)).clients).toMatchObject([{ lastWorkoutDate: null }]);
});

test.each([
  ['running', Date.now() + DAY_MS, true],
  ['expired', 1, false],
  ['ended', null, false],
])('a client’s row reflects a subscription that is %s', async (_, expiresAt, isSubscribed) => {
  const { trainer, client } = await createLink();
  await writeDocument(`clientSubscriptions/${trainer.id}:${client.id}`, {
    trainerId: trainer.id,
    clientId: client.id,
    expiresAt,
  });
  expect((await readDashboard(trainer)).clients).toMatchObject([{ isSubscribed }]);
});

describe('the dashboard’s reads', () => {
  async function writeLogs(links, dayOffsets) {
    const batch = getFirestore().batch();
    for (const { clientId } of links) {
      for (const dayOffset of dayOffsets) {
        const log = buildTestLog({ date: addLocalDays(TODAY, dayOffset) });
        batch.set(getFirestore().doc(`users/${clientId}/workoutLogs/${log.id}`), log);
      }
    }
    await batch.commit();
  }

  async function countQueriedDocuments(trainer) {
    const querySpy = jest.spyOn(Query.prototype, 'get');
    await readDashboard(trainer);
    const snapshots = await Promise.all(querySpy.mock.results.map(({ value }) => value));
    querySpy.mockRestore();
    return snapshots.flatMap(({ docs }) => docs).length;
  }

  test('do not depend on the length of the histories of 100 clients', async () => {
    const trainer = await createUser(TRAINER);
    const links = Array.from({ length: 100 }, () =>
      buildActiveLink(trainer, buildTestUser(), { sharedFromDate: '2020-01-01' }),
    );
    await Promise.all(links.map((link) => writeDocument(`clientLinks/${link.id}`, link)));
    await writeLogs(links.slice(0, 50), [0]);
    await writeLogs(links.slice(50), [-7]);
    const shortHistoryCount = await countQueriedDocuments(trainer);

    await writeLogs(links, [-8, -9, -10, -11, -12]);

    // One link and one log for each client.
    expect([shortHistoryCount, await countQueriedDocuments(trainer)]).toEqual([200, 200]);
  });

  test('include only the latest log of a client without a program', async () => {
    const { trainer, client } = await createLink();
    await writeLogs([{ clientId: client.id }], [0, 0, 0]);
    // The link and one log.
    expect(await countQueriedDocuments(trainer)).toBe(2);
  });
});
