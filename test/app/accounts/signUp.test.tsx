import {
  expectText,
  fillField,
  findControl,
  launchApp,
  pressControl,
  submitSignUp,
} from '../../support/app';
import { buildTestUser } from '../../support/buildTestUser';
import { createDevice } from '../../support/device';
import { createAuthUser, createUser, readDocument } from '../../support/server';

const FIRST_QUESTION = 'What year were you born?';

async function launchOnboarding() {
  const user = await createUser({ isOnboarded: false });
  await launchApp(createDevice(), user);
  return user;
}

test('a new user signs up, skips Onboarding and lands on Today', async () => {
  await launchApp();
  await submitSignUp(buildTestUser());
  await pressControl('Skip all');
  expect(await findControl('Today', 'tab')).toBeSelected();
});

test('each invalid field shows its own error', async () => {
  await launchApp();
  await submitSignUp({ username: 'jo runs', email: 'jo@', password: 'short' });
  await expectText('Use only letters, digits and underscores.');
  await expectText('Enter a valid email address.');
  await expectText('Use at least 8 characters.');
});

test('a username that differs only in case is taken', async () => {
  const { username } = await createUser();
  await launchApp();
  await submitSignUp({ ...buildTestUser(), username: username.toUpperCase() });
  await expectText('That username is taken.');
});

test('an email that has an account is refused', async () => {
  const { email } = await createUser();
  await launchApp();
  await submitSignUp({ ...buildTestUser(), email, password: 'another-password' });
  await expectText('That email already has an account. Sign in instead.');
});

test('a sign-up that fails offline succeeds on Retry', async () => {
  const device = await launchApp();
  device.network.setOnline(false);
  await submitSignUp(buildTestUser());
  await expectText('Needs connection');
  device.network.setOnline(true);
  await pressControl('Retry');
  await expectText(FIRST_QUESTION);
});

test('an interrupted sign-up is finished by submitting the form again', async () => {
  const user = buildTestUser();
  await createAuthUser(user);
  await launchApp();
  await submitSignUp(user);
  await expectText(FIRST_QUESTION);
});

test('an interrupted sign-up asks for the username on the next start', async () => {
  const user = buildTestUser({ isOnboarded: false });
  await createAuthUser(user);
  await launchApp(createDevice(), user);
  await fillField('Username', user.username);
  await pressControl('Finish sign-up');
  await expectText(FIRST_QUESTION);
});

test('Onboarding saves the answered questions and leaves the skipped ones empty', async () => {
  const user = await launchOnboarding();
  await fillField('Birth year', '1990');
  await pressControl('Next');
  await pressControl('Skip');
  await pressControl('No peanuts', 'checkbox');
  await pressControl('Next');
  await pressControl('Skip');
  await pressControl('Knees', 'checkbox');
  await pressControl('Finish');
  await findControl('Today', 'tab');
  expect(await readDocument(`users/${user.id}`)).toMatchObject({
    birthYear: 1990,
    goals: [],
    restrictions: ['peanut'],
    equipment: [],
    injuries: ['knees'],
  });
});

test('Onboarding refuses a birth year under the minimum age', async () => {
  await launchOnboarding();
  await fillField('Birth year', String(new Date().getFullYear() - 10));
  await pressControl('Next');
  await expectText('You need to be 13 or older to use Fuelmark.');
});
