import { getUserCollection } from '@fuelmark/backend/src/platform/firestore';
import { EQUIPMENT, type User } from '@fuelmark/domain/accounts';
import { DAY_MS } from '@fuelmark/domain/dates';
import type { PurchaseOutcome } from '../../fakes/fakeBilling';
import { seedUser } from '../../seed/accounts';
import type { AppDriver, Scenarios } from '../AppDriver';

function seedProUser(username: string, profile: Partial<User> = {}): Promise<User> {
  const entitlements = { pro: { expiresAt: Date.now() + DAY_MS }, trainer: null };
  return seedUser(username, { plan: 'pro', entitlements, ...profile });
}

async function pressGenerateCard(app: AppDriver, loginName: string): Promise<void> {
  await app.signIn(loginName);
  await app.pressControl('Train', 'tab');
  await app.pressControl('Generate a workout');
}

async function purchasePro(app: AppDriver, outcome: PurchaseOutcome): Promise<void> {
  app.page.once('dialog', (dialog) => dialog.accept(outcome));
  await app.pressControl(/^Upgrade for/);
}

export const scenarios: Scenarios = {
  async upgrade(app) {
    await pressGenerateCard(app, (await seedUser('pro_buyer')).username);
    await app.saveScreenshot('upgrade');
    await purchasePro(app, 'failure');
    await app.saveScreenshot('upgrade-failed');
    await app.pressControl('Terms');
    await app.findControl('Restore purchases').waitFor({ state: 'hidden' });
    await app.pressControl('Back');
    await app.setOffline(true);
    await app.saveScreenshot('upgrade-offline');
    await app.setOffline(false);
    await purchasePro(app, 'success');
    await app.waitForText('Fuelmark Pro is active');
    await app.saveScreenshot('upgrade-done');
  },

  async generate(app) {
    await pressGenerateCard(app, 'pro');
    await app.pressControl('Longer');
    await app.pressControl('Cardio', 'radio');
    await app.saveScreenshot('generate');
    await app.pressControl('Generate workout');
    await app.findControl('Regenerate').waitFor();
    await app.saveScreenshot('workout');
    await app.scrollToText('Not medical advice');
    await app.saveScreenshot('workout-end');
    await app.setOffline(true);
    await app.saveScreenshot('workout-offline');
    await app.setOffline(false);
    await app.stallRequests('functions');
    await app.pressControl('Regenerate');
    await app.saveScreenshot('workout-loading');
  },

  async dumbbells(app) {
    const { username } = await seedProUser('pro_home', {
      goals: ['strength'],
      equipment: ['dumbbells'],
    });
    await pressGenerateCard(app, username);
    await app.pressControl('Generate workout');
    await app.findControl('Regenerate').waitFor();
    await app.saveScreenshot('workout-dumbbells');
  },

  async save(app) {
    const { username } = await seedProUser('pro_gym', {
      goals: ['strength'],
      equipment: [...EQUIPMENT],
      injuries: ['neck', 'ankles'],
    });
    await pressGenerateCard(app, username);
    await app.pressControl('Generate workout');
    await app.pressControl('Save');
    await app.waitForText('Saved to your workouts');
    await app.saveScreenshot('workout-saved');
    await app.stallRequests('functions');
    await app.pressControl(/^Swap /);
    await app.saveScreenshot('workout-swapping');
  },

  async refusals(app) {
    const user = await seedProUser('pro_sore', { injuries: ['shoulders', 'hips', 'knees'] });
    await pressGenerateCard(app, user.username);
    while (await app.findControl('Longer').isEnabled()) await app.pressControl('Longer');
    await app.pressControl('Generate workout');
    await app.waitForText(/^Use \d+ min$/);
    await app.saveScreenshot('generate-impossible');
    const requests = Array(60).fill({ id: 'usage', kind: 'workout', at: Date.now() });
    await getUserCollection(user.id, 'aiUsage').doc('lastHour').set({ requests });
    await app.pressControl('Generate workout');
    await app.waitForText('Try again shortly');
    await app.saveScreenshot('generate-rate-limited');
    await app.setOffline(true);
    await app.saveScreenshot('generate-offline');
  },

  async consent(app) {
    await app.page.route('**/getModelAvailability', (route) =>
      route.fulfill({ json: { result: { workout: true, plan: true, photo: true } } }),
    );
    await pressGenerateCard(app, (await seedProUser('pro_consent')).username);
    await app.pressControl('Generate workout');
    await app.waitForText('Share with an AI model?');
    await app.saveScreenshot('consent');
  },

  async gentle(app) {
    await pressGenerateCard(app, (await seedProUser('new_knee')).username);
    await app.pressControl('Knees', 'checkbox');
    await app.pressControl('Gentle', 'radio');
    await app.saveScreenshot('generate-gentle');
    await app.pressControl('Generate workout');
    await app.findControl('Regenerate').waitFor();
    await app.saveScreenshot('workout-gentle');
    await app.pressControl('Start');
    await app.findControl('Finish').waitFor();
    await app.saveScreenshot('workout-gentle-active');
  },
};
