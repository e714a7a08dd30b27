import { findExerciseByName } from '@fuelmark/domain/exercises';
import { screen, waitFor } from '@testing-library/react-native';
import {
  expectText,
  findControl,
  launchAsNewUser,
  pressControl,
  setControlValue,
} from '../../support/app';
import { PRO, readCollection, writeDocument } from '../../support/server';
import { pressGenerateCard } from './proSupport';

async function openGenerate(profile = {}) {
  const app = await launchAsNewUser({ ...PRO, ...profile });
  await pressGenerateCard();
  return app;
}

async function openGeneratedWorkout() {
  const app = await openGenerate();
  await pressControl('Generate workout');
  await expectText('Your workout');
  return app;
}

function listExerciseNames() {
  return screen
    .getAllByLabelText(/^Swap /)
    .map(({ props }) => props.accessibilityLabel.replace('Swap ', ''));
}

test('acceptance check 5: a workout fits 35 minutes, spares sore shoulders, ends with cardio and regenerates', async () => {
  await openGenerate();
  await pressControl('Longer');
  await expectText('35 min');
  await pressControl('Dumbbells', 'checkbox');
  await pressControl('Shoulders', 'checkbox');
  await pressControl('Cardio', 'radio');
  await pressControl('Generate workout');
  await expectText('Your workout');

  const [totalBadge] = screen.getAllByText(/^\d+ min$/);
  const names = listExerciseNames();
  const exercises = names.map((name) => findExerciseByName(name));
  expect(parseInt(totalBadge.props.children, 10)).toBeLessThanOrEqual(35);
  expect(exercises.flatMap(({ loadedAreas }) => loadedAreas)).not.toContain('shoulders');
  expect(exercises.at(-1).category).toBe('cardio');

  await pressControl('Regenerate');
  await waitFor(() => expect(listExerciseNames()).not.toEqual(names));
});

test('saved injuries are preselected every time', async () => {
  await openGenerate({ injuries: ['knees'] });
  await pressControl('Knees', 'checkbox');
  await pressControl('Back');
  await pressGenerateCard();
  expect(await findControl('Knees', 'checkbox')).toBeChecked();
});

test('a swap replaces one exercise', async () => {
  await openGeneratedWorkout();
  const [firstName, ...otherNames] = listExerciseNames();
  await pressControl(`Swap ${firstName}`);
  await waitFor(() => expect(listExerciseNames()).not.toContain(firstName));
  expect(listExerciseNames().slice(1)).toEqual(otherNames);
});

test('Save stores the workout on screen', async () => {
  const { user } = await openGeneratedWorkout();
  await pressControl('Save');
  await expectText('Saved');
  const [workout] = await readCollection(`users/${user.id}/workouts`);
  expect(workout.blocks.map(({ name }) => name)).toEqual(listExerciseNames());
});

test('Save is offered again after Regenerate', async () => {
  await openGeneratedWorkout();
  await pressControl('Save');
  await expectText('Saved');
  await pressControl('Regenerate');
  await expectText('Save');
});

test('a generated workout starts without a connection', async () => {
  const { device } = await openGeneratedWorkout();
  const [firstName] = listExerciseNames();
  device.network.setOnline(false);
  await pressControl('Start');
  await findControl('Finish');
  await expectText(firstName);
});

test('a request that cannot fill its time offers a duration that works', async () => {
  await openGenerate({ injuries: ['shoulders', 'hips', 'knees'] });
  await setControlValue('Minutes', 120);
  await pressControl('Generate workout');
  await pressControl(/^Use \d+ min$/);
  await pressControl('Generate workout');
  await expectText('Your workout');
});

test('the 61st request of an hour shows "Try again shortly"', async () => {
  const { user } = await openGenerate();
  const requests = Array(60).fill({ id: 'usage', kind: 'workout', at: Date.now() });
  await writeDocument(`users/${user.id}/aiUsage/lastHour`, { requests });
  await pressControl('Generate workout');
  await expectText('Try again shortly');
});

test('Generate shows "Needs connection" offline', async () => {
  const { device } = await openGenerate();
  device.network.setOnline(false);
  await expectText('Needs connection');
  expect(await findControl('Generate workout')).toBeDisabled();
});
