import { DAY_MS } from '@fuelmark/domain/dates';
import { convertProduct, getLoggedDatesPath } from '@fuelmark/domain/meals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  attachPhoto,
  expectDocument,
  expectLabel,
  expectNoText,
  expectStored,
  expectText,
  fillField,
  findControl,
  launchApp,
  launchAsNewUser,
  pressControl,
} from '../../support/app';
import { createDevice } from '../../support/device';
import { getPastDate } from '../../support/getPastDate';
import { TEST_NUTRITION } from '../../support/products';
import { readDocument, updateDocument, writeDocument } from '../../support/server';
import { createProduct, publishFlaggedList } from '../../support/serverProducts';
import { setTimeZone } from '../../support/timeZone';
import {
  expectServerEntries,
  launchWithEntries,
  pressCalendarDate,
  resumeApp,
  selectDay,
} from './mealSupport';

const getRealTime = Date.now;

/** The clock keeps running from `time`. */
function setClock(time) {
  const offsetMs = time - getRealTime();
  Date.now = () => getRealTime() + offsetMs;
}
afterEach(() => {
  Date.now = getRealTime;
});

async function logBanana() {
  await pressControl('Log meal');
  await pressControl('Add Banana');
  await pressControl(/^Done/);
}

test('acceptance check 9: a meal logged in airplane mode appears on a second device', async () => {
  const { user, device } = await launchAsNewUser();
  device.network.setOnline(false);
  await logBanana();
  await expectLabel('Waiting to sync');
  await expectServerEntries(user, []);
  device.network.setOnline(true);
  await expectServerEntries(user, [{ name: 'Banana' }]);
  await launchApp(createDevice(), user);
  await expectText('Banana');
});

test('a cold start in airplane mode has today’s log and the recent foods', async () => {
  const { device } = await launchWithEntries([{}, { name: 'Pad thai', date: getPastDate(1) }]);
  await expectText('Lentil soup');
  device.network.setOnline(false);
  await launchApp(device);
  await expectText('Lentil soup');
  await pressControl('Log meal');
  await findControl('Add Pad thai');
});

describe('dates', () => {
  test('Today moves to the new date after midnight', async () => {
    await launchWithEntries([{}]);
    await expectText('300 of 2,000 kcal');
    setClock(new Date().setHours(24, 1));
    resumeApp();
    await expectText('Nothing logged yet');
    await findControl('Copy yesterday’s lunch');
  });

  test('an entry logged at 18:30 in Los Angeles has the local date', async () => {
    setTimeZone('America/Los_Angeles');
    setClock(Date.parse('2026-01-09T18:30:00-08:00'));
    const { user } = await launchAsNewUser();
    await logBanana();
    await expectServerEntries(user, [{ date: '2026-01-09', slot: 'dinner' }]);
  });

  test('an entry logged after midnight in Berlin keeps its date in New York', async () => {
    setTimeZone('Europe/Berlin');
    setClock(Date.parse('2026-01-10T00:30:00+01:00'));
    const { device } = await launchAsNewUser();
    await logBanana();
    setTimeZone('America/New_York');
    setClock(Date.now() + DAY_MS / 2);
    await launchApp(device);
    await expectText('Saturday, January 10');
    await expectText('105 of 2,000 kcal');
  });
});

describe('the streak', () => {
  async function launchWithStreak(dayCount) {
    const { user, device } = await launchWithEntries([{ date: getPastDate(1) }]);
    await writeDocument(getLoggedDatesPath(user.id), {
      ranges: [{ start: getPastDate(dayCount), end: getPastDate(1) }],
    });
    await expectText(`${dayCount}-day streak`);
    return device;
  }

  test('the server lists the date of a logged food', async () => {
    const { user } = await launchAsNewUser();
    await logBanana();
    const ranges = [{ start: getPastDate(0), end: getPastDate(0) }];
    await waitFor(
      async () => expect(await readDocument(getLoggedDatesPath(user.id))).toEqual({ ranges }),
      { timeout: 90_000 },
    );
  });

  test('it grows offline after a restart, without the history’s entries', async () => {
    const device = await launchWithStreak(900);
    device.network.setOnline(false);
    await launchApp(device);
    await logBanana();
    await expectText('901-day streak');
  });

  test('it shrinks offline when a day’s only entry is deleted', async () => {
    const { user, device } = await launchWithEntries([{}, { date: getPastDate(1) }]);
    await writeDocument(getLoggedDatesPath(user.id), {
      ranges: [{ start: getPastDate(9), end: getPastDate(0) }],
    });
    await expectText('10-day streak');
    await expectText('Lentil soup');
    device.network.setOnline(false);
    await selectDay(getPastDate(1));
    await pressControl('Lentil soup');
    await pressControl('Delete');
    await pressControl('Back to today');
    await expectText('1-day streak');
  });

  test('it shrinks when another device empties a day that this phone has loaded', async () => {
    const { user } = await launchWithEntries([
      { date: getPastDate(1) },
      { id: 'deleted-entry', date: getPastDate(2) },
    ]);
    await selectDay(getPastDate(2));
    await expectText('Lentil soup');
    await pressControl('Back to today');
    await expectDocument(getLoggedDatesPath(user.id), {
      ranges: [{ start: getPastDate(2), end: getPastDate(1) }],
    });
    await expectText('2-day streak');
    await writeDocument(`users/${user.id}/mealEntries/deleted-entry`, {
      id: 'deleted-entry',
      isDeleted: true,
      editedAt: Date.now(),
    });
    await expectText('1-day streak');
  });

  test('a logged day that the phone lacks is not shown as empty offline', async () => {
    const device = await launchWithStreak(5);
    device.network.setOnline(false);
    await selectDay(getPastDate(4));
    await expectText('Needs connection');
    await expectNoText('Nothing logged yet');
  });
});

