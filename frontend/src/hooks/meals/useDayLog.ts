import { addLocalDays, type LocalDate } from '@fuelmark/domain/dates';
import {
  type DateRange,
  includesDate,
  type MealEntry,
  overlayLoggedDates,
} from '@fuelmark/domain/meals';
import { useMemo } from 'react';
import { useIsOnline } from '../app/useIsOnline';
import type { Loadable } from '../data/loadable';
import { useCachedEntries, useDayRefresh, useLocalEntries, useMealEntries } from './useMealEntries';
import { useServerLoggedDates } from './useServerLoggedDates';

interface DayLog {
  /** Has no data only while the day may have entries and the device has none of them. */
  entriesQuery: Loadable<MealEntry[]>;
  previousDayEntries: MealEntry[];
  /** Of the whole history, with this device's unsent changes applied. */
  loggedDates: DateRange[];
}

const listDates = (entries: readonly MealEntry[]): LocalDate[] => entries.map(({ date }) => date);

/** Reads the entries of `date` and of the day before, and one summary document. */
export function useDayLog(date: LocalDate): DayLog {
  const previousDate = addLocalDays(date, -1);
  const { data = [], error, refetch, isComplete } = useMealEntries(previousDate, date);
  const serverDates = useServerLoggedDates();
  const localEntries = useLocalEntries();
  const cachedEntries = useCachedEntries();
  const isOnline = useIsOnline();

  // Another device has emptied this day, or the trigger has not listed it yet.
  const unlistedDate = useMemo(
    () =>
      [...new Set(listDates(cachedEntries))].find(
        (cachedDate) =>
          serverDates &&
          !includesDate(serverDates, cachedDate) &&
          cachedDate !== date &&
          cachedDate !== previousDate,
      ),
    [cachedEntries, serverDates, date, previousDate],
  );
  useDayRefresh(unlistedDate);

  const loggedDates = useMemo(() => {
    const fetchedDates = isComplete ? [previousDate, date] : [];
    const loadedDates = new Set([...fetchedDates, ...listDates(cachedEntries)]);
    return overlayLoggedDates(serverDates ?? [], new Set(listDates(localEntries)), loadedDates);
  }, [serverDates, localEntries, cachedEntries, isComplete, previousDate, date]);

  const entries = data.filter((entry) => entry.date === date);
  const mayHaveEntries = serverDates ? includesDate(loggedDates, date) : isOnline && !isComplete;
  return {
    entriesQuery: {
      data: entries.length === 0 && mayHaveEntries ? undefined : entries,
      error,
      refetch,
    },
    previousDayEntries: data.filter((entry) => entry.date === previousDate),
    loggedDates,
  };
}
