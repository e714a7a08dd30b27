import { HOUR_MS } from '@fuelmark/domain/dates';
import { AppError, ERROR_CODES } from '@fuelmark/domain/errors';
import { FieldValue } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { getUserCollection, type TypedDocument } from './firestore';
import { runSerializedTransaction } from './runSerializedTransaction';

const AI_REQUESTS_PER_HOUR = 60;
const SERVER_FAULT_CODES: readonly string[] = ['internal', 'unavailable', 'deadline-exceeded'];

type AiUsageKind = 'workout' | 'plan' | 'photo' | 'label';

interface Usage {
  id: string;
  kind: string;
  at: number;
}

/** The requests of the last hour. One document, so that one transaction can enforce the limit. */
interface UsageWindow {
  requests: Usage[];
}

async function reserveUsage(
  reference: TypedDocument<UsageWindow>,
  usage: Usage,
  hourlyLimit: number,
): Promise<void> {
  await runSerializedTransaction(reference, async (transaction) => {
    const stored = (await transaction.get(reference)).data()?.requests ?? [];
    const requests = stored.filter(({ at }) => at > usage.at - HOUR_MS);
    if (requests.length >= hourlyLimit) {
      throw new AppError('rateLimited', `kind=${usage.kind} exceeds hourlyLimit=${hourlyLimit}.`);
    }
    transaction.set(reference, { requests: [...requests, usage] });
  });
}

/** Counts one `action` by the user, or throws `rateLimited` past `hourlyLimit`. */
export async function enforceRateLimit(
  userId: string,
  { action, hourlyLimit }: { action: string; hourlyLimit: number },
): Promise<void> {
  const reference = getUserCollection<UsageWindow>(userId, 'rateLimits').doc(action);
  await reserveUsage(reference, { id: randomUUID(), kind: action, at: Date.now() }, hourlyLimit);
}

/** Reserves one AI request before `runRequest`, and refunds it only for a server fault. */
export async function runWithAiUsage<Result>(
  userId: string,
  kind: AiUsageKind,
  runRequest: () => Promise<Result>,
): Promise<Result> {
  const reference = getUserCollection<UsageWindow>(userId, 'aiUsage').doc('lastHour');
  const usage = { id: randomUUID(), kind, at: Date.now() };
  await reserveUsage(reference, usage, AI_REQUESTS_PER_HOUR);
  try {
    return await runRequest();
  } catch (error) {
    const isServerFault =
      !(error instanceof AppError) || SERVER_FAULT_CODES.includes(ERROR_CODES[error.reason]);
    if (isServerFault) await reference.update({ requests: FieldValue.arrayRemove(usage) });
    throw error;
  }
}
