import {
  type ExerciseReference,
  listWarmUpSets,
  type LoadUnit,
  type LoggedExercise,
  type LoggedSet,
  MAX_SETS_PER_EXERCISE,
  type WorkoutBlock,
  type WorkoutSection,
} from '../workouts';
import { createDraftSet, type DraftSet, EMPTY_SET, findSetError, resolveSet } from './draftSet';

const DEFAULT_REST_SECONDS = 90;
const DEFAULT_SET_COUNT = 3;
export const DEFAULT_HOLD_SECONDS = 30;

/** An exercise while it is edited, in the active workout or in the log form. */
export interface DraftExercise extends ExerciseReference {
  /** Unique within its workout, which can hold one exercise twice. */
  key: number;
  section: WorkoutSection;
  isEachSide: boolean;
  restSeconds: number;
  /** The unit of its typed loads. */
  unit: LoadUnit;
  isExpanded: boolean;
  sets: DraftSet[];
}

/** What the catalog, the history and the preferences say about one exercise. */
export interface ExerciseDefaults {
  unit: LoadUnit;
  isEachSide: boolean;
  /** null until the user has chosen a rest for this exercise. */
  restSeconds: number | null;
  lastSets: readonly LoggedSet[];
}

export function isWarmUpSet({ type }: LoggedSet): boolean {
  return type === 'warmUp';
}

export function getDefaultSetCount({ tracking }: ExerciseReference): number {
  return tracking === 'distanceAndTime' ? 1 : DEFAULT_SET_COUNT;
}

export function getDefaultRestSeconds({ restSeconds }: ExerciseDefaults): number {
  return restSeconds ?? DEFAULT_REST_SECONDS;
}

/** A hold starts with a duration, so that its countdown works without typing. */
function listDefaultSets(reference: ExerciseReference): LoggedSet[] {
  const isHold = reference.tracking === 'time' || reference.tracking === 'loadAndTime';
  const set = { ...EMPTY_SET, seconds: isHold ? DEFAULT_HOLD_SECONDS : null };
  return Array<LoggedSet>(getDefaultSetCount(reference)).fill(set);
}

/** Prefills `sets`, which default to last time's. appendExercises assigns the key. */
export function createDraftExercise(
  reference: ExerciseReference,
  defaults: ExerciseDefaults,
  sets = defaults.lastSets,
): DraftExercise {
  return {
    key: 0,
    exerciseId: reference.exerciseId,
    name: reference.name,
    tracking: reference.tracking,
    section: 'main',
    isEachSide: defaults.isEachSide,
    restSeconds: getDefaultRestSeconds(defaults),
    unit: defaults.unit,
    isExpanded: true,
    sets: (sets.length > 0 ? sets : listDefaultSets(reference))
      .slice(0, MAX_SETS_PER_EXERCISE)
      .map(createDraftSet),
  };
}

/** Its sets count as completed, so that editing one is not carried to the others. */
export function createDraftFromLog(
  exercise: LoggedExercise,
  defaults: ExerciseDefaults,
): DraftExercise {
  const draft = createDraftExercise(exercise, defaults, exercise.sets);
  return { ...draft, sets: draft.sets.map((set) => ({ ...set, isCompleted: true })) };
}

/** Prefills what `block` prescribes, and last time's values where it prescribes nothing. */
export function createDraftFromBlock(
  block: WorkoutBlock,
  defaults: ExerciseDefaults,
): DraftExercise {
  const lastSets = defaults.lastSets.filter((set) => !isWarmUpSet(set));
  const workingSets = Array.from({ length: block.sets }, (_, index): LoggedSet => {
    const lastSet = lastSets[index] ?? lastSets.at(-1) ?? EMPTY_SET;
    return {
      type: 'normal',
      reps: block.reps ?? lastSet.reps,
      seconds: block.seconds ?? lastSet.seconds,
      load: block.load ?? lastSet.load,
      // Last time's distance does not apply to a prescribed duration.
      distance: block.seconds === null ? lastSet.distance : null,
    };
  });
  const warmUpSets = listWarmUpSets({ ...block, load: workingSets[0]?.load ?? null });
  const { section, isEachSide, restSeconds } = block;
  const draft = createDraftExercise(block, defaults, [...warmUpSets, ...workingSets]);
  return { ...draft, section, isEachSide, restSeconds };
}

/** Pairs each set with last time's set at the same index, warm-up and working sets separately. */
export function listPreviousSets(
  { sets }: DraftExercise,
  lastSets: readonly LoggedSet[],
): (LoggedSet | null)[] {
  const warmUpSets = lastSets.filter(isWarmUpSet);
  const workingSets = lastSets.filter((set) => !isWarmUpSet(set));
  return sets.map(
    ({ initial }) => (isWarmUpSet(initial) ? warmUpSets : workingSets).shift() ?? null,
  );
}

export function isExerciseCompleted({ sets }: DraftExercise): boolean {
  return sets.every(({ isCompleted }) => isCompleted);
}

export function hasSetError({ sets }: DraftExercise): boolean {
  return sets.some((set) => findSetError(set) !== null);
}

export function resolveExercise(draft: DraftExercise): LoggedExercise {
  const { exerciseId, name, tracking, sets, unit } = draft;
  return { exerciseId, name, tracking, sets: sets.map((set) => resolveSet(set, unit)) };
}

/** Returns only the completed sets, and only the exercises that have one. */
export function selectCompletedSets(drafts: readonly DraftExercise[]): DraftExercise[] {
  return drafts
    .map((draft) => ({ ...draft, sets: draft.sets.filter(({ isCompleted }) => isCompleted) }))
    .filter(({ sets }) => sets.length > 0);
}

/** Returns the number of the set at `index`, counting from 1 and without warm-up sets. */
export function getSetNumber(sets: readonly LoggedSet[], index: number): number {
  return sets.slice(0, index + 1).filter((set) => !isWarmUpSet(set)).length;
}

export function countSets(drafts: readonly DraftExercise[]): {
  completedCount: number;
  totalCount: number;
} {
  const sets = drafts.flatMap((draft) => draft.sets);
  return {
    completedCount: sets.filter(({ isCompleted }) => isCompleted).length,
    totalCount: sets.length,
  };
}
