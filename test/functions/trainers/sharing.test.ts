import { addLocalDays } from '@fuelmark/domain/dates';
import { buildFood, buildMealEntry, buildPortion } from '@fuelmark/domain/meals';
import { setClientSharingContract } from '@fuelmark/domain/trainers';
import { createUser, expectRefusal, TRAINER, writeDocument } from '../../support/functions';
import { logWorkout } from '../../support/userDocuments';
import {
  createInvitation,
  createLink,
  endLink,
  FULL_SHARING,
  invokeCallable,
  readActivity,
  readDashboard,
  TODAY,
  updateUser,
} from './trainerSupport';

const MACROS = { kcal: 300, protein: 10, carbs: 50, fat: 6, fiber: 8 };

/** Writes a workout, a meal with a photo and a step count on `date`. */
async function writeDay(client, date = TODAY) {
  const fields = { id: date, userId: client.id, date };
  const portion = buildPortion(buildFood({ name: 'Oats', macros: MACROS }), 'photo');
  const entry = buildMealEntry(portion, {
    ...fields,
    slot: 'breakfast',
    loggedAt: 1,
    photoKey: `users/${client.id}/media/plate`,
  });
  await writeDocument(`users/${client.id}/mealEntries/${date}`, entry);
  await writeDocument(`users/${client.id}/dailySteps/${date}`, {
    ...fields,
    editedAt: 1,
    steps: 4300,
  });
  return logWorkout(client, { date });
}

describe('before acceptance', () => {
  test('a trainer cannot read the member’s activity', async () => {
    await expectRefusal(readActivity(await createInvitation()), 'clientLinkInactive');
  });

  test('the dashboard shows only the invitation', async () => {
    const { trainer, client } = await createInvitation();
    await writeDay(client);
    expect(await readDashboard(trainer)).toEqual({
      clients: [],
      programs: [],
      invitees: [{ id: client.id, username: client.username, invitedAt: expect.any(Number) }],
    });
  });

  test('a subscription grants no access', async () => {
    const { trainer, client } = await createInvitation();
    await writeDocument(`clientSubscriptions/${trainer.id}:${client.id}`, {
      trainerId: trainer.id,
      clientId: client.id,
      expiresAt: Number.MAX_SAFE_INTEGER,
    });
    await expectRefusal(readActivity({ trainer, client }), 'clientLinkInactive');
  });
});

describe('during the link', () => {
  test('only workouts are shared by default', async () => {
    const parties = await createLink();
    const log = await writeDay(parties.client);
    expect(await readActivity(parties)).toEqual({ logs: [log], mealDays: null, stepDays: null });
  });

  test('sharing meals adds foods and totals, without photos or steps', async () => {
    const parties = await createLink({ sharing: { includesMeals: true, includesSteps: false } });
    const log = await writeDay(parties.client);
    expect(await readActivity(parties)).toEqual({
      logs: [log],
      mealDays: [
        { date: TODAY, macros: MACROS, foods: [{ id: TODAY, slot: 'breakfast', name: 'Oats' }] },
      ],
      stepDays: null,
    });
  });

  test('turning meals off hides them at once and leaves steps', async () => {
    const { trainer, client } = await createLink({ sharing: FULL_SHARING });
    await writeDay(client);
    await invokeCallable(setClientSharingContract, client, {
      trainerId: trainer.id,
      sharing: { includesMeals: false, includesSteps: true },
    });
    expect(await readActivity({ trainer, client })).toMatchObject({
      mealDays: null,
      stepDays: expect.arrayContaining([{ date: TODAY, steps: 4300 }]),
    });
  });

  test('nothing from before the acceptance date is shared', async () => {
    const parties = await createLink({ sharing: FULL_SHARING });
    await writeDay(parties.client, addLocalDays(TODAY, -1));
    expect(await readActivity(parties)).toMatchObject({
      logs: [],
      mealDays: [],
      stepDays: Array(7).fill({ steps: null }),
    });
  });

  test('the last workout on the dashboard is never from before the acceptance date', async () => {
    const { trainer, client } = await createLink();
    await writeDay(client, addLocalDays(TODAY, -1));
    expect((await readDashboard(trainer)).clients).toMatchObject([{ lastWorkoutDate: null }]);
  });

  test('a deleted log is not shared', async () => {
    const parties = await createLink();
    const { id } = await logWorkout(parties.client);
    await writeDocument(`users/${parties.client.id}/workoutLogs/${id}`, {
      id,
      editedAt: 2,
      isDeleted: true,
    });
    expect((await readActivity(parties)).logs).toEqual([]);
  });

  test('another trainer reads nothing', async () => {
    const { client } = await createLink();
    await expectRefusal(
      readActivity({ trainer: await createUser(TRAINER), client }),
      'clientLinkInactive',
    );
  });
});

test.each(['trainer', 'client'])(
  'a trainer reads nothing after the %s ends the link',
  async (party) => {
    const parties = await createLink({ sharing: FULL_SHARING });
    await endLink(parties[party], parties);
    await expectRefusal(readActivity(parties), 'clientLinkInactive');
    expect(await readDashboard(parties.trainer)).toMatchObject({ clients: [], invitees: [] });
  },
);

test.each([
  [
    'the plan expires',
    { entitlements: { pro: null, trainer: { expiresAt: 1 } } },
    'trainerAccessRequired',
  ],
  ['approval is revoked', { role: 'member' }, 'trainerAccessRequired'],
  ['a suspension', { isSuspended: true }, 'accountSuspended'],
])('a trainer reads nothing after %s', async (_, changes, reason) => {
  const parties = await createLink({ sharing: FULL_SHARING });
  await updateUser(parties.trainer, changes);
  await expectRefusal(readActivity(parties), reason);
  await expectRefusal(readDashboard(parties.trainer), reason);
});
