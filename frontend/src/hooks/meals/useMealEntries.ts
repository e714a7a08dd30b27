import type { LocalDate } from '@fuelmark/domain/dates';
import { mealEntriesCollection, type MealEntry } from '@fuelmark/domain/meals';
import { isTombstone } from '@fuelmark/domain/sync';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { RecordMap } from '../../services/sync/RecordCache';
import { useSession } from '../app/useSession';
import { useFetchPagesWhile } from '../data/useFetchPagesWhile';
import { type SyncedRecords, useLocalRecords, useSyncedRecords } from '../sync/useSyncedRecords';

const PAGE_SIZE = 500;

/** Returns every entry from `from` to `to`. Totals need all of them, so it loads each page. */
export function useMealEntries(from: LocalDate, to: LocalDate): SyncedRecords<MealEntry> {
  const query = useSyncedRecords(mealEntriesCollection, { from, to, pageSize: PAGE_SIZE });
  useFetchPagesWhile(query, true);
  return query;
}

/** Replaces the device's copy of the entries of `date`. Does nothing while `date` is undefined. */
export function useDayRefresh(date: LocalDate | undefined): void {
  const { sync } = useSession();
  useQuery({
    queryKey: ['mealDayRefresh', date],
    queryFn: () =>
      sync.refreshPage(mealEntriesCollection, { from: date, to: date, pageSize: PAGE_SIZE }),
    enabled: date !== undefined,
    staleTime: 0,
  });
}

function useEntryList(records: RecordMap): MealEntry[] {
  return useMemo(
    () => [...records.values()].filter((record) => !isTombstone(record)) as MealEntry[],
    [records],
  );
}

/** Returns every entry on the device, with unsent changes applied. It makes no request. */
export function useLocalEntries(): MealEntry[] {
  return useEntryList(useLocalRecords(mealEntriesCollection.name));
}

/** Returns the device's copies of the server's entries, without unsent changes. */
export function useCachedEntries(): MealEntry[] {
  return useEntryList(useStore(useSession().sync.cache.getStore(mealEntriesCollection.name)));
}
