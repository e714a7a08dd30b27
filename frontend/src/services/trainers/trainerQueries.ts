import { AppError } from '@fuelmark/domain/errors';
import type { Program, Schedule } from '@fuelmark/domain/programs';
import {
  type ActiveClientLink,
  type ClientLink,
  isActiveLink,
  type LinkParties,
  OPEN_LINK_STATES,
} from '@fuelmark/domain/trainers';
import { orderBy, query, where } from 'firebase/firestore';
import {
  fetchDocument,
  fetchDocuments,
  type Firestore,
  getCollection,
} from '../firebase/firestore';

const MAX_OPEN_LINK_COUNT = 10;

export type AssignedProgram = Program & Pick<Schedule, 'startDate'>;

/** A member's side of their client links. */
export interface Coaching {
  activeLink: ActiveClientLink | null;
  program: AssignedProgram | null;
  /** Newest first. */
  invitations: ClientLink[];
}

export async function fetchProgram(firestore: Firestore, programId: string): Promise<Program> {
  const program = await fetchDocument<Program>(firestore, `programs/${programId}`);
  if (!program) throw new AppError('notFound', `No program has id=${programId}.`);
  return program;
}

/** Uses a query, because the rules deny reading a link by its id if it does not exist. */
export async function fetchClientLink(
  firestore: Firestore,
  { trainerId, clientId }: LinkParties,
): Promise<ClientLink | null> {
  const linkQuery = query(
    getCollection<ClientLink>(firestore, 'clientLinks'),
    where('trainerId', '==', trainerId),
    where('clientId', '==', clientId),
  );
  return (await fetchDocuments(linkQuery, 1))[0] ?? null;
}

export async function fetchCoaching(firestore: Firestore, clientId: string): Promise<Coaching> {
  const linksQuery = query(
    getCollection<ClientLink>(firestore, 'clientLinks'),
    where('clientId', '==', clientId),
    where('state', 'in', OPEN_LINK_STATES),
    // Only the active link has this date, so it sorts first and is always within the limit.
    orderBy('sharedFromDate', 'desc'),
    orderBy('invitedAt', 'desc'),
  );
  const links = await fetchDocuments(linksQuery, MAX_OPEN_LINK_COUNT);
  const activeLink = links.find(isActiveLink) ?? null;
  const assignment = activeLink?.assignment;
  return {
    activeLink,
    program: assignment
      ? {
          ...(await fetchProgram(firestore, assignment.programId)),
          startDate: assignment.startDate,
        }
      : null,
    invitations: links.filter(({ state }) => state === 'invited'),
  };
}
