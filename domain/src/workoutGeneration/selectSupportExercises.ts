import { suitsBeginners, type Exercise, type MovementPattern } from '../exercises';
import type { Finish } from '../workouts';
import type { GenerationContext } from './context';
import { isTooEasy } from './rankExercises';

const SUFFICIENT_CHOICE_COUNT = 3;
const MAX_WARM_UP_DRILLS = 5;
const MAX_STRETCHES = 9;
const MAX_INTERVAL_EXERCISES = 3;

function filterByPattern(exercises: readonly Exercise[], pattern: MovementPattern): Exercise[] {
  return exercises.filter((exercise) => exercise.pattern === pattern);
}

/** Keeps exercises below the user's level only for patterns with few other choices. */
export function omitUnneededEasyExercises(
  ranked: readonly Exercise[],
  context: GenerationContext,
): Exercise[] {
  const suitable = ranked.filter((exercise) => !isTooEasy(exercise, context));
  return ranked.filter(
    (exercise) =>
      !isTooEasy(exercise, context) ||
      filterByPattern(suitable, exercise.pattern).length < SUFFICIENT_CHOICE_COUNT,
  );
}

/** Returns one exercise of `pool` for each muscle of `main` in turn, then the rest of `pool`. */
function sortByMuscleCoverage(pool: readonly Exercise[], main: readonly Exercise[]): Exercise[] {
  const leadingMuscles = main.flatMap(({ primaryMuscles }) => primaryMuscles.slice(0, 1));
  const allMuscles = main.flatMap(({ primaryMuscles }) => primaryMuscles);
  const matches: Exercise[] = [];
  for (const muscle of new Set([...leadingMuscles, ...allMuscles])) {
    const coversMuscle = ({ primaryMuscles }: Exercise): boolean => primaryMuscles.includes(muscle);
    const match = pool.find(coversMuscle);
    if (match && !matches.some(coversMuscle)) matches.push(match);
  }
  return [...new Set([...matches, ...pool])];
}

/** Returns one steady exercise or several interval exercises, whichever ranks first. */
function selectCardio(ranked: readonly Exercise[]): Exercise[] {
  const best = ranked.find(({ category }) => category === 'cardio');
  if (best?.pattern === 'steadyCardio') return [best];
  return filterByPattern(ranked, 'intervalCardio').slice(0, MAX_INTERVAL_EXERCISES);
}

/** Returns the best exercise of each core pattern, then the others. */
function selectCore(ranked: readonly Exercise[]): Exercise[] {
  const core = ranked.filter(({ category }) => category === 'core');
  const best = core.filter((exercise) => filterByPattern(core, exercise.pattern)[0] === exercise);
  return [...new Set([...best, ...core])];
}

/** Returns at most one stretch for each leading muscle, so no two are variants of each other. */
function selectStretches(ranked: readonly Exercise[], main: readonly Exercise[]): Exercise[] {
  const stretches = sortByMuscleCoverage(filterByPattern(ranked, 'stretch'), main);
  const leadingMuscles = stretches.map(({ primaryMuscles }) => primaryMuscles[0]);
  return stretches
    .filter(({ primaryMuscles }, index) => leadingMuscles.indexOf(primaryMuscles[0]) === index)
    .slice(0, MAX_STRETCHES);
}

/** Returns one exercise that raises the pulse, then drills for the muscles of `main`. */
export function selectWarmUp(ranked: readonly Exercise[], main: readonly Exercise[]): Exercise[] {
  const drills = sortByMuscleCoverage(filterByPattern(ranked, 'mobility'), main);
  return [
    ...filterByPattern(ranked, 'generalWarmUp').slice(0, 1),
    ...drills.slice(0, MAX_WARM_UP_DRILLS),
  ];
}

export function selectFinish(
  ranked: readonly Exercise[],
  main: readonly Exercise[],
  finish: Finish,
): Exercise[] {
  switch (finish) {
    case 'cardio':
      return selectCardio(ranked);
    case 'core':
      return selectCore(ranked);
    case 'stretch':
      return selectStretches(ranked, main);
    case 'none':
      return [];
  }
}

/** Returns low-impact work for the time that remains once the strength volume is at its limit. */
export function selectSupplement(
  ranked: readonly Exercise[],
  main: readonly Exercise[],
  finish: Finish,
): Exercise[] {
  const easy = ranked.filter((exercise) => exercise.impact === 'low' && suitsBeginners(exercise));
  const cardio = [
    ...filterByPattern(easy, 'steadyCardio').slice(0, 1),
    ...filterByPattern(easy, 'intervalCardio').slice(0, MAX_INTERVAL_EXERCISES),
  ];
  // Static stretches belong after the last effort, so an active finish has none before it.
  const hasActiveFinish = finish === 'cardio' || finish === 'core';
  return [
    ...cardio.slice(0, 1),
    ...(hasActiveFinish ? [] : selectStretches(easy, main)),
    ...filterByPattern(easy, 'mobility'),
    ...cardio.slice(1),
  ];
}
