import { getRescoringJobs } from '@fuelmark/backend/src/products/collections';
import type { AppDriver, Scenarios } from '../AppDriver';

async function openModeration(app: AppDriver): Promise<void> {
  await app.signIn('admin');
  await app.pressControl('Profile');
  await app.pressControl('Moderation');
  await app.findControl('Product corrections').getByText(/\d/).waitFor();
}

async function waitForPhoto(app: AppDriver, label: string): Promise<void> {
  await app.findControl(label).locator('img').first().waitFor();
}

export const scenarios: Scenarios = {
  async home(app) {
    await openModeration(app);
    await app.saveScreenshot('home');
    await app.pressControl('Audit log');
    await app.waitForText('Attached evidence');
    await app.saveScreenshot('audit-log');
    await app.pressControl('Back');
    await app.pressControl('Support tickets');
    await app.waitForText('My steps stopped');
    await app.saveScreenshot('tickets');
    await app.pressControl('Closed', 'radio');
    await app.saveScreenshot('tickets-empty');
    await app.pressControl('Back');
    await app.stallRequests('firestore');
    await app.pressControl('Product corrections');
    await app.saveScreenshot('corrections-loading');
    await app.setOffline(true);
    await app.saveScreenshot('corrections-offline');
    await app.pressControl('Back');
    await app.saveScreenshot('home-offline');
  },

  async corrections(app) {
    await openModeration(app);
    await app.pressControl('Product corrections');
    await app.waitForText('Citrus energy chews');
    await app.saveScreenshot('corrections');
    await app.pressControl('Citrus energy chews');
    await waitForPhoto(app, 'Reporter’s photo');
    await app.waitForText('Added this product');
    await app.saveScreenshot('correction');
    await app.scrollToText('Remove product');
    await app.saveScreenshot('correction-scrolled');
    await app.pressControl('Reporter’s photo');
    await app.saveScreenshot('photo');
    await app.findControl('Reporter’s photo', 'img').dblclick();
    await app.saveScreenshot('photo-zoomed');
    await app.pressControl('Close');
    await app.pressControl('Edit');
    await app.saveScreenshot('correction-editor');
    await app.pressControl('Back');
    await app.pressControl('Back');
    await app.pressControl('Seeded rye crackers');
    await waitForPhoto(app, 'Original label');
    await app.scrollToText('Proposed');
    await app.saveScreenshot('correction-nutrition');
    await app.pressControl('Back');
    await app.pressControl(/^MESSAGE ME/);
    await app.waitForText('slim_team_lead');
    await app.pressControl('Remove product');
    await app.saveScreenshot('correction-remove');
  },

  async verifications(app) {
    await openModeration(app);
    await app.pressControl('Verification requests');
    await app.waitForText('Lena Fischer');
    await app.saveScreenshot('verifications');
    await app.pressControl('Lena Fischer');
    await waitForPhoto(app, 'Evidence photo');
    await app.saveScreenshot('verification');
    await app.pressControl('Reject');
    await app.saveScreenshot('verification-reject');
    await app.pressControl('Dismiss');
    await app.pressControl('Back');
    await app.pressControl('Approved', 'radio');
    await app.pressControl(/^Riverbend/);
    await waitForPhoto(app, 'Evidence photo');
    await app.saveScreenshot('verification-approved');
  },

  async additives(app) {
    await openModeration(app);
    await app.pressControl('Flagged additives');
    await app.pressControl('Add an additive');
    await app.fillField('E numbers', 'red');
    await app.pressControl('Save and re-score');
    await app.saveScreenshot('additive-errors');
    await app.pressControl('Back');
    await app.pressControl('Discard');
    await app.pressControl(/^Allura/);
    await app.saveScreenshot('additive-editor');
    await app.scrollToText('Remove from the list');
    await app.saveScreenshot('additive-sources');
    const aliases = await app.findControl('Other names on labels', 'textbox').inputValue();
    await app.fillField('Other names on labels', `${aliases}\nrojo allura`);
    await app.pressControl('Save and re-score');
    await app.waitForText('Scores are up to date');
    await app.saveScreenshot('additives');
  },

  async rescoring(app) {
    await openModeration(app);
    await app.pressControl('Flagged additives');
    const job = getRescoringJobs().doc();
    await job.set({
      id: job.id,
      status: 'running',
      // Enough keys to keep the trigger busy until the screenshot is taken.
      pendingKeys: Array.from({ length: 9000 }, (_, index) => `key${index}`),
      cursor: null,
      candidateCount: 3120,
      checkedCount: 1800,
      changedCount: 214,
      createdAt: Date.now(),
      updatedAt: Date.now(),
    });
    await app.waitForText('Re-scoring products');
    await app.saveScreenshot('additives-rescoring');
    await job.update({ status: 'done' });
  },

  async evidence(app) {
    await openModeration(app);
    await app.pressControl('Gold and Silver');
    await app.waitForText('Citrus energy chews');
    await app.saveScreenshot('evidence');
    await app.pressControl('Citrus energy chews');
    await app.waitForText('Issued by');
    await app.saveScreenshot('evidence-editor');
    await app.pressControl('Back');
    await app.fillField('Search products', 'berry');
    await app.waitForText('Berry crunch bar');
    await app.saveScreenshot('evidence-search');
    await app.pressControl('Berry crunch bar');
    await app.waitForText('Issued by');
    await app.saveScreenshot('evidence-flagged');
  },
};
