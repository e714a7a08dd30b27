import { seedUser } from '../../seed/accounts';
import { TEST_PASSWORD } from '../../testLogins';
import type { AppDriver, Scenarios } from '../AppDriver';

async function captureSubscreen(
  app: AppDriver,
  controlName: string,
  screenshotName: string,
): Promise<void> {
  await app.pressControl(controlName);
  await app.saveScreenshot(screenshotName);
  await app.pressControl('Back');
}

export const scenarios: Scenarios = {
  async profile(app) {
    await app.signIn('member');
    await app.pressControl('Profile');
    await app.saveScreenshot('profile');
    await app.scrollToText('Delete account');
    await app.saveScreenshot('profile-end');
    await captureSubscreen(app, 'About you', 'about-you');
    await captureSubscreen(app, 'Sync status', 'sync-empty');
    await captureSubscreen(app, 'Data sources and licenses', 'data-sources');
    await captureSubscreen(app, 'Terms of Use', 'terms');
    await app.pressControl('Export your data');
    await Promise.all([app.page.waitForEvent('download'), app.pressControl('Export everything')]);
    await app.saveScreenshot('export');
    await app.pressControl('Back');
    await app.pressControl('Contact support');
    await app.fillField('How can we help?', 'Can I change my username?');
    await app.setOffline(true);
    await app.pressControl('Send message');
    await app.saveScreenshot('support-offline');
    await app.setOffline(false);
    await app.pressControl('Retry');
    await app.waitForText('Message sent');
    await app.saveScreenshot('support-sent');
  },

  async deletion(app) {
    await seedUser('leaving');
    await app.signIn('leaving');
    await app.pressControl('Profile');
    await app.pressControl('Delete account');
    await app.fillField('Password', TEST_PASSWORD);
    await app.saveScreenshot('delete-account');
    await app.pressControl('Delete my account');
    await app.waitForText('Your account has been deleted.');
  },
};
