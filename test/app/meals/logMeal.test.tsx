import { SyncEngine } from '@fuelmark/frontend/src/services/sync/SyncEngine';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  expectDocument,
  expectLabel,
  expectStored,
  expectText,
  fillField,
  findControl,
  launchApp,
  launchAsNewUser,
  pressControl,
  scanBarcode,
} from '../../support/app';
import { getPastDate } from '../../support/getPastDate';
import { buildUniqueWord, TEST_NUTRITION } from '../../support/products';
import { updateDocument } from '../../support/server';
import { createProduct, publishFlaggedList } from '../../support/serverProducts';
import { expectServerEntries, launchWithEntries, selectDay } from './mealSupport';

beforeAll(() => publishFlaggedList());

async function scanForMeal(logButtonLabel, product) {
  await pressControl(logButtonLabel);
  await pressControl('Scan a barcode');
  await scanBarcode(product.id);
}

describe('taps from Today', () => {
  test('a barcode is logged in 3 taps', async () => {
    const product = await createProduct({ nutrition: TEST_NUTRITION });
    const { user } = await launchAsNewUser();
    await pressControl('Log meal');
    await pressControl('Scan a barcode');
    await scanBarcode(product.id);
    await pressControl(/^Add to /);
    await expectServerEntries(user, [{ productId: product.id, source: 'barcode', servings: 1 }]);
  });

  test('a searched food is logged in 2 taps', async () => {
    const { user } = await launchAsNewUser();
    await pressControl('Log meal');
    expect(await screen.findByLabelText('Search foods')).toHaveProp('autoFocus', true);
    await fillField('Search foods', 'blueb');
    await pressControl('Add Blueberries');
    await expectServerEntries(user, [
      { name: 'Blueberries', servingSize: '1 cup', source: 'search' },
    ]);
  });

  test('yesterday’s whole meal is logged in 1 tap', async () => {
    const meal = [
      { name: 'Soup', servings: 2 },
      { name: 'Bread', servings: 1 },
    ];
    const buildLunchOn = (date) => meal.map((entry) => ({ ...entry, date, slot: 'lunch' }));
    const { user } = await launchWithEntries(buildLunchOn(getPastDate(1)));
    await pressControl('Copy yesterday’s lunch');
    await expectServerEntries(user, [
      ...buildLunchOn(getPastDate(1)),
      ...buildLunchOn(getPastDate(0)),
    ]);
  });
});

test('acceptance check 6: Today shows the sums and the additive count of two meals', async () => {
  const bar = await createProduct({
    ingredientsText: 'Oats, soy lecithin, Red 40',
    nutrition: TEST_NUTRITION,
  });
  const macrosPerServing = { kcal: 420, protein: 20, carbs: 50, fat: 15, fiber: 8 };
  const stew = await createProduct({
    name: 'Bean stew',
    ingredientsText: 'Beans, citric acid',
    nutrition: { ...TEST_NUTRITION, macrosPerServing },
  });
  await launchAsNewUser();
  await scanForMeal('Log meal', bar);
  await pressControl('Increase amount');
  await pressControl(/^Add to /);
  await scanForMeal('Log dinner', stew);
  await pressControl('Add to dinner');
  await expectText('780 of 2,000 kcal');
  await expectLabel('Protein: 30 of 50 g');
  await expectLabel('Carbs: 98 of 275 g');
  await expectLabel('Fat: 29 of 78 g');
  await expectLabel('Fiber: 14 of 28 g');
  await expectLabel('3 Additives');
  await expectLabel('1 Flagged');
});

test('a barcode added to yesterday’s dinner is saved there, and the view stays there', async () => {
  const product = await createProduct({ nutrition: TEST_NUTRITION });
  const date = getPastDate(1);
  const { user } = await launchWithEntries([{ date }]);
  await selectDay(date);
  await scanForMeal('Log dinner', product);
  await pressControl(/^Add to dinner on /);
  await expectServerEntries(user, [{}, { productId: product.id, date, slot: 'dinner' }]);
  await findControl('Back to today');
  await expectText('480 of 2,000 kcal');
});