describe('an entry', () => {
  let user;
  beforeEach(async () => {
    ({ user } = await launchWithEntries([{}]));
  });

  test('can be edited', async () => {
    await pressControl('Lentil soup');
    await fillField('Amount', '½');
    await pressControl('Snack', 'radio');
    await pressControl('Save');
    await expectServerEntries(user, [{ servings: 0.5, slot: 'snack' }]);
  });

  test('can have its typed values corrected', async () => {
    await pressControl('Lentil soup');
    await pressControl('Edit values');
    await fillField('Calories', '350');
    await pressControl('Save');
    await expectServerEntries(user, [{ macros: { kcal: 350, protein: 18 } }]);
  });

  test.each([
    ['Move', [1]],
    ['Copy', [0, 1]],
  ])('%s puts it on another day', async (action, expectedDayOffsets) => {
    await pressControl('Lentil soup');
    await pressControl(action);
    await pressCalendarDate(getPastDate(1));
    await pressControl(new RegExp(`^${action} to lunch on `));
    await expectServerEntries(
      user,
      expectedDayOffsets.map((offset) => ({ date: getPastDate(offset) })),
    );
  });

  test('keeps a changed amount when it is then moved', async () => {
    await pressControl('Lentil soup');
    await fillField('Amount', '2');
    await pressControl('Move');
    await pressCalendarDate(getPastDate(1));
    await pressControl(/^Move to lunch on /);
    await expectServerEntries(user, [{ servings: 2, date: getPastDate(1) }]);
  });

  test('is restored by Undo after a deletion', async () => {
    fireEvent(await findControl('Lentil soup'), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await expectText('Nothing logged yet');
    await pressControl('Undo');
    await expectText('300 of 2,000 kcal');
  });

  test('has its photo deleted from the server when the photo is removed', async () => {
    await pressControl('Lentil soup');
    await attachPhoto();
    await pressControl('Save');
    await expectStored(user, 'media', [{ audience: 'owner' }]);
    await pressControl('Lentil soup');
    await pressControl('Remove photo');
    await pressControl('Save');
    await expectStored(user, 'media', []);
  });
});

describe('a logged product', () => {
  let product;
  beforeEach(async () => {
    await publishFlaggedList();
    product = await createProduct({
      ingredientsText: 'Oats, titanium dioxide',
      nutrition: TEST_NUTRITION,
    });
  });

  test('the flag total names the additive and its food', async () => {
    await launchWithEntries([convertProduct(product)]);
    await pressControl('1 Flagged');
    await expectText('Titanium dioxide');
    await expectText('In Oat bar');
  });

  test('a correction leaves the entry unchanged', async () => {
    await updateDocument(`products/${product.id}`, { 'macrosPerServing.kcal': 999 });
    await launchWithEntries([convertProduct(product)]);
    await pressControl('Oat bar');
    await pressControl('View label');
    await expectLabel('999 kcal');
    await pressControl('Back');
    await expectText('180 of 2,000 kcal');
  });
});

test('on an empty day, "Log meal" stays between the totals and the meals', async () => {
  await launchAsNewUser();
  await expectText('Nothing logged yet');
  const texts = screen.getAllByText(/^(Additives|Log meal|Nothing logged yet)$/);
  expect(texts.map(({ children }) => children[0])).toEqual([
    'Additives',
    'Log meal',
    'Nothing logged yet',
  ]);
});
