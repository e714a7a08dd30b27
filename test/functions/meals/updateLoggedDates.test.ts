import { updateLoggedDates } from '@fuelmark/backend/src/meals/updateLoggedDates';
import { listLocalDates } from '@fuelmark/domain/dates';
import { getLoggedDatesPath } from '@fuelmark/domain/meals';
import { createUser, readDocument, writeDocument } from '../../support/functions';
import { buildTestEntry } from '../../support/meals';

const DATE = '2027-01-10';
const CREATION = { previousDate: null, currentDate: DATE };
const DELETION = { previousDate: DATE, currentDate: null };

let user;
beforeEach(async () => {
  user = await createUser();
});

const readRanges = async () => (await readDocument(getLoggedDatesPath(user.id)))?.ranges;

async function saveEntry(id, date, previousDate = null) {
  await writeDocument(`users/${user.id}/mealEntries/${id}`, buildTestEntry({ id, date }));
  await updateLoggedDates(user.id, { previousDate, currentDate: date });
}

async function deleteEntry(id) {
  await writeDocument(`users/${user.id}/mealEntries/${id}`, {
    id,
    editedAt: Date.now(),
    isDeleted: true,
  });
  await updateLoggedDates(user.id, DELETION);
}

test('concurrent entries on consecutive dates form one range', async () => {
  await Promise.all(listLocalDates(DATE, 5).map((date) => saveEntry(date, date)));
  expect(await readRanges()).toEqual([{ start: DATE, end: '2027-01-14' }]);
});

test('deleting the only entry of a date removes the date', async () => {
  await saveEntry('soup', DATE);
  await deleteEntry('soup');
  expect(await readRanges()).toEqual([]);
});

test('deleting one of two entries keeps the date', async () => {
  await saveEntry('soup', DATE);
  await saveEntry('bread', DATE);
  await deleteEntry('soup');
  expect(await readRanges()).toEqual([{ start: DATE, end: DATE }]);
});

test('moving an entry moves its date', async () => {
  await saveEntry('soup', '2027-01-05');
  await saveEntry('soup', DATE, '2027-01-05');
  expect(await readRanges()).toEqual([{ start: DATE, end: DATE }]);
});

test('a creation event that repeats after the deletion does not restore the date', async () => {
  await saveEntry('soup', DATE);
  await deleteEntry('soup');
  await updateLoggedDates(user.id, CREATION);
  expect(await readRanges()).toEqual([]);
});

test('a date that does not exist is ignored', async () => {
  await saveEntry('soup', '2027-13-45');
  expect(await readRanges()).toBeUndefined();
});

test('a late event writes nothing for an account that is being deleted', async () => {
  user = await createUser({ isActive: false });
  await saveEntry('soup', DATE);
  expect(await readRanges()).toBeUndefined();
});
