import { expectStored, expectText, findControl, pressControl } from '../../support/app';
import { buildStrongExport } from '../../support/workoutExports';
import { openTrain } from './workoutSupport';

async function pickExport(text) {
  const { user, device } = await openTrain();
  jest.spyOn(device.documents, 'pickTextFile').mockResolvedValue({ name: 'strong.csv', text });
  await pressControl('Import from Strong or Hevy');
  await pressControl('Choose CSV file');
  return { user, device };
}

test('imported workouts appear in the history', async () => {
  await pickExport(buildStrongExport(2));
  await pressControl('lb', 'radio');
  await pressControl('Import 2 workouts');
  await pressControl('Done');
  expect(await findControl('Full body, Yesterday')).toBeOnTheScreen();
});

test('a file without a unit is not imported before the user names one', async () => {
  await pickExport(buildStrongExport(2));
  expect(await findControl('Import 2 workouts')).toBeDisabled();
});

test('an unreadable file names the row and the cause, and imports nothing', async () => {
  const { user } = await pickExport(
    `${buildStrongExport(1)}\n2026-03-02 18:00:00,Legs,50m,Squat,1,heavy,5`,
  );
  await expectText('Row 22: “heavy” isn’t valid for “Weight”. Nothing was imported.');
  await expectStored(user, 'workoutLogs', []);
});

test('offline, an import says that it needs a connection and keeps the preview', async () => {
  const { device } = await pickExport(buildStrongExport(2));
  await pressControl('lb', 'radio');
  device.network.setOnline(false);
  await pressControl('Import 2 workouts');
  await expectText('Needs connection');
  await expectText('Strong export');
});
