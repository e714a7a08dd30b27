import { z } from 'zod';
import type { User } from '../accounts';
import { idSchema } from '../contracts';
import { countDaysBetween, DAY_MS, type LocalDate, localDateSchema, toLocalDate } from '../dates';

/** Active clients and open invitations together. */
export const MAX_CLIENT_COUNT = 200;
export const MAX_START_DELAY_DAYS = 28;
export const INVITATION_COOLDOWN_MS = DAY_MS;
export const OPEN_LINK_STATES = ['active', 'invited'] as const;

/** Workouts are always shared. */
export const sharingSchema = z.object({ includesMeals: z.boolean(), includesSteps: z.boolean() });
export type Sharing = z.infer<typeof sharingSchema>;
export const DEFAULT_SHARING: Sharing = { includesMeals: false, includesSteps: false };

export const assignmentSchema = z.object({ programId: idSchema, startDate: localDateSchema });
export type Assignment = z.infer<typeof assignmentSchema>;

export const linkPartiesSchema = z.object({ trainerId: idSchema, clientId: idSchema });
export type LinkParties = z.infer<typeof linkPartiesSchema>;

/** The document `clientLinks/{id}`. It holds nothing from the client's logs. */
export interface ClientLink extends LinkParties {
  id: string;
  trainerUsername: string;
  clientUsername: string;
  state: 'invited' | 'active' | 'ended';
  sharing: Sharing;
  /** The client's date at acceptance. Null unless `state` is `active`. */
  sharedFromDate: LocalDate | null;
  assignment: Assignment | null;
  invitedAt: number;
  /** When the client declined or ended the link. */
  endedByClientAt: number | null;
}

export interface ActiveClientLink extends ClientLink {
  state: 'active';
  sharedFromDate: LocalDate;
}

export function isActiveLink(link: ClientLink): link is ActiveClientLink {
  return link.state === 'active';
}

export function getClientLinkId({ trainerId, clientId }: LinkParties): string {
  return `${trainerId}:${clientId}`;
}

export function buildInvitation(
  trainer: Pick<User, 'id' | 'username'>,
  client: Pick<User, 'id' | 'username'>,
  now: number,
): ClientLink {
  const parties = { trainerId: trainer.id, clientId: client.id };
  return {
    ...parties,
    id: getClientLinkId(parties),
    trainerUsername: trainer.username,
    clientUsername: client.username,
    state: 'invited',
    sharing: DEFAULT_SHARING,
    sharedFromDate: null,
    assignment: null,
    invitedAt: now,
    endedByClientAt: null,
  };
}

/** Allows one more day at each end, because the trainer's date can differ from the server's. */
export function isValidStartDate(startDate: LocalDate, now: number): boolean {
  const delayDays = countDaysBetween(toLocalDate(now), startDate);
  return delayDays >= -1 && delayDays <= MAX_START_DELAY_DAYS + 1;
}
