import sharp from 'sharp';
import { seedUser } from '../../seed/accounts';
import { buildSampleEntries, seedMealEntries } from '../../seed/meals';
import { SAMPLE_DAYS } from '../../seed/sampleMeals';
import type { Scenarios } from '../AppDriver';
import { getPreviewUrl } from '../previewServer';

const SOUP_BOWL_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="500">
  <rect width="800" height="500" fill="#6b5038"/><circle cx="400" cy="250" r="205" fill="#efe9dd"/>
  <circle cx="400" cy="250" r="160" fill="#d9772b"/>
  <path d="M330 250a70 60 0 1 1 70 60a45 40 0 1 1 30-60" fill="none" stroke="#f7e7c8" stroke-width="12" stroke-linecap="round"/>
  <ellipse cx="445" cy="205" rx="26" ry="13" fill="#4e8a3a"/><ellipse cx="425" cy="188" rx="12" ry="22" fill="#5fa146"/>
</svg>`;

export const scenarios: Scenarios = {
  async today(app) {
    await app.signIn('member');
    await app.waitForText('Berry crunch bar');
    await app.saveScreenshot('today');
    await app.pressControl(/Flagged$/);
    await app.saveScreenshot('today-additives');
    await app.pressControl('Dismiss');
    await app.pressControl('Berry crunch bar');
    await app.saveScreenshot('entry');
    await app.pressControl('Move');
    await app.saveScreenshot('entry-move');
    await app.pressControl('Dismiss');
    await app.scrollToText('Processing levels');
    await app.saveScreenshot('today-bottom');
    await app.pressControl('Trends');
    await app.waitForText('daily average');
    await app.saveScreenshot('trends-week');
    await app.pressControl('30 days', 'radio');
    await app.scrollToText('Averages leave out');
    await app.saveScreenshot('trends-month');
    await app.pressControl('Back');
    await app.pressControl('Choose a day');
    await app.saveScreenshot('today-calendar');
    await app.setOffline(true);
    await app.pressControl('Previous month');
    await app.pressControl(/ 2(, logged)?$/);
    await app.scrollToText('Your logs will sync later');
    await app.saveScreenshot('today-past-offline');
  },

  async loading(app) {
    await app.signIn('member');
    await app.waitForText(/4-day streak|4 days/);
    await app.stallRequests('firestore');
    await app.pressControl('Trends');
    await app.saveScreenshot('trends-loading');
    await app.pressControl('Back');
    await app.page
      .getByRole('button', { name: /, logged$/ })
      .first()
      .click();
    await app.saveScreenshot('today-loading');
    await app.setOffline(true);
    await app.saveScreenshot('today-uncached-offline');
  },

  async firstDay(app) {
    await seedUser('first_meal');
    await app.page.goto(`${getPreviewUrl()}?health=denied`);
    await app.signIn('first_meal');
    await app.waitForText('Nothing logged yet');
    await app.saveScreenshot('today-empty');
    await app.pressControl('Connect health');
    await app.pressControl('Trends');
    await app.waitForText('No trends yet');
    await app.saveScreenshot('trends-empty');
    await app.pressControl('Back');
    await app.setOffline(true);
    await app.pressControl('Log meal');
    await app.saveScreenshot('log-first');
    await app.pressControl('Add Banana');
    await app.pressControl('Add Egg, boiled');
    await app.saveScreenshot('log-added');
    await app.pressControl('My foods', 'radio');
    await app.saveScreenshot('log-own-empty-offline');
    await app.pressControl(/^Done/);
    await app.scrollToText('Your logs will sync later');
    await app.saveScreenshot('today-offline');
  },

  async search(app) {
    await app.signIn('member');
    await app.pressControl('Log meal');
    await app.waitForText('Cheese pizza');
    await app.saveScreenshot('log-recent');
    await app.fillField('Search foods', 'egg');
    await app.waitForText('Free-range eggs');
    await app.saveScreenshot('log-search');
    await app.pressControl('Egg, scrambled');
    await app.saveScreenshot('portion');
    await app.fillField('Amount', '25');
    await app.saveScreenshot('portion-error');
    await app.pressControl('Dismiss');
    await app.fillField('Search foods', 'honey roasted');
    await app.pressControl(/^Honey roasted peanut, cranberry/);
    await app.saveScreenshot('portion-missing-nutrition');
    await app.pressControl('Log without nutrition');
    await app.saveScreenshot('portion-long-name');
    await app.pressControl('Dismiss');
    await app.fillField('Search foods', 'Nonna’s ribollita');
    await app.waitForText('No match for');
    await app.saveScreenshot('log-no-match');
    await app.pressControl('Create a food');
    await app.pressControl('Save food');
    await app.saveScreenshot('own-food-error');
  },

  async repeatAndPhoto(app) {
    const { id } = await seedUser('same_again');
    await seedMealEntries(id, buildSampleEntries(id, [{}, SAMPLE_DAYS.pizza]));
    await app.signIn('same_again');
    await app.pressControl('Connect health');
    await app.waitForText('Copy yesterday’s breakfast');
    await app.saveScreenshot('today-morning');
    await app.pressControl('Copy yesterday’s dinner');
    await app.pressControl('Log breakfast');
    await app.pressControl('Quick add');
    await app.saveScreenshot('quick-add');
    await app.pressControl('Back');
    await app.pressControl('Log with a photo');
    const buffer = await sharp(Buffer.from(SOUP_BOWL_SVG)).jpeg().toBuffer();
    await app.pickFile('Choose from library', { name: 'soup.jpg', mimeType: 'image/jpeg', buffer });
    await app.fillField('Calories', '950');
    await app.saveScreenshot('quick-add-photo');
    await app.fillField('Name', 'Pumpkin soup with bread');
    await app.pressControl('Add to breakfast');
    await app.scrollToText('kcal over');
    await app.saveScreenshot('today-over-target');
    await app.pressControl('Pumpkin soup with bread');
    await app.saveScreenshot('entry-photo');
    await app.pressControl('Edit values');
    await app.saveScreenshot('entry-values');
  },

  async targets(app) {
    await seedUser('teen_athlete', { birthYear: new Date().getFullYear() - 16 });
    await app.signIn('teen_athlete');
    await app.pressControl('Daily targets');
    await app.saveScreenshot('targets');
    await app.fillField('Calories', '1400');
    await app.pressControl('Save targets');
    await app.saveScreenshot('targets-error');
    await app.pressControl('Calculate my targets');
    await app.fillField('Weight', '140');
    await app.fillField('Height', '5');
    await app.fillField('Inches', '8');
    await app.saveScreenshot('targets-calculator');
  },
};
