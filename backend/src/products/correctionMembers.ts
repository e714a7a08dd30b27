import type { CorrectionMembers } from '@fuelmark/domain/products';
import { getUserReference, requireData } from '../platform/firestore';
import { getCorrections, getProductCreators } from './collections';

async function findMember(userId: string | undefined): Promise<CorrectionMembers['creator']> {
  if (!userId) return null;
  const user = (await getUserReference(userId).get()).data();
  return user ? { id: user.id, username: user.username } : null;
}

export async function getCorrectionMembers(correctionId: string): Promise<CorrectionMembers> {
  const { productId, reporterId } = requireData(await getCorrections().doc(correctionId).get());
  const creatorId = (await getProductCreators().doc(productId).get()).data()?.createdBy;
  const [creator, reporter] = await Promise.all([findMember(creatorId), findMember(reporterId)]);
  return { creator, reporter };
}
