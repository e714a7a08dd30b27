import { getWeekStart, type LocalDate } from '@fuelmark/domain/dates';
import {
  listWeekWorkouts,
  type LogReference,
  logReferenceSchema,
  MAX_PROGRAM_COUNT,
  type ProgramSummary,
  programSummarySchema,
} from '@fuelmark/domain/programs';
import {
  type ActiveClientLink,
  type ClientSummary,
  compareClients,
  type Dashboard,
  findAssignedProgram,
  isActiveLink,
  MAX_CLIENT_COUNT,
  RECENT_LOG_COUNT,
} from '@fuelmark/domain/trainers';
import type { Query } from 'firebase-admin/firestore';
import { getClientSubscriptions } from '../market/collections';
import type { CallContext } from '../platform/callable';
import { buildOpenLinksQuery, getPrograms } from './collections';
import { buildSharedQuery, readDocuments } from './sharedRecords';

async function readProgramSummaries(trainerId: string): Promise<ProgramSummary[]> {
  const query = getPrograms()
    .where('trainerId', '==', trainerId)
    .orderBy('updatedAt', 'desc')
    .select(...Object.keys(programSummarySchema.shape));
  return programSummarySchema.array().parse(await readDocuments(query, MAX_PROGRAM_COUNT));
}

async function readSubscriberIds(trainerId: string, now: number): Promise<Set<string>> {
  const query = getClientSubscriptions()
    .where('trainerId', '==', trainerId)
    .where('expiresAt', '>', now);
  return new Set((await readDocuments(query, MAX_CLIENT_COUNT)).map(({ clientId }) => clientId));
}

/** Skips a log with an impossible date, which the rules cannot detect. */
async function readLogReferences(query: Query, maxCount: number): Promise<LogReference[]> {
  const documents = await readDocuments(query.select('date', 'workoutId'), maxCount);
  return documents.flatMap((document) => logReferenceSchema.safeParse(document).data ?? []);
}

/** Returns this week's logs or, without any, the latest one. */
async function readLatestLogs(link: ActiveClientLink, today: LocalDate): Promise<LogReference[]> {
  const weekQuery = buildSharedQuery(link, 'workoutLogs', getWeekStart(today));
  const weekLogs = await readLogReferences(weekQuery, RECENT_LOG_COUNT);
  return weekLogs.length > 0
    ? weekLogs
    : readLogReferences(buildSharedQuery(link, 'workoutLogs'), 1);
}

export async function readDashboard({
  user,
  input: { today },
  now,
}: CallContext<{ today: LocalDate }>): Promise<Dashboard> {
  const [links, programs, subscriberIds] = await Promise.all([
    readDocuments(buildOpenLinksQuery(user.id), MAX_CLIENT_COUNT),
    readProgramSummaries(user.id),
    readSubscriberIds(user.id, now),
  ]);

  async function summarizeClient(link: ActiveClientLink): Promise<ClientSummary> {
    const { clientId, clientUsername, sharedFromDate, assignment } = link;
    const logs = await readLatestLogs(link, today);
    const program = findAssignedProgram(programs, assignment);
    return {
      id: clientId,
      username: clientUsername,
      sharedFromDate,
      assignment,
      isSubscribed: subscriberIds.has(clientId),
      lastWorkoutDate: logs[0]?.date ?? null,
      weekWorkouts: program ? listWeekWorkouts(program, logs, today) : [],
    };
  }

  const clients = await Promise.all(links.filter(isActiveLink).map(summarizeClient));
  return {
    clients: clients.sort(compareClients),
    invitees: links
      .filter(({ state }) => state === 'invited')
      .sort((first, second) => second.invitedAt - first.invitedAt)
      .map(({ clientId, clientUsername, invitedAt }) => ({
        id: clientId,
        username: clientUsername,
        invitedAt,
      })),
    programs,
  };
}
