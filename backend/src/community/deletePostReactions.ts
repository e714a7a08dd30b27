import { type DocumentReference, getFirestore, type Query } from 'firebase-admin/firestore';
import { getComments, getLikes, getReportReference } from './collections';

const PAGE_SIZE = 200;

async function deleteMatches(
  query: Query,
  getDependent?: (id: string) => DocumentReference,
): Promise<void> {
  const { docs } = await query.select().limit(PAGE_SIZE).get();
  const batch = getFirestore().batch();
  for (const { id, ref } of docs) {
    batch.delete(ref);
    if (getDependent) batch.delete(getDependent(id));
  }
  await batch.commit();
  if (docs.length === PAGE_SIZE) await deleteMatches(query, getDependent);
}

/** Deletes the likes and comments of a deleted post, and the reports about those comments. */
export async function deletePostReactions(postId: string): Promise<void> {
  await deleteMatches(getLikes().where('postId', '==', postId));
  await deleteMatches(getComments().where('postId', '==', postId), (targetId) =>
    getReportReference({ targetType: 'comment', targetId }),
  );
}
