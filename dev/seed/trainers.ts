import { recordClientSubscription } from '@fuelmark/backend/src/market/clientSubscriptions';
import { getUserCollection } from '@fuelmark/backend/src/platform/firestore';
import { getLinkReference, getPrograms } from '@fuelmark/backend/src/trainers/collections';
import { storeImportedLogs } from '@fuelmark/backend/src/workouts/importLogs';
import type { User } from '@fuelmark/domain/accounts';
import {
  addLocalDays,
  DAY_MS,
  HOUR_MS,
  type LocalDate,
  MINUTE_MS,
  parseLocalDate,
} from '@fuelmark/domain/dates';
import {
  findWorkout,
  type Program,
  type ProgramContent,
  type ProgramWorkout,
} from '@fuelmark/domain/programs';
import type { RecordDraft } from '@fuelmark/domain/sync';
import { buildInvitation, DEFAULT_SHARING, type Sharing } from '@fuelmark/domain/trainers';
import { EMPTY_SET } from '@fuelmark/domain/workoutDrafts';
import {
  buildLogExerciseFields,
  estimateWorkoutMinutes,
  type WorkoutLog,
} from '@fuelmark/domain/workouts';
import { randomUUID } from 'node:crypto';
import { getPastDate } from '../../test/support/getPastDate';
import { seedUser, type SeedUsers } from './accounts';
import { BASE_STRENGTH, GENTLE_START } from './samplePrograms';

function buildCompletedLog(
  { id, title, blocks }: ProgramWorkout,
  date: LocalDate,
): RecordDraft<WorkoutLog> {
  const startedAt = parseLocalDate(date).getTime() + 7 * HOUR_MS;
  const exercises = blocks.map(({ exerciseId, name, tracking, sets, reps, seconds, load }) => ({
    exerciseId,
    name,
    tracking,
    sets: Array(sets).fill({ ...EMPTY_SET, reps, seconds, load }),
  }));
  return {
    id: `seed-program-log-${date}`,
    title,
    date,
    startedAt,
    endedAt: startedAt + estimateWorkoutMinutes(blocks) * MINUTE_MS,
    notes: '',
    workoutId: id,
    ...buildLogExerciseFields(exercises),
  };
}

export async function seedProgram(
  trainer: User,
  content: Omit<ProgramContent, 'id'>,
): Promise<Program> {
  const program = { ...content, id: randomUUID(), trainerId: trainer.id, updatedAt: Date.now() };
  await getPrograms().doc(program.id).set(program);
  return program;
}

export async function seedInvitation(trainer: User, client: User): Promise<void> {
  const link = buildInvitation(trainer, client, Date.now() - 3 * HOUR_MS);
  await getLinkReference(link).set(link);
}

interface ClientOptions {
  /** Days since the acceptance, which is also the start of `program`. */
  dayCount: number;
  program?: Program;
  /** The program's days that have a log, counted from 0. */
  loggedDayIndexes?: number[];
  sharing?: Sharing;
}

export async function seedClient(
  trainer: User,
  client: User,
  { dayCount, program, loggedDayIndexes = [], sharing = DEFAULT_SHARING }: ClientOptions,
): Promise<void> {
  const startDate = getPastDate(dayCount);
  const link = buildInvitation(trainer, client, Date.now() - dayCount * DAY_MS);
  const assignment = program ? { programId: program.id, startDate } : null;
  await getLinkReference(link).set({
    ...link,
    state: 'active',
    sharing,
    sharedFromDate: startDate,
    assignment,
  });
  if (!program) return;

  const workoutIds = program.weeks.flatMap((week) => week.workoutIds);
  const logs = loggedDayIndexes.flatMap((index) => {
    const workout = findWorkout(program.workouts, workoutIds[index] ?? null);
    return workout ? buildCompletedLog(workout, addLocalDays(startDate, index)) : [];
  });
  await storeImportedLogs(client.id, { logs, customExercises: [] });
}

async function seedSteps({ id: userId }: User, dailySteps: number[]): Promise<void> {
  for (const [dayCount, steps] of dailySteps.entries()) {
    const date = getPastDate(dayCount);
    await getUserCollection(userId, 'dailySteps')
      .doc(date)
      .set({ id: date, userId, date, steps, editedAt: Date.now() });
  }
}

export async function seedTrainers({ trainer, member, pro }: SeedUsers): Promise<void> {
  const gentleStart = await seedProgram(trainer, GENTLE_START);
  const baseStrength = await seedProgram(trainer, BASE_STRENGTH);
  const steadyClient = await seedUser('walt_b');
  await Promise.all([
    seedClient(trainer, member, {
      dayCount: 11,
      program: baseStrength,
      loggedDayIndexes: [7, 9],
      sharing: { includesMeals: true, includesSteps: false },
    }),
    seedClient(trainer, steadyClient, {
      dayCount: 39,
      program: gentleStart,
      loggedDayIndexes: [32, 35, 37, 39],
      sharing: { includesMeals: false, includesSteps: true },
    }),
    seedClient(trainer, await seedUser('dev_p'), {
      dayCount: 18,
      program: baseStrength,
      loggedDayIndexes: [7, 9],
    }),
    seedClient(trainer, await seedUser('ana_n'), { dayCount: 1 }),
    seedInvitation(trainer, pro),
    seedSteps(steadyClient, [3120, 4480, 3905, 2760, 4210, 3350, 2940]),
    recordClientSubscription({
      trainerId: trainer.id,
      clientId: steadyClient.id,
      changedAt: Date.now() - 9 * DAY_MS,
      expiresAt: Date.now() + 21 * DAY_MS,
    }),
  ]);
}
