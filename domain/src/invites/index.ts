import { z } from 'zod';
import { defineContract } from '../contracts';

const INVITE_PATH = /^[^?#]*\/invite\/([a-z\d]{8})\/?(?:[?#]|$)/i;

/** Reads the code of `https://…/invite/{code}` or `fuelmark://invite/{code}`. */
export function parseInviteLink(url: string): string | null {
  return INVITE_PATH.exec(url)?.[1]?.toUpperCase() ?? null;
}

/** A member's `referralCode` as people enter it: in any case, with separators, or as a link. */
export const inviteCodeSchema = z
  .string()
  .trim()
  .max(2000, { error: 'inviteCodeFormat', abort: true })
  .transform((text) => parseInviteLink(text) ?? text.replace(/[\s-]/g, '').toUpperCase())
  .pipe(z.string().regex(/^[A-Z\d]{8}$/, 'inviteCodeFormat'));

const inviterSchema = z.object({ username: z.string(), isEarningShare: z.boolean() });
export type Inviter = z.infer<typeof inviterSchema>;

const inviterResponseSchema = z.object({ inviter: inviterSchema.nullable() });

/** Needs no account, so that the sign-up form can name the code's owner. */
export const findInviterContract = defineContract({
  name: 'findInviter',
  request: z.object({ code: inviteCodeSchema }),
  response: inviterResponseSchema,
});

/** Sets the caller's `referredByCode`; null removes it. */
export const setInviteCodeContract = defineContract({
  name: 'setInviteCode',
  request: z.object({ code: inviteCodeSchema.nullable() }),
  response: inviterResponseSchema,
});
