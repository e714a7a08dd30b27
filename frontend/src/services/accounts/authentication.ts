import { deleteAccountContract } from '@fuelmark/domain/accountData';
import {
  checkUsernameContract,
  createAccountContract,
  type SignInCredentials,
  type SignUpCredentials,
} from '@fuelmark/domain/accounts';
import { AppError } from '@fuelmark/domain/errors';
import {
  type Auth,
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { callFunction } from '../firebase/callFunction';
import type { FirebaseClients } from '../firebase/clients';
import { sendRequest } from '../firebase/sendRequest';
import { toAppError } from '../firebase/toAppError';

export async function signIn(auth: Auth, { email, password }: SignInCredentials): Promise<void> {
  await sendRequest(() => signInWithEmailAndPassword(auth, email, password));
}

async function createOrResumeAuthUser(
  auth: Auth,
  { email, password }: SignInCredentials,
): Promise<void> {
  try {
    await createUserWithEmailAndPassword(auth, email, password);
  } catch (error) {
    if (toAppError(error).reason !== 'emailInUse') throw error;
    // An interrupted sign-up may have created this Auth user. The same password resumes it.
    await signInWithEmailAndPassword(auth, email, password).catch(() => Promise.reject(error));
  }
}

export function signUp(
  { auth, functions }: FirebaseClients,
  credentials: SignUpCredentials,
): Promise<void> {
  const { username } = credentials;
  return sendRequest(async () => {
    const { isAvailable } = await callFunction(functions, checkUsernameContract, { username });
    if (!isAvailable) throw new AppError('usernameTaken', 'username is reserved by another user.');
    await createOrResumeAuthUser(auth, credentials);
    await callFunction(functions, createAccountContract, { username });
  });
}

/** Succeeds for an unknown `email` too, so that the form does not reveal who has an account. */
export async function requestPasswordReset(auth: Auth, email: string): Promise<void> {
  try {
    await sendRequest(() => sendPasswordResetEmail(auth, email));
  } catch (error) {
    if (toAppError(error).reason !== 'credentialsInvalid') throw error;
  }
}

export async function deleteAccount(
  { auth, functions }: FirebaseClients,
  password: string,
): Promise<void> {
  const authUser = auth.currentUser;
  if (!authUser?.email) throw new AppError('signInRequired', 'auth.currentUser has no email.');
  const credential = EmailAuthProvider.credential(authUser.email, password);
  await sendRequest(() => reauthenticateWithCredential(authUser, credential)).catch(
    (error: AppError) => {
      throw error.reason === 'credentialsInvalid'
        ? new AppError('passwordIncorrect', error.message)
        : error;
    },
  );
  await callFunction(functions, deleteAccountContract, {});
}
