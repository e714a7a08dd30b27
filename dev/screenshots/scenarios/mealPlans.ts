import sharp from 'sharp';
import { PRO } from '../../../test/support/buildTestUser';
import { seedUser } from '../../seed/accounts';
import type { Scenarios } from '../AppDriver';

const PLATE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="400">
  <rect width="800" height="400" fill="#5b4231"/><circle cx="400" cy="200" r="180" fill="#ece8df"/>
  <circle cx="400" cy="200" r="150" fill="#faf8f2"/><ellipse cx="460" cy="160" rx="68" ry="58" fill="#eadfc2"/>
  <rect x="290" y="110" width="76" height="160" rx="36" fill="#c98a4b" transform="rotate(14 328 190)"/>
  <g fill="#4c8a3f"><circle cx="410" cy="275" r="32"/><circle cx="455" cy="262" r="28"/><circle cx="436" cy="302" r="24"/></g></svg>`;

export const scenarios: Scenarios = {
  async plan(app) {
    await app.signIn('pro');
    await app.pressControl('Meal plan');
    await app.waitForText('Day total');
    await app.saveScreenshot('meal-plan');
    await app.page.getByText('Dinner', { exact: true }).last().click();
    await app.saveScreenshot('recipe');
    await app.pressControl('Dismiss');
    await app.pressControl('Shopping list');
    await app.page.getByRole('checkbox').first().click();
    await app.saveScreenshot('shopping-list');
  },

  async newPlan(app) {
    await seedUser('planner', { ...PRO, restrictions: ['vegan', 'gluten', 'soy', 'treeNut'] });
    await app.signIn('planner');
    await app.pressControl('Meal plan');
    await app.waitForText('No meal plan yet');
    await app.saveScreenshot('meal-plan-empty');
    await app.pressControl('Plan my meals');
    await app.pressControl('7', 'radio');
    await app.saveScreenshot('new-plan');
    await app.setOffline(true);
    await app.saveScreenshot('new-plan-offline');
    await app.setOffline(false);
    await app.pressControl('Create plan');
    await app.waitForText('Day total');
    await app.saveScreenshot('meal-plan-week');
  },

  async platePhoto(app) {
    await seedUser('photographer', PRO);
    await app.signIn('photographer');
    await app.pressControl('Log meal');
    await app.pressControl('Log with a photo');
    await app.pickFile('Choose from library', {
      name: 'plate.jpg',
      mimeType: 'image/jpeg',
      buffer: await sharp(Buffer.from(PLATE_SVG)).jpeg().toBuffer(),
    });
    await app.findControl('Allow').waitFor();
    await app.saveScreenshot('plate-consent');
    await app.pressControl('Not now');
    await app.saveScreenshot('plate-error');
    await app.pressControl('Retry');
    await app.pressControl('Allow');
    await app.waitForText('This is an estimate');
    await app.saveScreenshot('plate-estimate');
  },
};
