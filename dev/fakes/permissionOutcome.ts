import { z } from 'zod';

const outcomeSchema = z.enum(['granted', 'denied', 'unavailable']);

/** Without an `outcomeName`, the permission is granted. */
export function parsePermissionOutcome(outcomeName?: string | null): z.infer<typeof outcomeSchema> {
  return outcomeSchema.parse(outcomeName ?? 'granted');
}
