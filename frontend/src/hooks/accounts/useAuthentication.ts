import {
  createAccountContract,
  type SignInCredentials,
  type SignUpCredentials,
} from '@fuelmark/domain/accounts';
import { useIsMutating, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  deleteAccount,
  requestPasswordReset,
  signIn,
  signUp,
} from '../../services/accounts/authentication';
import { endSession, eraseSession } from '../../services/accounts/session';
import { watchSignedInUserId } from '../../services/accounts/watchSignedInUserId';
import { showToast } from '../../store/toast';
import { useServices } from '../app/useServices';
import { useSession } from '../app/useSession';
import { INLINE_ERROR } from '../data/createQueryClient';
import { type CallableMutation, useCallableMutation } from '../data/useCallable';

const SIGN_UP_KEY = ['signUp'];

/** Returns undefined until the state is known, and null while signed out. */
export function useSignedInUserId(): string | null | undefined {
  const services = useServices();
  const [userId, setUserId] = useState<string | null>();
  useEffect(() => watchSignedInUserId(services, setUserId), [services]);
  // Auth signs in halfway through a sign-up. The form stays until the account exists.
  const isSigningUp = useIsMutating({ mutationKey: SIGN_UP_KEY }) > 0;
  return isSigningUp ? null : userId;
}

export function useSignInMutation(): UseMutationResult<void, Error, SignInCredentials> {
  const { firebase } = useServices();
  return useMutation({
    meta: INLINE_ERROR,
    mutationFn: (credentials) => signIn(firebase.auth, credentials),
  });
}

export function useSignUpMutation(): UseMutationResult<void, Error, SignUpCredentials> {
  const { firebase } = useServices();
  return useMutation({
    mutationKey: SIGN_UP_KEY,
    meta: INLINE_ERROR,
    mutationFn: (credentials) => signUp(firebase, credentials),
  });
}

export function useFinishSignUpMutation(): CallableMutation<typeof createAccountContract> {
  return useCallableMutation(createAccountContract, { meta: INLINE_ERROR });
}

export function usePasswordResetMutation(): UseMutationResult<void, Error, string> {
  const { firebase } = useServices();
  return useMutation({
    meta: INLINE_ERROR,
    mutationFn: (email) => requestPasswordReset(firebase.auth, email),
  });
}

export function useSignOutMutation(): UseMutationResult<void, Error, void> {
  const session = useSession();
  return useMutation({ mutationFn: () => endSession(session) });
}

export function useEraseSessionMutation(): UseMutationResult<void, Error, void> {
  const services = useServices();
  const session = useSession();
  return useMutation({ meta: INLINE_ERROR, mutationFn: () => eraseSession(services, session) });
}

export function useDeleteAccountMutation(): UseMutationResult<void, Error, string> {
  const { t } = useTranslation('settings');
  const services = useServices();
  const session = useSession();
  return useMutation({
    meta: INLINE_ERROR,
    mutationFn: async (password) => {
      await deleteAccount(session, password);
      await eraseSession(services, session);
    },
    onSuccess: () => showToast({ message: t('deletion.done') }),
  });
}
