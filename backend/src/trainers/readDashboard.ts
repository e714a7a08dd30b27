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

function readWeekLogs(link: ActiveClientLink, today: LocalDate): Promise<LogReference[]> {
  const weekQuery = buildSharedQuery(link, 'workoutLogs', getWeekStart(today));
  return readLogReferences(weekQuery, RECENT_LOG_COUNT);
}

async function readLastWorkoutDate(link: ActiveClientLink): Promise<LocalDate | null> {
  const [latestLog] = await readLogReferences(buildSharedQuery(link, 'workoutLogs'), 1);
  return latestLog?.date ?? null;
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
    const program = findAssignedProgram(programs, assignment);
    const weekLogs = program ? await readWeekLogs(link, today) : [];
    return {
      id: clientId,
      username: clientUsername,
      sharedFromDate,
      assignment,
      isSubscribed: subscriberIds.has(clientId),
      lastWorkoutDate: weekLogs[0]?.date ?? (await readLastWorkoutDate(link)),
      weekWorkouts: program ? listWeekWorkouts(program, weekLogs, today) : [],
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
