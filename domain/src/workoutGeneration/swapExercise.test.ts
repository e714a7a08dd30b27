import {
  buildGenerationInput,
  getBlockExercise,
  requireWorkout,
  type InputOverrides,
} from '../../../test/support/workoutGeneration';
import { EQUIPMENT } from '../accounts';
import { swapExercise } from './swapExercise';

const OVERRIDES: InputOverrides = { equipment: [...EQUIPMENT], finish: 'core' };
const input = buildGenerationInput(OVERRIDES);
const workout = requireWorkout(OVERRIDES);

test('each block can be swapped without changing another', () => {
  const changedIndexes = workout.blocks.map((_block, blockIndex) => {
    const swapped = swapExercise(input, workout, blockIndex).workout;
    return swapped?.blocks.flatMap((block, index) =>
      block === workout.blocks[index] ? [] : index,
    );
  });
  expect(changedIndexes).toEqual(workout.blocks.map((_block, index) => [index]));
});

test('a squat is swapped for another squat', () => {
  const blockIndex = workout.blocks.findIndex(({ section }) => section === 'main');
  const swapped = swapExercise(input, workout, blockIndex).workout;
  const replacement = swapped?.blocks.map(getBlockExercise)[blockIndex];
  expect(replacement?.pattern).toBe('squat');
  expect(replacement?.id).not.toBe(workout.blocks[blockIndex]?.exerciseId);
});

test('the only exercise that the sore areas allow has no alternative', () => {
  const soreBackWorkout = requireWorkout({ soreAreas: ['back'], finish: 'core' });
  const { failure } = swapExercise(input, soreBackWorkout, soreBackWorkout.blocks.length - 1);
  expect(failure).toEqual({ cause: 'noAlternative' });
});

test('a blockIndex outside the workout is refused', () => {
  expect(() => swapExercise(input, workout, 99)).toThrow('blockIndex 99');
});
