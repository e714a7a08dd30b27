import type { Profile, User } from '@fuelmark/domain/accounts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { updateProfile, watchUser } from '../../services/accounts/userDocument';
import { useSession } from '../app/useSession';
import type { Loadable } from '../data/loadable';
import { type Subscribe, useListener } from '../data/useListener';

const CACHE_NAME = 'user';

export const UserContext = createContext<User | null>(null);

/** Returns the signed-in user's document, which follows the server live. */
export function useUser(): User {
  const user = useContext(UserContext);
  if (!user) throw new Error('useUser requires a UserContext provider.');
  return user;
}

/** Starts from the stored copy, so that the app opens offline. null means an unfinished sign-up. */
export function useUserListener(): Loadable<User | null> {
  const { firestore, userId, storage } = useSession();
  const [storedUser] = useState(() => storage.readCache<User>(CACHE_NAME)[0]);
  const listener = useListener(
    useCallback<Subscribe<User | null>>(
      (observer) => watchUser(firestore, userId, observer),
      [firestore, userId],
    ),
  );
  const user = listener.data;
  useEffect(() => {
    if (user?.isActive) void storage.writeCache(CACHE_NAME, [user]);
  }, [storage, user]);

  if (user === undefined) return { ...listener, data: storedUser };
  if (user) return listener;
  // A document that this device has seen and the server no longer has was deleted.
  const [deletedUser] = storage.readCache<User>(CACHE_NAME);
  return { ...listener, data: deletedUser ? { ...deletedUser, isActive: false } : null };
}

export function useUpdateProfileMutation(): UseMutationResult<void, Error, Partial<Profile>> {
  const { firestore, userId } = useSession();
  return useMutation({ mutationFn: (changes) => updateProfile(firestore, userId, changes) });
}
