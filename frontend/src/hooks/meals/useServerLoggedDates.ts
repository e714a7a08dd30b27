import { type DateRange, getLoggedDatesPath, type LoggedDates } from '@fuelmark/domain/meals';
import { useCallback, useEffect, useState } from 'react';
import { watchDocument } from '../../services/firebase/firestore';
import { useSession } from '../app/useSession';
import { type Subscribe, useListener } from '../data/useListener';

const CACHE_NAME = 'loggedDates';
const NO_LOGGED_DATES: LoggedDates = { ranges: [] };

/** Follows the server's logged dates, starting from the stored copy. null while there is neither. */
export function useServerLoggedDates(): DateRange[] | null {
  const { firestore, userId, storage } = useSession();
  const [storedDates] = useState(() => storage.readCache<LoggedDates>(CACHE_NAME)[0]);
  const { data: receivedDates } = useListener(
    useCallback<Subscribe<LoggedDates>>(
      ({ onData, onError }) =>
        watchDocument<LoggedDates>(firestore, getLoggedDatesPath(userId), {
          onData: (loggedDates) => onData(loggedDates ?? NO_LOGGED_DATES),
          onError,
        }),
      [firestore, userId],
    ),
  );
  useEffect(() => {
    if (receivedDates) void storage.writeCache(CACHE_NAME, [receivedDates]);
  }, [storage, receivedDates]);
  return (receivedDates ?? storedDates)?.ranges ?? null;
}
