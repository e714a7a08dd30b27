import type { Exercise, MovementPattern } from '../exercises';
import { isMainCandidate } from './candidates';
import type { GenerationContext } from './context';
import { isTooEasy } from './rankExercises';

/** The movement patterns that may fill one position of the main section. */
type Slot = readonly MovementPattern[];

/** In descending priority, so that every prefix balances legs, pushing, pulling and core. */
const SLOTS: readonly Slot[] = [
  ['squat'],
  ['horizontalPush'],
  ['horizontalPull', 'verticalPull'],
  ['hinge', 'bridge'],
  ['trunkStability', 'trunkFlexion'],
  ['lunge', 'balance'],
  ['verticalPull', 'horizontalPull'],
  ['verticalPush'],
  ['bridge', 'hinge', 'kneeFlexion'],
  ['shoulderRetraction', 'shoulderRotation'],
  ['trunkRotation', 'carry'],
  ['elbowFlexion'],
  ['elbowExtension'],
  ['ankleFlexion'],
  ['hipAbduction'],
  ['chestFly', 'horizontalPush'],
  ['shoulderRaise'],
  ['kneeExtension', 'kneeFlexion'],
  ['trunkFlexion', 'trunkStability'],
  ['hipAdduction', 'hipExtension'],
  ['trunkExtension', 'trunkRotation'],
  ['pullover', 'shrug', 'grip'],
];

/** With fewer exercises than this at the user's level, easier ones fill the open slots. */
const SUFFICIENT_EXERCISE_COUNT = 5;

/**
 * Returns main exercises in descending priority: `modelChoices` first, then the best of `ranked`
 * for each open slot. A choice without an open slot is dropped, so no pattern dominates.
 */
export function selectMainExercises(
  ranked: readonly Exercise[],
  modelChoices: readonly Exercise[],
  context: GenerationContext,
): Exercise[] {
  const selection = new Map<Slot, Exercise>();
  const listOpenSlots = (): Slot[] => SLOTS.filter((slot) => !selection.has(slot));

  function fillOpenSlots(pool: readonly Exercise[]): void {
    for (const slot of listOpenSlots()) {
      const selected = [...selection.values()];
      const matches = pool.filter(
        (exercise) => slot.includes(exercise.pattern) && !selected.includes(exercise),
      );
      const hasNewPattern = ({ pattern }: Exercise): boolean =>
        selected.every((other) => other.pattern !== pattern);
      const exercise = matches.find(hasNewPattern) ?? matches[0];
      if (exercise) selection.set(slot, exercise);
    }
  }

  for (const exercise of modelChoices) {
    const slot = listOpenSlots().find((patterns) => patterns.includes(exercise.pattern));
    if (slot) selection.set(slot, exercise);
  }
  const candidates = ranked.filter((exercise) => isMainCandidate(exercise, context));
  fillOpenSlots(candidates.filter((exercise) => !isTooEasy(exercise, context)));
  if (selection.size < SUFFICIENT_EXERCISE_COUNT) fillOpenSlots(candidates);
  return [...selection.values()];
}