test('a product added after a look at its label is saved to the chosen day and meal', async () => {
  const product = await createProduct({ nutrition: TEST_NUTRITION });
  const date = getPastDate(1);
  const { user } = await launchWithEntries([{ date }]);
  await selectDay(date);
  await scanForMeal('Log dinner', product);
  await pressControl('View label');
  await pressControl('Add to meal log');
  await pressControl(/^Add to (?!meal log)/);
  await expectServerEntries(user, [{}, { productId: product.id, date, slot: 'dinner' }]);
});

test('Add to meal log on Product Detail logs the product for today', async () => {
  const product = await createProduct({ nutrition: TEST_NUTRITION });
  const { user } = await launchAsNewUser();
  await pressControl('Scan', 'tab');
  await scanBarcode(product.id);
  await pressControl('Add to meal log');
  await pressControl('Lunch', 'radio');
  await pressControl('Add to lunch');
  await expectServerEntries(user, [{ productId: product.id, date: getPastDate(0) }]);
});

describe('recent foods', () => {
  test('a new phone lists a food that was logged last week', async () => {
    await launchWithEntries([{ name: 'Barley stew', date: getPastDate(7) }]);
    await pressControl('Log meal');
    expect(await findControl('Add Barley stew')).toBeOnTheScreen();
  });

  test('a phone that has 50 entries fetches no others', async () => {
    await launchWithEntries(Array(50).fill({ date: getPastDate(1), slot: 'lunch' }));
    await findControl('Copy yesterday’s lunch');
    const refreshPage = jest.spyOn(SyncEngine.prototype, 'refreshPage');
    await pressControl('Log meal');
    await findControl('Add Lentil soup');
    const fetchedCollections = refreshPage.mock.calls.map(([collection]) => collection.name);
    refreshPage.mockRestore();
    expect(fetchedCollections).toEqual(['foods']);
  });
});

test('search finds a shared product', async () => {
  const brand = buildUniqueWord();
  const product = await createProduct({ brand, nutrition: TEST_NUTRITION });
  const { user } = await launchAsNewUser();
  await pressControl('Log meal');
  await fillField('Search foods', brand);
  await pressControl('Add Oat bar');
  await expectServerEntries(user, [{ productId: product.id, tier: 'bronze' }]);
});

test('nutrition typed for a product reaches the entry and the shared product', async () => {
  const product = await createProduct();
  const { user } = await launchAsNewUser();
  await scanForMeal('Log meal', product);
  await fillField('Energy', '120');
  await pressControl('Continue');
  await pressControl(/^Add to /);
  await expectServerEntries(user, [{ macros: { kcal: 120 } }]);
  await expectDocument(`products/${product.id}`, {
    macrosPerServing: { kcal: 120 },
  });
});

describe('nutrition typed offline', () => {
  let product;
  let device;
  beforeEach(async () => {
    product = await createProduct();
    ({ device } = await launchAsNewUser());
    await scanForMeal('Log meal', product);
    await fillField('Energy', '120');
    device.network.setOnline(false);
    await pressControl('Continue');
    await pressControl(/^Add to /);
  });

  test('reaches the shared product after a restart and a reconnection', async () => {
    await launchApp(device);
    await findControl('Today', 'tab');
    device.network.setOnline(true);
    await expectDocument(`products/${product.id}`, { macrosPerServing: { kcal: 120 } });
  });

  test('is refused with a message when another member was first', async () => {
    await updateDocument(`products/${product.id}`, { 'macrosPerServing.kcal': 90 });
    device.network.setOnline(true);
    await expectText(/^Someone else added this product’s nutrition facts first/);
  });
});

test('Undo removes what the plus logged', async () => {
  await launchAsNewUser();
  await pressControl('Log meal');
  await pressControl('Add Banana');
  await pressControl('Undo');
  await pressControl('Close');
  await expectText('Nothing logged yet');
});

