import { AppError } from '@fuelmark/domain/errors';
import { FLAGGED_LIST_PATH, type FlaggedList } from '@fuelmark/domain/products';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';
import type { TypedDocument } from '../platform/firestore';

export function getFlaggedListReference(): TypedDocument<FlaggedList> {
  return getFirestore().doc(FLAGGED_LIST_PATH) as TypedDocument<FlaggedList>;
}

/**
 * Call it in the transaction that writes a score. The product then either uses a changed list or
 * commits before the change, where that change's re-scoring finds it.
 */
export async function readFlaggedList(transaction: Transaction): Promise<FlaggedList> {
  const flaggedList = (await transaction.get(getFlaggedListReference())).data();
  if (!flaggedList?.additives.length) {
    throw new AppError(
      'flaggedListUnpublished',
      `${FLAGGED_LIST_PATH} is missing or empty. Run the publish-flagged-list script.`,
    );
  }
  return flaggedList;
}
