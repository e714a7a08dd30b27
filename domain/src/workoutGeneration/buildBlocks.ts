import type { Exercise } from '../exercises';
import { clampValue } from '../numbers';
import {
  estimateWorkoutSeconds,
  type Intensity,
  type WorkoutBlock,
  type WorkoutSection,
} from '../workouts';
import { listBlockExercises } from './blockExercises';
import type { GenerationContext } from './context';
import { fitBlocks, MIN_SETS } from './fitBlocks';
import { prescribeBlock } from './prescribeBlock';
import { rankExercises } from './rankExercises';
import { selectMainExercises } from './selectMainExercises';
import {
  omitUnneededEasyExercises,
  selectFinish,
  selectSupplement,
  selectWarmUp,
} from './selectSupportExercises';
import { getLiftRole } from './setSchemes';
import { sortFloorBlocksLast, sortMainBlocks } from './sortBlocks';

const MAX_MAIN_EXERCISES: Record<Intensity, number> = { gentle: 10, regular: 13, hard: 13 };
/** Later exercises get MIN_SETS, which bounds the volume of a long workout. */
const FULL_VOLUME_EXERCISE_COUNT = 8;
const MIN_BLOCK_COUNT = { warmUp: 3, main: 4, supplement: 1, finish: 2 };
const MIN_SUPPLEMENT_SECONDS = 240;
const MAX_FINISH_EXTENSION_SECONDS = 120;

function getWarmUpShare({ goals, needsLowStrain, isShortWorkout }: GenerationContext): number {
  if (needsLowStrain || goals.includes('mobility')) return 0.17;
  // From 15 minutes, this fits a general warm-up and a drill each for the legs and the arms.
  return isShortWorkout ? 0.15 : 0.12;
}

function getWarmUpSeconds(context: GenerationContext): number {
  return clampValue(context.request.minutes * 60 * getWarmUpShare(context), 90, 480);
}

function getFinishSeconds({ request, goals }: GenerationContext): number {
  if (request.finish === 'none') return 0;
  if (request.finish !== 'cardio') return clampValue(request.minutes * 60 * 0.16, 120, 600);
  const share = goals.includes('endurance') || goals.includes('fatLoss') ? 0.25 : 0.17;
  return clampValue(request.minutes * 60 * share, 120, 1200);
}

function buildMainBlocks(
  selection: readonly Exercise[],
  maxSeconds: number,
  context: GenerationContext,
): WorkoutBlock[] {
  const targets = selection
    .slice(0, MAX_MAIN_EXERCISES[context.intensity])
    .map((exercise, index) => {
      const role = getLiftRole(exercise, index);
      const block = prescribeBlock(exercise, { section: 'main', role }, context);
      return index < FULL_VOLUME_EXERCISE_COUNT ? block : { ...block, sets: MIN_SETS };
    });
  return fitBlocks(targets, maxSeconds, MIN_BLOCK_COUNT.main);
}

function buildSupplementBlocks(
  selection: readonly Exercise[],
  maxSeconds: number,
  context: GenerationContext,
): WorkoutBlock[] {
  if (maxSeconds < MIN_SUPPLEMENT_SECONDS) return [];
  const targets = selection.map((exercise) => {
    const block = prescribeBlock(exercise, { section: 'main', role: 'accessory' }, context);
    return exercise.category === 'cardio' ? block : { ...block, sets: MIN_SETS };
  });
  return fitBlocks(targets, maxSeconds, MIN_BLOCK_COUNT.supplement);
}

/** Selects every section and fits it to the time. The caller validates the result. */
export function buildBlocks(
  candidates: readonly Exercise[],
  modelChoices: readonly Exercise[],
  context: GenerationContext,
): WorkoutBlock[] {
  const { minutes, finish } = context.request;
  const ranked = rankExercises(candidates, context);
  const prescribeAll = (exercises: Exercise[], section: WorkoutSection): WorkoutBlock[] =>
    exercises.map((exercise) => prescribeBlock(exercise, { section, role: 'accessory' }, context));
  const warmUpSeconds = getWarmUpSeconds(context);
  const finishSeconds = getFinishSeconds(context);
  let remainingSeconds = minutes * 60 - warmUpSeconds;

  const selection = selectMainExercises(ranked, modelChoices, context);
  const mainBlocks = buildMainBlocks(selection, remainingSeconds - finishSeconds, context);
  const main = listBlockExercises(mainBlocks);
  remainingSeconds -= estimateWorkoutSeconds(mainBlocks);

  const pool = omitUnneededEasyExercises(ranked, context);
  const finishBlocks = fitBlocks(
    prescribeAll(selectFinish(pool, main, finish), 'finish'),
    Math.min(remainingSeconds, finishSeconds + MAX_FINISH_EXTENSION_SECONDS),
    MIN_BLOCK_COUNT.finish,
  );
  remainingSeconds -= estimateWorkoutSeconds(finishBlocks);

  const warmUp = selectWarmUp(pool, main);
  const used = [...warmUp, ...listBlockExercises(finishBlocks)];
  const unused = pool.filter((exercise) => !used.includes(exercise));
  const supplement = selectSupplement(unused, main, finish);
  const supplementBlocks = buildSupplementBlocks(supplement, remainingSeconds, context);
  remainingSeconds -= estimateWorkoutSeconds(supplementBlocks);

  // The warm-up is fitted last because its short drills can use whatever time remains.
  const warmUpBlocks = fitBlocks(
    prescribeAll(warmUp, 'warmUp'),
    warmUpSeconds + remainingSeconds,
    MIN_BLOCK_COUNT.warmUp,
  );
  return [
    ...sortFloorBlocksLast(warmUpBlocks),
    ...sortMainBlocks([...mainBlocks, ...supplementBlocks]),
    ...sortFloorBlocksLast(finishBlocks),
  ];
}