test('opening a portion sheet hides the toast that would cover its button', async () => {
  await launchAsNewUser();
  await pressControl('Log meal');
  await pressControl('Add Banana');
  await findControl('Undo');
  await pressControl('Apple');
  expect(screen.queryByText('Undo')).toBeNull();
});

describe('the portion sheet', () => {
  let user;
  let device;
  beforeEach(async () => {
    ({ user, device } = await launchAsNewUser());
    await pressControl('Log meal');
    await pressControl('Banana');
  });

  test('logs a household portion in the chosen slot', async () => {
    await pressControl('1 large (136 g)', 'radio');
    await fillField('Amount', '1,5');
    await pressControl('Dinner', 'radio');
    await pressControl('Add to dinner');
    await expectServerEntries(user, [{ servingSize: '1 large', servings: 1.5, slot: 'dinner' }]);
  });

  test('logs 10 g, which is below a quarter serving', async () => {
    await pressControl('Grams', 'radio');
    await fillField('Amount', '10');
    await pressControl(/^Add to /);
    await expectServerEntries(user, [{ grams: 10 }]);
  });

  test('reports an invalid amount at the field', async () => {
    await fillField('Amount', '-3');
    await expectText('Enter a number, like 2 or 1.5.');
    expect(await findControl(/^Add to /)).toBeDisabled();
  });

  test('logs one entry when Add is tapped twice', async () => {
    const button = await findControl(/^Add to /);
    fireEvent.press(button);
    fireEvent.press(button);
    await pressControl('Done · 1 food, 105 kcal');
    await expectText('105 of 2,000 kcal');
  });

  test('stays open when the phone’s storage fails', async () => {
    jest.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('disk full'));
    await pressControl(/^Add to /);
    await expectText(/storage didn’t respond/);
    expect(await findControl(/^Add to /)).toBeEnabled();
  });
});

describe('quick add', () => {
  test('an empty form is refused at the field', async () => {
    await launchAsNewUser();
    await pressControl('Log meal');
    await pressControl('Quick add');
    await pressControl(/^Add to /);
    await expectText('Enter at least one value, a name or a photo.');
  });

  test('a free user’s photo is attached to a manual entry', async () => {
    const { user } = await launchAsNewUser();
    await pressControl('Log meal');
    await pressControl('Log with a photo');
    await pressControl('Take a photo');
    await fillField('Calories', '650');
    await pressControl(/^Add to /);
    await expectServerEntries(user, [
      { source: 'photo', photoKey: expect.stringContaining(user.id), macros: { kcal: 650 } },
    ]);
    await expectStored(user, 'media', [{ audience: 'owner' }]);
  });

  test('the upgrade is offered beside a free user’s photo', async () => {
    await launchAsNewUser();
    await pressControl('Log meal');
    await pressControl('Log with a photo');
    await pressControl('Take a photo');
    await pressControl('Estimate from this photo');
    await expectText('Fuelmark Pro');
  });
});

describe('own foods', () => {
  let user;
  beforeEach(async () => {
    ({ user } = await launchAsNewUser());
    await pressControl('Log meal');
    await pressControl('My foods', 'radio');
    await pressControl('Create a food');
    await fillField('Name', 'Market granola');
    await fillField('Serving weight', '30');
    await pressControl('Per 100 g', 'radio');
    await fillField('Energy', '400');
    await pressControl('Save food');
  });

  test('400 kcal per 100 g is logged as 120 kcal for a 30 g serving', async () => {
    await pressControl(/^Add to /);
    await expectServerEntries(user, [{ name: 'Market granola', macros: { kcal: 120 } }]);
  });

  test('missing fiber is a dash', () => expectLabel('– Fiber'));

  test('a food can be deleted', async () => {
    await pressControl('Edit food');
    await pressControl('Delete food');
    await expectText('No foods of your own');
  });
});
