import { z } from 'zod';
import { idSchema, timestampSchema } from '../contracts';
import { countDaysBetween, type LocalDate, localDateSchema } from '../dates';
import {
  type ProgramSummary,
  programSummarySchema,
  type Schedule,
  type ScheduledWorkout,
  scheduledWorkoutSchema,
} from '../programs';
import { type Assignment, assignmentSchema } from './clientLink';

const CHECK_IN_IDLE_DAYS = 7;
const CHECK_IN_MISSED_COUNT = 2;

const clientSummarySchema = z.object({
  id: idSchema,
  username: z.string(),
  sharedFromDate: localDateSchema,
  assignment: assignmentSchema.nullable(),
  isSubscribed: z.boolean(),
  lastWorkoutDate: localDateSchema.nullable(),
  weekWorkouts: z.array(scheduledWorkoutSchema),
});
export type ClientSummary = z.infer<typeof clientSummarySchema>;

const inviteeSchema = z.object({ id: idSchema, username: z.string(), invitedAt: timestampSchema });
export type Invitee = z.infer<typeof inviteeSchema>;

export const dashboardSchema = z.object({
  clients: z.array(clientSummarySchema),
  invitees: z.array(inviteeSchema),
  programs: z.array(programSummarySchema),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

export function findAssignedProgram(
  programs: readonly ProgramSummary[],
  assignment: Assignment | null,
): (ProgramSummary & Schedule) | null {
  const program = programs.find(({ id }) => id === assignment?.programId);
  return program && assignment ? { ...program, startDate: assignment.startDate } : null;
}

/** Sorts the client who trained last first, and clients of one date by username. */
export function compareClients(first: ClientSummary, second: ClientSummary): number {
  return (
    (second.lastWorkoutDate ?? '').localeCompare(first.lastWorkoutDate ?? '') ||
    first.username.localeCompare(second.username)
  );
}

export function countWorkouts(
  workouts: readonly ScheduledWorkout[],
  status: ScheduledWorkout['status'],
): number {
  return workouts.filter((workout) => workout.status === status).length;
}

export function needsCheckIn(
  client: Pick<ClientSummary, 'lastWorkoutDate' | 'sharedFromDate' | 'weekWorkouts'>,
  today: LocalDate,
): boolean {
  const idleDays = countDaysBetween(client.lastWorkoutDate ?? client.sharedFromDate, today);
  const missedCount = countWorkouts(client.weekWorkouts, 'missed');
  return idleDays >= CHECK_IN_IDLE_DAYS || missedCount >= CHECK_IN_MISSED_COUNT;
}

/** Returns this week's done workouts as a percentage of done and missed ones, or null without any. */
export function getAdherencePercent(
  clients: readonly Pick<ClientSummary, 'weekWorkouts'>[],
): number | null {
  const workouts = clients.flatMap(({ weekWorkouts }) => weekWorkouts);
  const doneCount = countWorkouts(workouts, 'done');
  const totalCount = doneCount + countWorkouts(workouts, 'missed');
  return totalCount === 0 ? null : Math.round((100 * doneCount) / totalCount);
}
