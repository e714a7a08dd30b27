import { Linking } from 'react-native';
import { expectText, launchApp } from '../../support/app';
import { SETTINGS } from '../../support/server';

test('Health Connect’s privacy link opens the policy without a sign-in', async () => {
  Linking.getInitialURL.mockResolvedValue('fuelmark://privacy');
  await launchApp();
  await expectText(new RegExp(SETTINGS.supportEmail));
});
