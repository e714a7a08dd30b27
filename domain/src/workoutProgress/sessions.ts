import type { LoggedExercise, WorkoutLog } from '../workouts';

/** All sets of one exercise in one log. */
export interface ExerciseSession extends LoggedExercise {
  logId: string;
  startedAt: number;
}

/** Returns one session for each distinct exercise of `log`. */
export function listSessions(
  log: Pick<WorkoutLog, 'id' | 'startedAt' | 'exercises'>,
): ExerciseSession[] {
  const sessionById = new Map<string, ExerciseSession>();
  for (const exercise of log.exercises) {
    const earlierSets = sessionById.get(exercise.exerciseId)?.sets ?? [];
    sessionById.set(exercise.exerciseId, {
      ...exercise,
      sets: [...earlierSets, ...exercise.sets],
      logId: log.id,
      startedAt: log.startedAt,
    });
  }
  return [...sessionById.values()];
}

export function listExerciseSessions(
  logs: readonly WorkoutLog[],
  exerciseId: string,
): ExerciseSession[] {
  return logs
    .filter(({ exerciseIds }) => exerciseIds.includes(exerciseId))
    .flatMap(listSessions)
    .filter((session) => session.exerciseId === exerciseId);
}

/** Newest first, with ties ordered by `logId` as Firestore orders them. */
export function sortSessions(sessions: readonly ExerciseSession[]): ExerciseSession[] {
  return [...sessions].sort(
    (first, second) => second.startedAt - first.startedAt || (first.logId < second.logId ? 1 : -1),
  );
}
