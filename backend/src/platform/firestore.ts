import type { User } from '@fuelmark/domain/accounts';
import { AppError } from '@fuelmark/domain/errors';
import {
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  getFirestore,
} from 'firebase-admin/firestore';

export type TypedCollection<Data extends DocumentData> = CollectionReference<Data, Data>;
export type TypedDocument<Data extends DocumentData> = DocumentReference<Data, Data>;

export function getCollection<Data extends DocumentData>(path: string): TypedCollection<Data> {
  return getFirestore().collection(path) as TypedCollection<Data>;
}

export function getUserReference(userId: string): TypedDocument<User> {
  return getCollection<User>('users').doc(userId);
}

export function getUserCollection<Data extends DocumentData>(
  userId: string,
  name: string,
): TypedCollection<Data> {
  return getCollection<Data>(`users/${userId}/${name}`);
}

/** Returns the data of `snapshot`, or throws `notFound`. */
export function requireData<Data>(snapshot: DocumentSnapshot<Data>): Data {
  const data = snapshot.data();
  if (!data) throw new AppError('notFound', `No such document in ${snapshot.ref.parent.id}.`);
  return data;
}
