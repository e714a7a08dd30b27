import { HOUR_MS, SECOND_MS, toLocalDate } from '../dates';
import { clampValue } from '../numbers';
import type { RecordDraft } from '../sync';
import { buildLogExerciseFields, type WorkoutLog } from '../workouts';
import {
  type DraftExercise,
  isExerciseCompleted,
  resolveExercise,
  selectCompletedSets,
} from './draftExercise';
import { appendExercises, updateByKey, updateSet } from './editExercise';

/** After this long without a completed set, the user is taken to have forgotten to finish. */
const MAX_IDLE_MS = 3 * HOUR_MS;

export interface SetAddress {
  exerciseKey: number;
  setKey: number;
}

/** Stores its end time instead of counting, so that it keeps time while the app is suspended. */
export type WorkoutTimer = { endsAt: number; durationSeconds: number } & (
  { kind: 'rest' } | { kind: 'set' | 'firstSide' | 'secondSide'; address: SetAddress }
);

export interface ActiveWorkout {
  /** Becomes the log's id, so that finishing twice writes one log. */
  id: string;
  title: string;
  notes: string;
  workoutId: string | null;
  startedAt: number;
  lastSetAt: number | null;
  exercises: DraftExercise[];
  timer: WorkoutTimer | null;
}

export type WorkoutPlan = Pick<ActiveWorkout, 'id' | 'title' | 'workoutId' | 'exercises'>;

export function createActiveWorkout(plan: WorkoutPlan, now: number): ActiveWorkout {
  const exercises = plan.exercises.map((draft, index) => ({ ...draft, isExpanded: index === 0 }));
  return {
    ...plan,
    exercises: appendExercises([], exercises),
    notes: '',
    startedAt: now,
    lastSetAt: null,
    timer: null,
  };
}

function getTimerPeriod(durationSeconds: number, now: number): Omit<WorkoutTimer, 'kind'> {
  return { durationSeconds, endsAt: now + durationSeconds * SECOND_MS };
}

function markSet(
  { exercises }: ActiveWorkout,
  { exerciseKey, setKey }: SetAddress,
  isCompleted: boolean,
): DraftExercise[] {
  return updateByKey(exercises, exerciseKey, (exercise) =>
    updateSet(exercise, setKey, (set) => ({ ...set, isCompleted })),
  );
}

/** Returns the exercise to perform next: the first unfinished one, preferring an expanded one. */
export function findCurrentExercise(exercises: readonly DraftExercise[]): DraftExercise | null {
  const unfinished = exercises.filter((exercise) => !isExerciseCompleted(exercise));
  return unfinished.find(({ isExpanded }) => isExpanded) ?? unfinished[0] ?? null;
}

/** Starts the rest. After an exercise's last set, collapses it and expands the next one. */
export function completeSet(
  workout: ActiveWorkout,
  address: SetAddress,
  now: number,
): ActiveWorkout {
  let exercises = markSet(workout, address, true);
  const index = exercises.findIndex(({ key }) => key === address.exerciseKey);
  const exercise = exercises[index];
  // The exercise of a running countdown can have been removed.
  if (!exercise) return { ...workout, timer: null };

  const next = findCurrentExercise([...exercises.slice(index), ...exercises.slice(0, index)]);
  if (next && isExerciseCompleted(exercise)) {
    exercises = updateByKey(exercises, exercise.key, (draft) => ({ ...draft, isExpanded: false }));
    exercises = updateByKey(exercises, next.key, (draft) => ({ ...draft, isExpanded: true }));
  }
  const rest = { kind: 'rest', ...getTimerPeriod(exercise.restSeconds, now) } as const;
  return { ...workout, exercises, lastSetAt: now, timer: exercise.restSeconds > 0 ? rest : null };
}

export function reopenSet(workout: ActiveWorkout, address: SetAddress): ActiveWorkout {
  const timer = workout.timer?.kind === 'rest' ? null : workout.timer;
  return { ...workout, exercises: markSet(workout, address, false), timer };
}

/** Starts a timed set. With `isEachSide`, the countdown runs once for each side. */
export function startCountdown(
  workout: ActiveWorkout,
  address: SetAddress,
  durationSeconds: number,
  now: number,
): ActiveWorkout {
  const exercise = workout.exercises.find(({ key }) => key === address.exerciseKey);
  const kind = exercise?.isEachSide ? 'firstSide' : 'set';
  return { ...workout, timer: { kind, address, ...getTimerPeriod(durationSeconds, now) } };
}

export function stopTimer(workout: ActiveWorkout): ActiveWorkout {
  return { ...workout, timer: null };
}

export function adjustTimer(workout: ActiveWorkout, seconds: number, now: number): ActiveWorkout {
  if (!workout.timer) return workout;
  const endsAt = workout.timer.endsAt + seconds * SECOND_MS;
  const durationSeconds = workout.timer.durationSeconds + seconds;
  return { ...workout, timer: endsAt > now ? { ...workout.timer, endsAt, durationSeconds } : null };
}

/** Applies every timer that has ended by `now`: a countdown completes its set and starts the rest. */
export function advanceTimer(workout: ActiveWorkout, now: number): ActiveWorkout {
  const { timer } = workout;
  if (!timer || timer.endsAt > now) return workout;
  if (timer.kind === 'rest') return stopTimer(workout);
  if (timer.kind === 'firstSide') {
    const period = getTimerPeriod(timer.durationSeconds, timer.endsAt);
    return advanceTimer({ ...workout, timer: { ...timer, ...period, kind: 'secondSide' } }, now);
  }
  return advanceTimer(completeSet(workout, timer.address, timer.endsAt), now);
}

export function getElapsedSeconds({ startedAt }: ActiveWorkout, now: number): number {
  return Math.max(0, Math.floor((now - startedAt) / SECOND_MS));
}

export function getRemainingSeconds(
  { endsAt, durationSeconds }: WorkoutTimer,
  now: number,
): number {
  return clampValue(Math.ceil((endsAt - now) / SECOND_MS), 0, durationSeconds);
}

/** Returns the log of the completed sets. After MAX_IDLE_MS, it ends at the last of them. */
export function finishWorkout(workout: ActiveWorkout, now: number): RecordDraft<WorkoutLog> {
  const { id, title, notes, workoutId, startedAt, lastSetAt } = workout;
  const isIdle = lastSetAt !== null && now - lastSetAt > MAX_IDLE_MS;
  return {
    id,
    title,
    notes,
    workoutId,
    date: toLocalDate(startedAt),
    startedAt,
    endedAt: Math.max(startedAt, isIdle ? lastSetAt : now),
    ...buildLogExerciseFields(selectCompletedSets(workout.exercises).map(resolveExercise)),
  };
}
