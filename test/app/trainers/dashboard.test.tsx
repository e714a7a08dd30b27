import { addLocalDays } from '@fuelmark/domain/dates';
import { screen } from '@testing-library/react-native';
import {
  delayCallable,
  expectNoText,
  expectText,
  fillField,
  findControl,
  pressControl,
} from '../../support/app';
import { createDevice } from '../../support/device';
import { createUser, SETTINGS, TRAINER, updateDocument } from '../../support/server';
import {
  addClient,
  createTrainerWithProgram,
  expectLink,
  openDashboard,
  TODAY,
} from './trainerSupport';

test('a member sees what the dashboard offers and the way to each requirement', async () => {
  await openDashboard(await createUser());
  await expectText('5% referral share');
  expect(await findControl('Trainer verification')).toBeOnTheScreen();
  expect(await findControl('Trainer plan')).toBeOnTheScreen();
});

test('a build without a Trainer plan address shows no link to it', async () => {
  await openDashboard(
    await createUser({ role: 'trainer' }),
    createDevice({ settings: { ...SETTINGS, trainerPlanUrl: null } }),
  );
  await expectText(/isn’t sold in the app/);
  expect(screen.queryByLabelText(/Trainer plan$/)).toBeNull();
});

test('the open dashboard locks when the plan ends', async () => {
  const trainer = await createUser(TRAINER);
  const client = await addClient(trainer);
  await openDashboard(trainer);
  await expectText(client.username);
  await updateDocument(`users/${trainer.id}`, { 'entitlements.trainer': null });
  await expectText('What you need');
  expect(screen.queryByText(client.username)).toBeNull();
});

test('a client who needs a check-in is listed first', async () => {
  const trainer = await createUser(TRAINER);
  const newClient = await addClient(trainer);
  const idleClient = await addClient(trainer, { sharedFromDate: addLocalDays(TODAY, -9) });
  await openDashboard(trainer);
  await expectText('Needs a check-in');
  const usernames = screen.getAllByText(new RegExp(`${newClient.username}|${idleClient.username}`));
  expect(usernames.map(({ props }) => props.children)).toEqual([
    idleClient.username,
    newClient.username,
  ]);
});

test('an invited member is listed until they answer', async () => {
  const { username } = await createUser();
  await openDashboard(await createUser(TRAINER));
  await pressControl('Invite a client');
  await fillField('Their username', username);
  await pressControl('Send invitation');
  expect(await findControl(`Withdraw the invitation to ${username}`)).toBeOnTheScreen();
});

test('the invitation form is locked without the plan', async () => {
  const trainer = await createUser(TRAINER);
  await openDashboard(trainer);
  await pressControl('Invite a client');
  await findControl('Send invitation');
  await updateDocument(`users/${trainer.id}`, { 'entitlements.trainer': null });
  await expectNoText('Send invitation');
});

test('a trainer assigns a program to two clients at once', async () => {
  const { trainer, assignment } = await createTrainerWithProgram();
  const clients = [await addClient(trainer), await addClient(trainer)];
  await openDashboard(trainer);
  await pressControl(`Assign a program to ${clients[0].username}`);
  await pressControl(clients[1].username, 'checkbox');
  await pressControl('Assign to 2 clients');
  await expectText('Base strength assigned');
  for (const client of clients) await expectLink(trainer, client, { assignment });
});

test('a removed client leaves the dashboard', async () => {
  const trainer = await createUser(TRAINER);
  const { username } = await addClient(trainer);
  await openDashboard(trainer);
  await pressControl(username);
  await pressControl(`Options for ${username}`);
  await pressControl('Remove client');
  await pressControl('Remove');
  await expectText('No clients yet');
});

test('a removal that finishes after the trainer has gone back leaves the dashboard open', async () => {
  const trainer = await createUser(TRAINER);
  const { username } = await addClient(trainer);
  await openDashboard(trainer);
  await pressControl(username);
  await pressControl(`Options for ${username}`);
  await pressControl('Remove client');
  const releaseRequest = delayCallable('endClientLink');
  await pressControl('Remove');
  await pressControl('Cancel');
  await pressControl('Back');
  releaseRequest();
  await expectText(`${username} is no longer your client`);
  await expectText('No clients yet');
});

test('opening a client who has just left shows none of their data', async () => {
  const trainer = await createUser(TRAINER);
  const client = await addClient(trainer);
  await openDashboard(trainer);
  await expectText(client.username);
  await updateDocument(`clientLinks/${trainer.id}:${client.id}`, { state: 'ended' });
  await pressControl(client.username);
  await expectText('No longer your client');
});
