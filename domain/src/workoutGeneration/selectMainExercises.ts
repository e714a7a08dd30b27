import type { Exercise, MovementPattern } from '../exercises';
import { isMainCandidate } from './candidates';
import type { GenerationContext } from './context';
import { isTooEasy } from './rankExercises';

/** One position of the main section. */
interface Slot {
  patterns: readonly MovementPattern[];
  /** Marks a basic movement: the patterns that stand in when `patterns` has no candidate. */
  substitutes?: readonly MovementPattern[];
}

/** In descending priority, so that every prefix balances legs, pushing, pulling and core. */
const SLOTS: readonly Slot[] = [
  { patterns: ['squat'], substitutes: ['hipAbduction', 'hipExtension', 'kneeExtension'] },
  { patterns: ['horizontalPush'], substitutes: ['chestFly'] },
  {
    patterns: ['horizontalPull', 'verticalPull'],
    substitutes: ['shoulderRetraction', 'shoulderRotation'],
  },
  { patterns: ['hinge', 'bridge'] },
  { patterns: ['trunkStability', 'trunkFlexion'] },
  { patterns: ['lunge', 'balance'] },
  { patterns: ['verticalPull', 'horizontalPull'] },
  { patterns: ['verticalPush'] },
  // Not a hinge: a deadlift this late would meet a fatigued back.
  { patterns: ['bridge', 'kneeFlexion'] },
  { patterns: ['shoulderRetraction', 'shoulderRotation'] },
  { patterns: ['trunkRotation', 'carry'] },
  { patterns: ['elbowFlexion'] },
  { patterns: ['elbowExtension'] },
  { patterns: ['ankleFlexion'] },
  { patterns: ['hipAbduction'] },
  { patterns: ['chestFly', 'horizontalPush'] },
  { patterns: ['shoulderRaise'] },
  { patterns: ['kneeExtension', 'kneeFlexion'] },
  { patterns: ['trunkFlexion', 'trunkStability'] },
  { patterns: ['hipAdduction', 'hipExtension'] },
  { patterns: ['trunkExtension', 'trunkRotation'] },
  { patterns: ['pullover', 'shrug', 'grip'] },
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
  const candidates = ranked.filter((exercise) => isMainCandidate(exercise, context));
  const suitable = candidates.filter((exercise) => !isTooEasy(exercise, context));
  const selection = new Map<Slot, Exercise>();
  const listOpenSlots = (): Slot[] => SLOTS.filter((slot) => !selection.has(slot));

  function findBest(
    pool: readonly Exercise[],
    patterns: readonly MovementPattern[],
  ): Exercise | undefined {
    const selected = [...selection.values()];
    const matches = pool.filter(
      (exercise) => patterns.includes(exercise.pattern) && !selected.includes(exercise),
    );
    const hasNewPattern = ({ pattern }: Exercise): boolean =>
      selected.every((other) => other.pattern !== pattern);
    return matches.find(hasNewPattern) ?? matches[0];
  }

  /** An easy exercise or a substitute balances a workout better than a missing basic movement. */
  function findFallback({ patterns, substitutes }: Slot): Exercise | undefined {
    return substitutes && (findBest(candidates, patterns) ?? findBest(candidates, substitutes));
  }

  function fillOpenSlots(pool: readonly Exercise[]): void {
    for (const slot of listOpenSlots()) {
      const exercise = findBest(pool, slot.patterns) ?? findFallback(slot);
      if (exercise) selection.set(slot, exercise);
    }
  }

  for (const exercise of modelChoices) {
    const slot = listOpenSlots().find(({ patterns }) => patterns.includes(exercise.pattern));
    if (slot) selection.set(slot, exercise);
  }
  fillOpenSlots(suitable);
  if (selection.size < SUFFICIENT_EXERCISE_COUNT) fillOpenSlots(candidates);
  return [...selection.values()];
}
