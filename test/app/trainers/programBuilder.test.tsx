import { expectText, fillField, findControl, pressControl } from '../../support/app';
import { createUser, readDocument, TRAINER } from '../../support/server';
import { buildWeek } from '../../support/trainers';
import { createTrainerWithProgram, openDashboard } from './trainerSupport';

/** Opens a saved program of one week, `a------`, on the builder's step for weeks. */
async function openWeeksStep() {
  const { trainer, program } = await createTrainerWithProgram();
  const device = await openDashboard(trainer);
  await pressControl('Programs', 'radio');
  await pressControl(program.name);
  await pressControl('Program options');
  await pressControl('Edit');
  await pressControl('Next');
  await pressControl('Next');
  return { trainer, program, device };
}

async function saveProgram({ id }) {
  await pressControl('Next');
  await pressControl('Save program');
  await expectText('Program saved');
  return readDocument(`programs/${id}`);
}

test('a trainer builds a program from nothing', async () => {
  await openDashboard(await createUser(TRAINER));
  await pressControl('Build a program');
  await fillField('Program name', 'First steps');
  await pressControl('Next');
  await pressControl('Add a workout');
  await pressControl('Add exercises');
  await fillField('Search exercises', 'goblet squat');
  await pressControl('Goblet squat', 'checkbox');
  await pressControl(/^Add 1/);
  await pressControl('Done');
  await pressControl('Next');
  await pressControl('Day 2 · Rest');
  await pressControl('Workout 1');
  await pressControl('Next');
  await pressControl('Save program');
  await findControl('Assign to clients');
  await expectText('Day 2 · Workout 1');
});

test('an incomplete step says what it lacks', async () => {
  await openDashboard(await createUser(TRAINER));
  await pressControl('Build a program');
  await pressControl('Next');
  await expectText('Give the program a name.');
});

test.each([
  ['a week is duplicated', ['Duplicate week'], ['a------', 'a------']],
  ['a day is moved', ['Options for Week 1, day 1', 'Move later'], ['-a-----']],
  ['a week is moved', ['Add a week', 'Options for Week 2', 'Move earlier'], ['-------', 'a------']],
])('%s', async (_title, buttonLabels, expectedWeeks) => {
  const { program } = await openWeeksStep();
  for (const label of buttonLabels) await pressControl(label);
  expect((await saveProgram(program)).weeks).toEqual(expectedWeeks.map(buildWeek));
});

test('a day is copied to another day', async () => {
  const { program } = await openWeeksStep();
  await pressControl('Options for Week 1, day 1');
  await pressControl('Copy to other days');
  await pressControl('Day 5', 'checkbox');
  await pressControl('Copy to 1 day');
  expect((await saveProgram(program)).weeks).toEqual([buildWeek('a---a--')]);
});

test('editing one day leaves the other days of that workout', async () => {
  await openWeeksStep();
  await pressControl('Duplicate week');
  await pressControl('Options for Week 2, day 1');
  await pressControl('Edit for this day only');
  await fillField('Workout name', 'Heavy squats');
  await pressControl('Done');
  await expectText('Day 1 · Heavy squats');
  await pressControl('Week 1', 'radio');
  await expectText('Day 1 · Squat day');
});

test('Save reports a workout that was emptied after its step', async () => {
  await openWeeksStep();
  await pressControl('Options for Week 1, day 1');
  await pressControl('Edit for this day only');
  await pressControl('Options for Barbell back squat');
  await pressControl('Remove exercise');
  await pressControl('Back');
  await pressControl('Next');
  await pressControl('Save program');
  await expectText('Every workout needs at least one exercise.');
});

test('a draft survives a restart, on the step where it was left', async () => {
  const { trainer, device } = await openWeeksStep();
  await pressControl('Day 3 · Rest');
  await pressControl('Bench day');

  await openDashboard(trainer, device);
  await pressControl('Programs', 'radio');
  await expectText('Your programs');
  await pressControl('Base strength');
  await pressControl('Continue');

  await expectText('Plan the weeks');
  await expectText('Day 3 · Bench day');
});

test('a save that fails offline keeps the draft for a retry', async () => {
  const { device, program } = await openWeeksStep();
  await pressControl('Add a week');
  await pressControl('Next');
  device.network.setOnline(false);
  await pressControl('Save program');
  await expectText('Needs connection');
  device.network.setOnline(true);
  await pressControl('Back');
  expect((await saveProgram(program)).weeks).toHaveLength(2);
});
