import { getAuth } from 'firebase-admin/auth';
import { getTestEmail, TEST_LOGINS, TEST_PASSWORD } from '../../testLogins';
import type { Scenarios } from '../AppDriver';

export const scenarios: Scenarios = {
  async signUp(app) {
    await app.waitForText('Fuelmark');
    await app.saveScreenshot('sign-up');
    await app.fillField('Username', TEST_LOGINS.member.username);
    await app.fillField('Email', 'jo@example.com');
    await app.fillField('Password', TEST_PASSWORD);
    await app.pressControl('Create account');
    await app.waitForText('That username is taken.');
    await app.saveScreenshot('sign-up-error');
    await app.fillField('Username', 'jo_walks');
    await app.pressControl('Create account');
    await app.fillField('Birth year', '1990');
    await app.saveScreenshot('onboarding-birth-year');
    await app.pressControl('Next');
    await app.pressControl('Get stronger', 'checkbox');
    await app.saveScreenshot('onboarding-goals');
    await app.pressControl('Next');
    await app.pressControl('No peanuts', 'checkbox');
    await app.saveScreenshot('onboarding-restrictions');
    await app.pressControl('Skip all');
    await app.findControl('Today', 'tab').waitFor();
  },

  async signIn(app) {
    await app.pressControl('Privacy Policy', 'link');
    await app.saveScreenshot('privacy');
    await app.pressControl('Back');
    await app.pressControl('Sign in', 'radio');
    await app.fillField('Email', getTestEmail('member'));
    await app.fillField('Password', TEST_PASSWORD);
    await app.setOffline(true);
    await app.pressControl('Sign in');
    await app.saveScreenshot('sign-in-offline');
    await app.setOffline(false);
    await app.pressControl('Forgot password?');
    await app.saveScreenshot('forgot-password');
    await app.pressControl('Send reset link');
    await app.waitForText('Check your email');
    await app.saveScreenshot('forgot-password-sent');
  },

  async finishSignUp(app) {
    await getAuth().createUser({ email: getTestEmail('interrupted'), password: TEST_PASSWORD });
    await app.signIn('interrupted');
    await app.waitForText('One more step');
    await app.saveScreenshot('finish-sign-up');
  },
};
