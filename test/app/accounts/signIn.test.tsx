import { getPort, PROJECT_ID } from '../../../dev/emulatorSettings';
import {
  expectText,
  fillField,
  findControl,
  launchApp,
  launchAsNewUser,
  pressControl,
} from '../../support/app';
import { createUser, PASSWORD } from '../../support/server';

async function submitSignIn(email, password) {
  await launchApp();
  await pressControl('Sign in', 'radio');
  await fillField('Email', email);
  await fillField('Password', password);
  await pressControl('Sign in');
}

test('a returning user lands on Today, whatever the case of the email', async () => {
  const user = await createUser();
  await submitSignIn(` ${user.email.toUpperCase()}`, PASSWORD);
  expect(await findControl('Today', 'tab')).toBeSelected();
});

test('a wrong password is reported at the field', async () => {
  await submitSignIn((await createUser()).email, 'wrong-password');
  await expectText('That email and password don’t match an account.');
});

test('Forgot password sends a reset link', async () => {
  const { email } = await createUser();
  await launchApp();
  await pressControl('Sign in', 'radio');
  await pressControl('Forgot password?');
  await fillField('Email', email);
  await pressControl('Send reset link');
  await expectText('Check your email');
  const response = await fetch(
    `http://127.0.0.1:${getPort('auth')}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  expect((await response.json()).oobCodes).toContainEqual(
    expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
  );
});

test('the session survives a restart in airplane mode', async () => {
  const { device } = await launchAsNewUser();
  device.network.setOnline(false);
  await launchApp(device);
  expect(await findControl('Today', 'tab')).toBeSelected();
});

test('a failed storage read at the start offers Retry instead of an empty account', async () => {
  const { device } = await launchAsNewUser();
  jest.spyOn(device.storage, 'getAllKeys').mockRejectedValueOnce(new Error('read failed'));
  await launchApp(device);
  await pressControl('Retry');
  expect(await findControl('Today', 'tab')).toBeSelected();
});
