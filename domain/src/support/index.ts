import { z } from 'zod';
import { defineContract, emptySchema, idSchema } from '../contracts';

/** The document `supportTickets/{id}`. Only admins read it; they reply by email. */
export interface SupportTicket {
  id: string;
  userId: string;
  username: string;
  email: string;
  message: string;
  appVersion: string;
  status: 'open' | 'closed';
  createdAt: number;
}

export const supportMessageSchema = z.object({ message: z.string().trim().min(1).max(2000) });

export const submitSupportTicketContract = defineContract({
  name: 'submitSupportTicket',
  request: supportMessageSchema.extend({ id: idSchema, appVersion: z.string().max(80) }),
  response: emptySchema,
});

export const closeSupportTicketContract = defineContract({
  name: 'closeSupportTicket',
  request: z.object({ ticketId: idSchema }),
  response: emptySchema,
});
