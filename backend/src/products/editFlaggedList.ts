import { AppError } from '@fuelmark/domain/errors';
import { DEFAULT_FLAGGED_ADDITIVES } from '@fuelmark/domain/flaggedAdditives';
import { ANALYZER_VERSION, listChangedMatchKeys } from '@fuelmark/domain/ingredients';
import type { FlaggedAdditive, FlaggedList } from '@fuelmark/domain/products';
import type { Transaction } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import { recordAuditEntry } from '../platform/auditLog';
import type { CallContext } from '../platform/callable';
import { runSerializedTransaction } from '../platform/runSerializedTransaction';
import { getFlaggedListReference, readFlaggedList } from './readFlaggedList';
import { createRescoringJob } from './rescoring';

/** Half of Firestore's document limit. Every phone caches the list. */
const MAX_LIST_BYTES = 500_000;

const UNPUBLISHED_LIST: FlaggedList = {
  version: 0,
  additives: [],
  editedIds: [],
  analyzerVersion: ANALYZER_VERSION,
  updatedAt: 0,
};

function buildNextList(
  previous: FlaggedList,
  { additives, editedId, now }: { additives: FlaggedAdditive[]; editedId?: string; now: number },
): FlaggedList {
  if (additives.length === 0) throw new AppError('flaggedListEmpty', 'additives would be empty.');
  if (Buffer.byteLength(JSON.stringify(additives)) > MAX_LIST_BYTES) {
    throw new AppError('flaggedListFull', `additives would exceed ${MAX_LIST_BYTES} bytes.`);
  }
  return {
    version: previous.version + 1,
    additives: additives.toSorted((first, second) => first.name.localeCompare(second.name, 'en')),
    editedIds: editedId ? [...new Set([...previous.editedIds, editedId])] : previous.editedIds,
    analyzerVersion: Math.max(previous.analyzerVersion, ANALYZER_VERSION),
    updatedAt: now,
  };
}

/** Returns the id of the re-scoring job that the change starts, or null if it needs none. */
function writeList(
  transaction: Transaction,
  previous: FlaggedList,
  next: FlaggedList,
): string | null {
  transaction.set(getFlaggedListReference(), next);
  if (previous === UNPUBLISHED_LIST) return null;
  if (next.analyzerVersion > previous.analyzerVersion) {
    return createRescoringJob(transaction, null, next.updatedAt);
  }
  const matchKeys = listChangedMatchKeys(previous.additives, next.additives);
  return matchKeys.length > 0 ? createRescoringJob(transaction, matchKeys, next.updatedAt) : null;
}

export function saveFlaggedAdditive({
  input,
  user,
  now,
}: CallContext<FlaggedAdditive>): Promise<string | null> {
  return runSerializedTransaction(getFlaggedListReference(), async (transaction) => {
    const previous = await readFlaggedList(transaction);
    const additives = [...previous.additives.filter(({ id }) => id !== input.id), input];
    const next = buildNextList(previous, { additives, editedId: input.id, now });
    const target = { type: 'flaggedAdditive', id: input.id, label: input.name } as const;
    recordAuditEntry(transaction, { actor: user, action: 'saveFlaggedAdditive', target, at: now });
    return writeList(transaction, previous, next);
  });
}

export function removeFlaggedAdditive({
  input,
  user,
  now,
}: CallContext<{ additiveId: string }>): Promise<string | null> {
  return runSerializedTransaction(getFlaggedListReference(), async (transaction) => {
    const previous = await readFlaggedList(transaction);
    const removed = previous.additives.find(({ id }) => id === input.additiveId);
    if (!removed) throw new AppError('notFound', `additiveId=${input.additiveId} is not flagged.`);
    const additives = previous.additives.filter((additive) => additive !== removed);
    const next = buildNextList(previous, { additives, editedId: removed.id, now });
    const target = { type: 'flaggedAdditive', id: removed.id, label: removed.name } as const;
    recordAuditEntry(transaction, {
      actor: user,
      action: 'removeFlaggedAdditive',
      target,
      at: now,
    });
    return writeList(transaction, previous, next);
  });
}

/** Publishes the default entries, except those that an admin saved or removed. Idempotent. */
export function publishDefaultFlaggedList(now: number): Promise<FlaggedList> {
  const reference = getFlaggedListReference();
  return runSerializedTransaction(reference, async (transaction) => {
    const previous = (await transaction.get(reference)).data() ?? UNPUBLISHED_LIST;
    const additives = [
      ...previous.additives.filter(({ id }) => previous.editedIds.includes(id)),
      ...DEFAULT_FLAGGED_ADDITIVES.filter(({ id }) => !previous.editedIds.includes(id)),
    ];
    const next = buildNextList(previous, { additives, now });
    const isUnchanged =
      next.analyzerVersion === previous.analyzerVersion &&
      isDeepStrictEqual(next.additives, previous.additives);
    if (isUnchanged) return previous;
    writeList(transaction, previous, next);
    return next;
  });
}
