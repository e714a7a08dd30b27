import { AppError } from '@fuelmark/domain/errors';
import { applyProductChanges, assertReadableIngredients } from '@fuelmark/domain/ingredients';
import type {
  Product,
  ProductChanges,
  ProductCorrection,
  ProductErrorReport,
} from '@fuelmark/domain/products';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';
import { recordAuditEntry } from '../platform/auditLog';
import type { CallContext } from '../platform/callable';
import { requireData } from '../platform/firestore';
import { enforceRateLimit } from '../platform/rateLimit';
import { getCorrections, getProducts } from './collections';
import { assertOwnPhotoKey } from './labelPhotos';
import { toAuditTarget } from './moderateProducts';
import { readFlaggedList } from './readFlaggedList';

const REPORT_RATE_LIMIT = { action: 'reportProductError', hourlyLimit: 20 };

function assertReadableChanges(changes: ProductChanges | null): void {
  if (changes && changes.ingredientsText !== null)
    assertReadableIngredients(changes.ingredientsText);
}

export async function reportProductError({
  input,
  user,
  now,
}: CallContext<ProductErrorReport>): Promise<void> {
  assertOwnPhotoKey(user.id, input.labelPhotoKey);
  assertReadableChanges(input.changes);
  const product = requireData(await getProducts().doc(input.productId).get());
  await enforceRateLimit(user.id, REPORT_RATE_LIMIT);
  // A retry has the same content, so it writes the same document.
  const id = createHash('sha256')
    .update(JSON.stringify([user.id, input]))
    .digest('hex');
  const correction: ProductCorrection = {
    ...input,
    id,
    productName: product.name,
    reporterId: user.id,
    status: 'open',
    createdAt: now,
  };
  await getCorrections().doc(id).set(correction);
}

async function readOpenCorrection(
  transaction: Transaction,
  correctionId: string,
): Promise<ProductCorrection> {
  const correction = requireData(await transaction.get(getCorrections().doc(correctionId)));
  if (correction.status !== 'open') {
    throw new AppError('correctionResolved', `The correction has status=${correction.status}.`);
  }
  return correction;
}

export async function approveCorrection({
  input: { correctionId, changes },
  user,
  now,
}: CallContext<{ correctionId: string; changes: ProductChanges | null }>): Promise<Product> {
  assertReadableChanges(changes);
  return getFirestore().runTransaction(async (transaction) => {
    const correction = await readOpenCorrection(transaction, correctionId);
    const reference = getProducts().doc(correction.productId);
    const stored = requireData(await transaction.get(reference));
    const context = { flaggedList: await readFlaggedList(transaction), now };
    const product = applyProductChanges(stored, changes ?? correction.changes ?? {}, context);
    transaction.set(reference, product);
    transaction.update(getCorrections().doc(correctionId), { status: 'approved' });
    const target = toAuditTarget(product);
    recordAuditEntry(transaction, { actor: user, action: 'approveCorrection', target, at: now });
    return product;
  });
}

export function rejectCorrection({
  input: { correctionId },
  user,
  now,
}: CallContext<{ correctionId: string }>): Promise<void> {
  return getFirestore().runTransaction(async (transaction) => {
    const { productId, productName } = await readOpenCorrection(transaction, correctionId);
    transaction.update(getCorrections().doc(correctionId), { status: 'rejected' });
    const target = toAuditTarget({ id: productId, name: productName });
    recordAuditEntry(transaction, { actor: user, action: 'rejectCorrection', target, at: now });
  });
}
