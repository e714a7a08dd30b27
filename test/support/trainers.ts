import type { User } from '@fuelmark/domain/accounts';
import { toLocalDate } from '@fuelmark/domain/dates';
import type { Program, ProgramWeek } from '@fuelmark/domain/programs';
import { buildInvitation, type ClientLink } from '@fuelmark/domain/trainers';
import { randomUUID } from 'node:crypto';
import { BENCH_PRESS, buildTestBlock } from './workouts';

/** Each character of `pattern` is one day: a workout id, or `-` for rest. */
export function buildWeek(pattern: string): ProgramWeek {
  return { workoutIds: [...pattern].map((character) => (character === '-' ? null : character)) };
}

export function buildTestProgram(trainerId: string, overrides: Partial<Program> = {}): Program {
  return {
    id: randomUUID(),
    trainerId,
    name: 'Base strength',
    workouts: [
      { id: 'a', title: 'Squat day', blocks: [buildTestBlock()] },
      { id: 'b', title: 'Bench day', blocks: [buildTestBlock(BENCH_PRESS)] },
    ],
    weeks: [buildWeek('a-b-a--'), buildWeek('b-a-b--')],
    updatedAt: 1,
    ...overrides,
  };
}

/** By default accepted today, with only workouts shared and no program. */
export function buildActiveLink(
  trainer: User,
  client: User,
  overrides: Partial<ClientLink> = {},
): ClientLink {
  return {
    ...buildInvitation(trainer, client, Date.now()),
    state: 'active',
    sharedFromDate: toLocalDate(Date.now()),
    ...overrides,
  };
}
