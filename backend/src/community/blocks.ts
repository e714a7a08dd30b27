import { AppError } from '@fuelmark/domain/errors';
import { MAX_BLOCK_COUNT } from '@fuelmark/domain/feed';
import { requireActiveUser } from '../platform/activeUsers';
import { getUserReference } from '../platform/firestore';
import { runSerializedTransaction } from '../platform/runSerializedTransaction';
import { getBlockReference, getBlocks } from './collections';

export async function blockMember(
  blockerId: string,
  blockedId: string,
  now: number,
): Promise<void> {
  if (blockedId === blockerId) throw new AppError('invalidInput', 'userId is the caller.');
  const reference = getBlockReference(blockerId, blockedId);
  await runSerializedTransaction(getUserReference(blockerId), async (transaction) => {
    if ((await transaction.get(reference)).exists) return;
    const { username } = await requireActiveUser(transaction, blockedId);
    const blocks = await transaction.get(getBlocks().where('blockerId', '==', blockerId).count());
    if (blocks.data().count >= MAX_BLOCK_COUNT) {
      throw new AppError('blockLimitReached', `The caller has ${MAX_BLOCK_COUNT} blocks.`, {
        limit: MAX_BLOCK_COUNT,
      });
    }
    transaction.create(reference, {
      id: reference.id,
      blockerId,
      blockedId,
      blockedUsername: username,
      createdAt: now,
    });
  });
}

export async function unblockMember(blockerId: string, blockedId: string): Promise<void> {
  await getBlockReference(blockerId, blockedId).delete();
}
