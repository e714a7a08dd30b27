import { getUserCollection } from '@fuelmark/backend/src/platform/firestore';
import { storeImportedLogs } from '@fuelmark/backend/src/workouts/importLogs';
import type { User } from '@fuelmark/domain/accounts';
import {
  addLocalDays,
  HOUR_MS,
  MINUTE_MS,
  parseLocalDate,
  toLocalDate,
} from '@fuelmark/domain/dates';
import { findExerciseById } from '@fuelmark/domain/exercises';
import type { RecordDraft } from '@fuelmark/domain/sync';
import { buildManualWorkout, createBlockFromLog, EMPTY_SET } from '@fuelmark/domain/workoutDrafts';
import {
  buildLogExerciseFields,
  type LoggedExercise,
  type LoggedSet,
  toExerciseReference,
  type WorkoutLog,
} from '@fuelmark/domain/workouts';
import type { SeedUsers } from './accounts';

interface Routine {
  title: string;
  minutes: number;
  /** `level` rises over the weeks. */
  buildExercises: (level: number) => LoggedExercise[];
}

function buildExercise(id: string, setCount: number, values: Partial<LoggedSet>): LoggedExercise {
  const exercise = findExerciseById(id);
  if (!exercise) throw new Error(`The catalog has no exercise with id=${id}.`);
  return {
    ...toExerciseReference(exercise),
    sets: Array(setCount).fill({ ...EMPTY_SET, ...values }),
  };
}

function buildLift(id: string, setCount: number, reps: number, pounds: number): LoggedExercise {
  return buildExercise(id, setCount, { reps, load: { value: pounds, unit: 'lb' } });
}

const LIFTER_ROUTINES: Routine[] = [
  {
    title: 'Upper body',
    minutes: 48,
    buildExercises: (level) => [
      buildLift('barbell-bench-press', 4, 6, 115 + 5 * level),
      buildLift('cable-lat-pulldown', 3, 10, 100 + 5 * (level >> 1)),
      buildLift('dumbbell-one-arm-row', 3, 10, 45),
      buildLift('dumbbell-hammer-curl', 3, 12, 25),
    ],
  },
  {
    title: 'Legs and core',
    minutes: 42,
    buildExercises: (level) => [
      buildLift('barbell-back-squat', 4, 6, 155 + 5 * level),
      buildLift('dumbbell-hip-thrust', 3, 10, 40 + 5 * (level >> 1)),
      buildExercise('reverse-lunge', 3, { reps: 10 }),
      buildExercise('side-plank', 2, { seconds: 30 }),
    ],
  },
  {
    title: 'Deadlift day',
    minutes: 36,
    buildExercises: (level) => [
      buildLift('barbell-deadlift', 3, 5, 205 + 10 * level),
      buildExercise('pull-up', 3, { reps: 6 }),
      buildExercise('plank', 3, { seconds: 45 }),
    ],
  },
];

const RUNNER_ROUTINES: Routine[] = [
  {
    title: 'Park run',
    minutes: 32,
    buildExercises: (level) => [
      buildExercise('run', 1, {
        seconds: 1380 + 55 * level,
        distance: { value: (24 + level) / 10, unit: 'mi' },
      }),
    ],
  },
  {
    title: 'Dumbbells at home',
    minutes: 26,
    buildExercises: (level) => [
      buildLift('goblet-squat', 3, 10, 20 + 5 * (level >> 1)),
      buildExercise('push-up', 3, { reps: 6 + level }),
      buildLift('dumbbell-romanian-deadlift', 3, 12, 25),
    ],
  },
  { title: 'Football practice', minutes: 60, buildExercises: () => [] },
];

/** One entry for each round of the routines, newest first, with a lighter week among them. */
const LEVELS = [8, 7, 6, 3, 4, 3, 1, 0];

function buildLogs(routines: readonly Routine[]): RecordDraft<WorkoutLog>[] {
  const rounds = LEVELS.flatMap((level) => routines.map((routine) => ({ level, ...routine })));
  return rounds.map(({ level, title, minutes, buildExercises }, index) => {
    const date = addLocalDays(toLocalDate(Date.now()), -1 - Math.floor(index * (2 + index / 25)));
    const startedAt = parseLocalDate(date).getTime() + 18 * HOUR_MS;
    return {
      id: `seed-workout-log-${index}`,
      title,
      date,
      startedAt,
      endedAt: startedAt + (minutes + ((index * 7) % 11)) * MINUTE_MS,
      notes: index === 0 ? 'Felt strong. Slept well for once.' : '',
      workoutId: null,
      ...buildLogExerciseFields(buildExercises(level)),
    };
  });
}

async function seedHistory(user: User, routines: readonly Routine[]): Promise<void> {
  await storeImportedLogs(user.id, { logs: buildLogs(routines), customExercises: [] });
  for (const [index, { title, buildExercises }] of routines.entries()) {
    const blocks = buildExercises(0).map((exercise) =>
      createBlockFromLog(exercise, {
        unit: 'lb',
        isEachSide: findExerciseById(exercise.exerciseId)?.isEachSide ?? false,
        restSeconds: null,
        lastSets: [],
      }),
    );
    if (blocks.length === 0) continue;
    const id = `seed-workout-${index}`;
    const workout = buildManualWorkout({ id, title, blocks, createdAt: user.createdAt - index });
    await getUserCollection(user.id, 'workouts')
      .doc(id)
      .set({ ...workout, editedAt: user.createdAt });
  }
}

export function seedLifter(user: User): Promise<void> {
  return seedHistory(user, LIFTER_ROUTINES);
}

export async function seedWorkouts({ member, pro }: SeedUsers): Promise<void> {
  await Promise.all([seedHistory(member, RUNNER_ROUTINES), seedLifter(pro)]);
}
