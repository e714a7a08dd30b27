import { Linking } from 'react-native';
import { expectNoText, expectText, fillField, launchApp, pressControl } from '../../support/app';
import { createUser, PASSWORD, SETTINGS } from '../../support/server';

const POLICY_TEXT = new RegExp(SETTINGS.supportEmail);

beforeEach(async () => {
  Linking.getInitialURL.mockResolvedValue('fuelmark://privacy');
  await launchApp();
});

test('Health Connect’s privacy link opens the policy without a sign-in', async () => {
  await expectText(POLICY_TEXT);
});

test('the policy stays closed after a later sign-in', async () => {
  const { email } = await createUser();
  await pressControl('Back');
  await pressControl('Sign in', 'radio');
  await fillField('Email', email);
  await fillField('Password', PASSWORD);
  await pressControl('Sign in');
  await expectText('Nothing logged yet');
  await expectNoText(POLICY_TEXT);
});
