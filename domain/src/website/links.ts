import { z } from 'zod';
import type { User } from '../accounts';

const httpsUrlSchema = z.url().startsWith('https://');

/** An https URL, or a path on the configured website. */
export const websiteAddressSchema = z
  .string()
  .trim()
  .max(500, { abort: true })
  .refine(
    (address) => /^\/(?!\/)\S*$/.test(address) || httpsUrlSchema.safeParse(address).success,
    'websiteAddressInvalid',
  );

export function resolveWebsiteAddress(address: string, websiteUrl: string): string {
  return address.startsWith('/') ? websiteUrl.replace(/\/$/, '') + address : address;
}

/** The query parameters that tell the website who is buying, and with whose code. */
export function getBuyerParameters({
  id,
  referredByCode,
}: Pick<User, 'id' | 'referredByCode'>): Record<string, string> {
  return referredByCode ? { user: id, ref: referredByCode } : { user: id };
}
