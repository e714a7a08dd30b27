import { useCallback } from 'react';
import { openSession, type Session } from '../../services/accounts/session';
import { useServices } from '../app/useServices';
import { createQueryClient } from '../data/createQueryClient';
import type { Loadable } from '../data/loadable';
import { type Subscribe, useListener } from '../data/useListener';

/** Opens the session of `userId`, and closes it on unmount. */
export function useOpenSession(userId: string): Loadable<Session> {
  const services = useServices();
  const subscribe = useCallback<Subscribe<Session>>(
    ({ onData, onError }) => {
      const opening = openSession(services, userId, createQueryClient()).catch(onError);
      void opening.then((session) => session && onData(session));
      return () => void opening.then((session) => session?.close());
    },
    [services, userId],
  );
  return useListener(subscribe);
}
