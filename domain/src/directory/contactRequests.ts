import { z } from 'zod';
import { defineContract, emptySchema, idSchema } from '../contracts';

/** The document `contactRequests/{id}`. Only its two parties read it. */
export interface ContactRequest {
  id: string;
  senderId: string;
  senderUsername: string;
  recipientId: string;
  /** The name on the recipient's directory profile. */
  recipientName: string;
  message: string;
  status: 'open' | 'answered' | 'declined';
  reply: string | null;
  createdAt: number;
}

export const contactMessageSchema = z.string().trim().min(1).max(500);

export const sendContactRequestContract = defineContract({
  name: 'sendContactRequest',
  request: z.object({ id: idSchema, recipientId: idSchema, message: contactMessageSchema }),
  response: emptySchema,
});
export type NewContactRequest = z.infer<typeof sendContactRequestContract.request>;

/** A null `reply` declines the request. */
export const answerContactRequestContract = defineContract({
  name: 'answerContactRequest',
  request: z.object({ requestId: idSchema, reply: contactMessageSchema.nullable() }),
  response: emptySchema,
});
export type ContactAnswer = z.infer<typeof answerContactRequestContract.request>;
