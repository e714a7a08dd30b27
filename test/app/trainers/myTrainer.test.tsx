import { addLocalDays } from '@fuelmark/domain/dates';
import {
  expectLabel,
  expectStored,
  expectText,
  findControl,
  launchApp,
  openFromProfile,
  openTab,
  pressControl,
  setControlValue,
} from '../../support/app';
import { createUser, TRAINER } from '../../support/server';
import {
  addClient,
  createTrainerWithProgram,
  expectLink,
  openDashboard,
  TODAY,
} from './trainerSupport';

const openTrain = (user) => openTab(user, 'Train');

async function openInvitation() {
  const trainer = await createUser(TRAINER);
  const client = await addClient(trainer, { state: 'invited', sharedFromDate: null });
  await openTrain(client);
  await pressControl(`${trainer.username} wants to coach you`);
  return { trainer, client };
}

test('a member accepts an invitation in Train and chooses what is shared', async () => {
  const { trainer, client } = await openInvitation();
  await setControlValue('Steps', true);
  await pressControl('Accept');
  await expectText(`${trainer.username} is now your trainer`);
  await expectLink(trainer, client, {
    state: 'active',
    sharing: { includesMeals: false, includesSteps: true },
  });
});

test('a member declines an invitation', async () => {
  const { trainer, client } = await openInvitation();
  await pressControl('Decline');
  await expectText('Invitation declined');
  await expectLink(trainer, client, { state: 'ended' });
});

test('a client stops sharing meals', async () => {
  const trainer = await createUser(TRAINER);
  const client = await addClient(trainer, {
    sharing: { includesMeals: true, includesSteps: true },
  });
  await openFromProfile(client, 'My trainer');
  await setControlValue('Meals', false);
  await expectLink(trainer, client, { sharing: { includesMeals: false, includesSteps: true } });
});

test('a client ends the link', async () => {
  const trainer = await createUser(TRAINER);
  await openFromProfile(await addClient(trainer), 'My trainer');
  await pressControl(`Stop training with ${trainer.username}`);
  await pressControl('Stop training');
  await expectText('No trainer yet');
});

test('on a day without a workout, Train names the next one', async () => {
  const { trainer, assignment } = await createTrainerWithProgram();
  await openTrain(
    await addClient(trainer, { assignment: { ...assignment, startDate: addLocalDays(TODAY, 2) } }),
  );
  await expectText('Next: Squat day');
});

describe('today’s workout', () => {
  async function finishSquatDay() {
    await pressControl('Start Squat day');
    await pressControl('Finish');
    await pressControl('Finish workout');
    await pressControl('Done');
  }

  test('is done by a free client after an offline start', async () => {
    const { trainer, assignment } = await createTrainerWithProgram();
    const device = await openTrain(await addClient(trainer, { assignment }));
    await findControl('Start Squat day');
    device.network.setOnline(false);
    await launchApp(device);
    await pressControl('Train', 'tab');
    await finishSquatDay();
    await expectText('Squat day is done');
  });

  test('shows as done on the trainer’s dashboard', async () => {
    const { trainer, assignment } = await createTrainerWithProgram();
    const client = await addClient(trainer, { assignment });
    await openTrain(client);
    await finishSquatDay();
    await expectStored(client, 'workoutLogs', [{ workoutId: 'a' }]);
    await openDashboard(trainer);
    await expectText(/Trained today/);
    await expectLabel('100% On plan');
  });
});
