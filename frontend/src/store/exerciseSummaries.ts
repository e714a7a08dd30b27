import { memoizeByIdentity } from '@fuelmark/domain/memoization';
import type { StoredSummary } from '@fuelmark/domain/workoutProgress';
import { createStore, type StoreApi } from 'zustand';
import type { AccountStorage } from '../services/storage/AccountStorage';

const CACHE_NAME = 'exerciseSummaries';
const MAX_CACHE_BYTES = 600_000;

type StoredSummaryMap = ReadonlyMap<string, StoredSummary>;

/** The last known server version of each exercise summary. */
export const getSummariesStore = memoizeByIdentity(
  (storage: AccountStorage): StoreApi<StoredSummaryMap> => {
    const cached = storage.readCache<StoredSummary>(CACHE_NAME);
    return createStore<StoredSummaryMap>(() => new Map(cached.map((item) => [item.id, item])));
  },
);

export function mergeSummaries(storage: AccountStorage, received: readonly StoredSummary[]): void {
  const store = getSummariesStore(storage);
  const summaries = new Map(store.getState());
  const changed = received.filter(({ id, editedAt }) => summaries.get(id)?.editedAt !== editedAt);
  if (changed.length === 0) return;
  for (const { id, editedAt, keySessions } of changed) {
    summaries.set(id, { id, editedAt, keySessions });
  }
  store.setState(summaries, true);
  // The listener resumes from the newest cached summary, so it refetches what does not fit.
  const oldestFirst = [...summaries.values()].sort(
    (first, second) => first.editedAt - second.editedAt,
  );
  void storage.writeCache(CACHE_NAME, oldestFirst, MAX_CACHE_BYTES);
}
