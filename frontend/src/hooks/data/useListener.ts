import { useEffect, useReducer, useState } from 'react';
import type { Observer } from '../../services/firebase/firestore';
import type { Loadable } from './loadable';

export type Subscribe<Data> = (observer: Observer<Data>) => () => void;

/**
 * Attaches a Firestore listener while `isEnabled`. The last data stays until new data arrives.
 * Memoize `subscribe`: a new function restarts the listener.
 */
export function useListener<Data>(subscribe: Subscribe<Data>, isEnabled = true): Loadable<Data> {
  const [data, setData] = useState<Data>();
  const [error, setError] = useState<Error | null>(null);
  const [attemptCount, restartListener] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (!isEnabled) return undefined;
    return subscribe({
      onData: (nextData) => {
        setData(nextData);
        setError(null);
      },
      onError: setError,
    });
  }, [subscribe, isEnabled, attemptCount]);

  function refetch(): void {
    setError(null);
    restartListener();
  }

  return { data, error, refetch };
}
