import { DAY_MS } from '@fuelmark/domain/dates';
import { formatDate } from '@fuelmark/frontend/src/i18n/format';
import { focusManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { launchApp, pressControl } from '../../support/app';
import { createDevice } from '../../support/device';
import { getPastDate } from '../../support/getPastDate';
import { buildTestEntry } from '../../support/meals';
import { createUser, readCollection, writeDocument } from '../../support/server';

/** Starts the app for a new user whose entries have `entryOverrides`. */
export async function launchWithEntries(entryOverrides) {
  const user = await createUser();
  for (const [index, overrides] of entryOverrides.entries()) {
    const entry = buildTestEntry({
      userId: user.id,
      loggedAt: Date.now() - DAY_MS + index,
      ...overrides,
    });
    await writeDocument(`users/${user.id}/mealEntries/${entry.id}`, entry);
  }
  return { user, device: await launchApp(createDevice(), user) };
}

/** Waits until the server's entries, in the order of logging, match `expected`. */
export function expectServerEntries(user, expected) {
  return waitFor(async () => {
    const entries = (await readCollection(`users/${user.id}/mealEntries`))
      .filter(({ isDeleted }) => !isDeleted)
      .sort((first, second) => first.loggedAt - second.loggedAt);
    expect(entries).toMatchObject(expected);
  });
}

/** Presses `date` in the open calendar, which shows the current month. */
export async function pressCalendarDate(date) {
  if (date.slice(0, 7) !== getPastDate(0).slice(0, 7)) await pressControl('Previous month');
  await pressControl(new RegExp(`^${formatDate(date, 'weekdayMonthDay')}(, logged)?$`));
}

export async function selectDay(date) {
  await pressControl('Choose a day');
  await pressCalendarDate(date);
}

export function resumeApp() {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
}
