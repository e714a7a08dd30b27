import type { AuditTarget } from '@fuelmark/domain/audit';
import { DAY_MS, toLocalDate } from '@fuelmark/domain/dates';
import { AppError } from '@fuelmark/domain/errors';
import {
  assertReadableIngredients,
  buildProduct,
  scoreProduct,
} from '@fuelmark/domain/ingredients';
import type { CreateAdminProductRequest, Product, TierEvidence } from '@fuelmark/domain/products';
import { createHash } from 'node:crypto';
import { recordAuditEntry } from '../platform/auditLog';
import type { CallContext } from '../platform/callable';
import { requireData } from '../platform/firestore';
import { runSerializedTransaction } from '../platform/runSerializedTransaction';
import { getCorrections, getProductCreators, getProducts, getRemovedProducts } from './collections';
import { readFlaggedList } from './readFlaggedList';

/** Any further open reports of a removed product stay in the queue, where they can be rejected. */
const MAX_CLOSED_CORRECTION_COUNT = 200;

export function toAuditTarget({ id, name }: Pick<Product, 'id' | 'name'>): AuditTarget {
  return { type: 'product', id, label: name };
}

/** The same label gives the same id, so a repeated request cannot create a second product. */
function deriveProductId(request: CreateAdminProductRequest): string {
  return createHash('sha256').update(JSON.stringify(request)).digest('hex').slice(0, 20);
}

export async function createAdminProduct({
  input,
  user,
  now,
}: CallContext<CreateAdminProductRequest>): Promise<Product> {
  assertReadableIngredients(input.ingredientsText);
  const reference = getProducts().doc(input.barcode ?? deriveProductId(input));
  const { id } = reference;
  return runSerializedTransaction(reference, async (transaction) => {
    if ((await transaction.get(reference)).exists) {
      throw new AppError('productExists', `A product with id=${id} exists.`);
    }
    const flaggedList = await readFlaggedList(transaction);
    const product = buildProduct({ ...input, id, origin: 'admin' }, { flaggedList, now });
    transaction.create(reference, product);
    const target = toAuditTarget(product);
    recordAuditEntry(transaction, { actor: user, action: 'createProduct', target, at: now });
    return product;
  });
}

export async function setTierEvidence({
  input: { productId, evidence },
  user,
  now,
}: CallContext<{ productId: string; evidence: TierEvidence | null }>): Promise<Product> {
  // The admin's date can be a day ahead of the server's.
  if (evidence && evidence.date > toLocalDate(now + DAY_MS)) {
    throw new AppError('evidenceDateInFuture', `evidence.date=${evidence.date} is in the future.`);
  }
  const reference = getProducts().doc(productId);
  return runSerializedTransaction(reference, async (transaction) => {
    const stored = requireData(await transaction.get(reference));
    const flaggedList = await readFlaggedList(transaction);
    const product = scoreProduct(
      { ...stored, tierEvidence: evidence, isEdited: true },
      { flaggedList, now },
    );
    transaction.set(reference, product);
    const action = evidence ? 'attachEvidence' : 'removeEvidence';
    recordAuditEntry(transaction, { actor: user, action, target: toAuditTarget(product), at: now });
    return product;
  });
}

export function removeProduct({
  input: { productId },
  user,
  now,
}: CallContext<{ productId: string }>): Promise<void> {
  const reference = getProducts().doc(productId);
  const openCorrections = getCorrections()
    .where('productId', '==', productId)
    .where('status', '==', 'open')
    .limit(MAX_CLOSED_CORRECTION_COUNT);
  return runSerializedTransaction(reference, async (transaction) => {
    const target = toAuditTarget(requireData(await transaction.get(reference)));
    for (const correction of (await transaction.get(openCorrections)).docs) {
      transaction.update(correction.ref, { status: 'productRemoved' });
    }
    transaction.delete(reference);
    transaction.delete(getProductCreators().doc(productId));
    transaction.set(getRemovedProducts().doc(productId), { id: productId, removedAt: now });
    recordAuditEntry(transaction, { actor: user, action: 'removeProduct', target, at: now });
  });
}
