import { getAge, type User } from '@fuelmark/domain/accounts';
import { findExerciseById } from '@fuelmark/domain/exercises';
import { isTombstone } from '@fuelmark/domain/sync';
import {
  type ExerciseHistory,
  type GenerationInput,
  RECOVERY_PERIOD_MS,
} from '@fuelmark/domain/workoutGeneration';
import { SUMMARIES_COLLECTION_NAME } from '@fuelmark/domain/workoutProgress';
import type { CustomExercise, WorkoutLog } from '@fuelmark/domain/workouts';
import { randomInt } from 'node:crypto';
import { getUserCollection } from '../platform/firestore';

const MAX_RECENT_LOGS = 10;
const MAX_SUMMARIES = 100;
/** The most values that an `in` filter accepts. */
const MAX_CUSTOM_EXERCISES = 30;

async function readRecentLogs(userId: string, now: number): Promise<WorkoutLog[]> {
  const { docs } = await getUserCollection<WorkoutLog>(userId, 'workoutLogs')
    .where('startedAt', '>', now - RECOVERY_PERIOD_MS)
    .orderBy('startedAt', 'desc')
    .limit(MAX_RECENT_LOGS)
    .get();
  return docs.map((snapshot) => snapshot.data());
}

async function readSummaries(userId: string): Promise<ExerciseHistory[]> {
  const { docs } = await getUserCollection(userId, SUMMARIES_COLLECTION_NAME)
    .select('id', 'lastPerformedAt', 'lastSets')
    .orderBy('lastPerformedAt', 'desc')
    .limit(MAX_SUMMARIES)
    .get();
  return docs.map((snapshot) => snapshot.data() as ExerciseHistory);
}

async function readCustomExercises(userId: string, logs: WorkoutLog[]): Promise<CustomExercise[]> {
  const loggedIds = new Set(logs.flatMap(({ exerciseIds }) => exerciseIds));
  const customIds = [...loggedIds].filter((id) => !findExerciseById(id));
  if (customIds.length === 0) return [];
  const { docs } = await getUserCollection<CustomExercise>(userId, 'customExercises')
    .where('id', 'in', customIds.slice(0, MAX_CUSTOM_EXERCISES))
    .get();
  return docs.map((snapshot) => snapshot.data()).filter((exercise) => !isTombstone(exercise));
}

/** Reads the part of the generator's input that comes from the user's profile and history. */
export async function readGenerationInput(
  user: User,
  now: number,
): Promise<Omit<GenerationInput, 'request' | 'previousExerciseIds'>> {
  const [recentLogs, summaries] = await Promise.all([
    readRecentLogs(user.id, now),
    readSummaries(user.id),
  ]);
  return {
    goals: user.goals,
    age: getAge(user.birthYear, now),
    recentLogs,
    summaries,
    customExercises: await readCustomExercises(user.id, recentLogs),
    seed: randomInt(2 ** 31),
    now,
  };
}
