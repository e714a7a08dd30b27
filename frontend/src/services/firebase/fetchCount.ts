import { getCountFromServer, limit, type Query, query } from 'firebase/firestore';
import { sendRequest } from './sendRequest';

/** Firestore bills a count of up to this many documents as one read. */
const MAX_COUNT = 1000;

export async function fetchCount(countedQuery: Query<unknown>): Promise<number> {
  const boundedQuery = query(countedQuery, limit(MAX_COUNT));
  return (await sendRequest(() => getCountFromServer(boundedQuery))).data().count;
}
