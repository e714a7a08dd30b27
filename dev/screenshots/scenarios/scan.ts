import { buildBarcodeKey } from '../../../test/support/products';
import { renderLabelImage } from '../../../test/support/renderLabelImage';
import { seedUser } from '../../seed/accounts';
import { SAMPLE_PRODUCTS } from '../../seed/sampleProducts';
import type { AppDriver, Scenarios } from '../AppDriver';
import { writeCameraFrame } from '../cameraFrame';

async function openScanTab(
  app: AppDriver,
  loginName: string,
  barcodeInView?: string,
): Promise<void> {
  await writeCameraFrame(barcodeInView?.slice(1) ?? null);
  await app.page.context().grantPermissions(['camera']);
  await app.signIn(loginName);
  await app.pressControl('Scan', 'tab');
}

async function typeBarcode(app: AppDriver, barcode: string): Promise<void> {
  await app.pressControl('Type it instead');
  await app.fillField('Barcode', barcode);
  await app.pressControl('Look up');
}

async function pickLabelPhoto(app: AppDriver, controlName: string, text: string): Promise<void> {
  await app.pickFile(controlName, {
    name: 'label.jpg',
    mimeType: 'image/jpeg',
    buffer: await renderLabelImage(text),
  });
}

export const scenarios: Scenarios = {
  async scanner(app) {
    await openScanTab(app, 'member');
    await app.waitForText('Rolled oats');
    await app.saveScreenshot('scan');
    await typeBarcode(app, '036000291453');
    await app.saveScreenshot('manual-entry-error');
    await app.fillField('Barcode', '212345003992');
    await app.pressControl('Look up');
    await app.saveScreenshot('in-store-code');
    await app.pressControl('Cancel');
    await app.pressControl('See all');
    await app.saveScreenshot('history');
    await app.pressControl(SAMPLE_PRODUCTS.trailMix.name);
    await app.waitForText('Lists peanuts');
    await app.saveScreenshot('product-restriction');
    await app.pressControl('Back');
    await app.pressControl(SAMPLE_PRODUCTS.electrolytes.name);
    await app.waitForText('Lab verified');
    await app.saveScreenshot('product-gold');
    await app.pressControl(/^Gold/);
    await app.saveScreenshot('tier-explanation');
    await app.pressControl('Dismiss');
    await app.pressControl('Back');
    await app.stallRequests('firestore');
    await app.pressControl(SAMPLE_PRODUCTS.eggs.name);
    await app.saveScreenshot('product-loading');
    await app.setOffline(true);
    await app.saveScreenshot('product-offline');
  },

  async flaggedProduct(app) {
    await openScanTab(app, 'pro', buildBarcodeKey(SAMPLE_PRODUCTS.berryBar.serialNumber));
    await app.waitForText('2 flagged ingredients');
    await app.saveScreenshot('product');
    await app.scrollToText('Recipes change');
    await app.saveScreenshot('product-end');
    await app.pressControl('Report an error');
    await app.saveScreenshot('report-error');
  },

  async newProduct(app) {
    await openScanTab(app, 'pro', buildBarcodeKey());
    await app.waitForText('You found a new one');
    await app.saveScreenshot('label-photo');
    await pickLabelPhoto(app, 'From library', '.');
    await app.waitForText('couldn’t find any text');
    await app.saveScreenshot('label-photo-error');
    await pickLabelPhoto(
      app,
      'From library',
      'INGREDIENTS: Whole grain oats, corn syrup, almonds, dried cherries (sugar, Red 40), soy lecithin, salt, titanium dioxide.',
    );
    await app.fillField(
      'Ingredients',
      (await app.findControl('Ingredients', 'textbox').inputValue()).replace(
        'titanium',
        'titanlum',
      ),
    );
    await app.fillField('Name', 'Cherry crunch bar');
    await app.fillField('Brand', 'Snapwell');
    await app.saveScreenshot('label-confirmation');
    await app.pressControl('Yes');
    await app.pressControl('Add nutrition facts');
    await pickLabelPhoto(
      app,
      'Choose from library',
      'Nutrition Facts\nServing size 1 bar (40g)\nCalories 180\nTotal Fat 7g\nTotal Carbohydrate 24g\nProtein 5g',
    );
    await app.waitForText('Check these values');
    await app.saveScreenshot('label-nutrition');
    await app.pressControl('Done');
    await app.pressControl('Confirm and score');
    await app.waitForText('2 flagged ingredients');
  },

  async offlineDraft(app) {
    await openScanTab(app, 'empty');
    await app.waitForText('No scans yet');
    await app.saveScreenshot('scan-empty');
    await app.setOffline(true);
    await typeBarcode(app, buildBarcodeKey());
    await app.saveScreenshot('lookup-offline');
    await app.pressControl('Save a draft');
    await app.waitForText('Draft saved');
    await app.pressControl('Type it instead');
    await app.fillField('Ingredients', 'Sugar, citric acid, Yellow 5');
    await app.fillField('Name', 'Lemon drops');
    await app.pressControl('Confirm and score');
    await app.saveScreenshot('product-provisional');
    await app.pressControl('Back');
    await app.pressControl('See all');
    await app.saveScreenshot('history-draft');
  },

  async cameraDenied(app) {
    await app.signIn('member');
    await app.pressControl('Scan', 'tab');
    await app.waitForText('Camera access is off');
    await app.saveScreenshot('camera-denied');
  },

  async unansweredLookup(app) {
    await openScanTab(app, (await seedUser('weak_signal')).username);
    await app.waitForText('No scans yet');
    await app.stallRequests('firestore');
    await app.stallRequests('functions');
    await typeBarcode(app, buildBarcodeKey());
    await app.saveScreenshot('lookup-loading');
    await app.pressControl('Save a draft');
    await pickLabelPhoto(app, 'From library', 'INGREDIENTS: Sugar, citric acid, Yellow 5.');
    await app.waitForText('Photo saved with your draft');
    await app.fillField('Ingredients', 'Sugar, citric acid, Yellow 5');
    await app.fillField('Name', 'Lemon drops');
    await app.pressControl('Confirm and score');
    await app.waitForText('1 flagged ingredient');
  },

  async slowReading(app) {
    await openScanTab(app, (await seedUser('slow_reading')).username);
    await app.stallRequests('functions');
    await typeBarcode(app, buildBarcodeKey());
    await pickLabelPhoto(app, 'From library', 'INGREDIENTS: Sugar, citric acid, Yellow 5.');
    await app.waitForText('Reading the label');
    await app.saveScreenshot('label-loading');
  },

  async newProductForMeal(app) {
    await writeCameraFrame(buildBarcodeKey().slice(1));
    await app.page.context().grantPermissions(['camera']);
    await app.signIn((await seedUser('scans_lunch')).username);
    await app.pressControl('Log meal');
    await app.pressControl('Scan a barcode');
    await app.waitForText('You found a new one');
    await app.pressControl('Type it instead');
    await app.fillField('Ingredients', 'Chickpeas, tahini, lemon juice, salt');
    await app.fillField('Name', 'Lemon hummus');
    await app.pressControl('Confirm and score');
    await app.pressControl('Log without nutrition');
    await app.saveScreenshot('new-product-portion');
    await app.pressControl(/^Add to (breakfast|lunch|dinner|snack)/);
    await app.saveScreenshot('new-product-logged');
  },

  async addToMealLog(app) {
    const { username } = await seedUser('logs_a_bar');
    await openScanTab(app, username, buildBarcodeKey(SAMPLE_PRODUCTS.berryBar.serialNumber));
    await app.pressControl('Add to meal log');
    await app.saveScreenshot('product-portion');
    await app.pressControl(/^Add to (breakfast|lunch|dinner|snack)/);
    await app.saveScreenshot('product-logged');
  },
};
