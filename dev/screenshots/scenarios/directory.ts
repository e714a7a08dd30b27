import { buildTestUser } from '../../../test/support/buildTestUser';
import { seedUser } from '../../seed/accounts';
import { seedApplication } from '../../seed/directory';
import { APPLICANT_PROFILES } from '../../seed/sampleProfiles';
import type { AppDriver, Scenarios } from '../AppDriver';
import { getPreviewUrl } from '../previewServer';

async function openDirectory(app: AppDriver, loginName: string): Promise<void> {
  await app.signIn(loginName);
  await app.pressControl('Feed', 'tab');
  await app.pressControl('Find a trainer');
  await app.waitForText('Daniel Okafor');
}

async function openProfileRow(app: AppDriver, loginName: string, row: string): Promise<void> {
  await app.signIn(loginName);
  await app.pressControl('Profile');
  await app.pressControl(row);
}

export const scenarios: Scenarios = {
  async search(app) {
    await seedUser('nora_browses');
    await openDirectory(app, 'nora_browses');
    await app.saveScreenshot('directory');
    await app.fillField('Search by city', 'Tulsa');
    await app.waitForText('No results in');
    await app.saveScreenshot('directory-no-results');
    await app.pressControl('Nearby');
    await app.waitForText('Maya Kapoor');
    await app.saveScreenshot('directory-nearby');
    await app.pressControl('Studios', 'radio');
    await app.waitForText('Riverbend');
    await app.saveScreenshot('directory-studios');
    await app.pressControl(/^Riverbend/);
    await app.findControl('Request contact').waitFor();
    await app.saveScreenshot('profile');
    await app.pressControl('Request contact');
    await app.saveScreenshot('profile-contact');
    await app.fillField('Message', 'Do you have a class for complete beginners on weekends?');
    await app.pressControl('Send request');
    await app.waitForText('Request sent');
    await app.saveScreenshot('profile-requested');
  },

  async unavailable(app) {
    await app.page.goto(`${getPreviewUrl()}/?location=denied`);
    await openDirectory(app, 'empty');
    await app.pressControl('Contact requests');
    await app.waitForText('No requests sent');
    await app.saveScreenshot('requests-empty');
    await app.pressControl('Back');
    await app.pressControl('Nearby');
    await app.saveScreenshot('directory-location-denied');
    await app.stallRequests('firestore');
    await app.fillField('Search by city', 'Port');
    await app.saveScreenshot('directory-loading');
    await app.setOffline(true);
    await app.saveScreenshot('directory-offline');
  },

  async sent(app) {
    await openProfileRow(app, 'member', 'Contact requests');
    await app.waitForText('Reply from');
    await app.saveScreenshot('requests-sent');
  },

  async trainer(app) {
    await openProfileRow(app, 'trainer', 'Contact requests');
    await app.waitForText('grace_h');
    await app.saveScreenshot('requests-inbox');
    await app.pressControl('Reply to grace_h');
    await app.saveScreenshot('requests-reply');
    await app.fillField('Your reply', 'Yes, on Tuesdays.');
    // A tap on the backdrop leaves the edited sheet open.
    await app.page.mouse.click(10, 10);
    await app.saveScreenshot('requests-reply-edited');
    await app.pressControl('Dismiss');
    await app.saveScreenshot('requests-reply-discard');
    await app.pressControl('Discard');
    await app.findControl('Send reply').waitFor({ state: 'hidden' });
    await app.pressControl('Decline the request from grace_h');
    await app.saveScreenshot('requests-decline');
    await app.pressControl('Dismiss');
    await app.pressControl('Answered', 'radio');
    await app.waitForText('jo_runs');
    await app.saveScreenshot('requests-answered');
    await app.pressControl('Back');
    await app.pressControl('Directory profile');
    await app.waitForText('You’re verified');
    await app.saveScreenshot('verification-approved');
    await app.pressControl('Edit profile');
    await app.saveScreenshot('verification-edit');
  },

  async apply(app) {
    await openProfileRow(app, 'empty', 'Get verified');
    await app.findControl('Start application').waitFor();
    await app.saveScreenshot('verification-intro');
    await app.pressControl('Start application');
    await app.saveScreenshot('application');
    await app.pressControl('Send application');
    await app.scrollToText('Only moderators see these.');
    await app.saveScreenshot('application-errors');
  },

  async reapply(app) {
    const review = { admin: buildTestUser({ username: 'kim_mod' }), decision: 'reject' } as const;
    const application = { ...APPLICANT_PROFILES.tomas_trains, name: 'Rita Moreau' };
    await seedApplication(await seedUser('rita_coach'), application, review);
    await openProfileRow(app, 'rita_coach', 'Get verified');
    await app.waitForText('Not approved');
    await app.saveScreenshot('verification-rejected');
    await app.pressControl('Apply again');
    await app.scrollToText('Only moderators see these.');
    await app.saveScreenshot('application-filled');
    await app.pressControl('Send application');
    await app.waitForText('In review');
    await app.saveScreenshot('verification-pending');
  },

  async studio(app) {
    await app.signIn('studio');
    await app.pressControl('Profile');
    await app.saveScreenshot('studio-profile');
    await app.pressControl('Contact requests');
    await app.waitForText('jo_runs');
    await app.saveScreenshot('studio-inbox');
    await app.pressControl('Back');
    await app.pressControl('Directory profile');
    await app.waitForText('You’re verified');
  },
};
