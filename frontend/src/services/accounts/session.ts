import { AppError } from '@fuelmark/domain/errors';
import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { signOut } from 'firebase/auth';
import type { AppServices } from '../appServices';
import type { FirebaseClients } from '../firebase/clients';
import { AccountStorage } from '../storage/AccountStorage';
import { persistQueries } from '../storage/persistQueries';
import { createRecordServer } from '../sync/recordServer';
import { SyncEngine } from '../sync/SyncEngine';

/** Everything that belongs to the signed-in account. Nothing in it is shared with another. */
export interface Session extends FirebaseClients {
  userId: string;
  storage: AccountStorage;
  queryClient: QueryClient;
  sync: SyncEngine;
  /** Stops the background work. */
  close: () => void;
}

export async function openSession(
  services: AppServices,
  userId: string,
  queryClient: QueryClient,
): Promise<Session> {
  const { firebase, media, documentFiles } = services;
  const storage = await AccountStorage.open(services.storage, userId).catch((error: unknown) => {
    throw new AppError('storageFailed', String(error));
  });
  const server = createRecordServer(firebase.firestore, userId);
  const sync = new SyncEngine({ storage, server, media, documentFiles });
  const flushQueue = (): void => void sync.queue.flush();
  const stopFunctions = [
    persistQueries(queryClient, storage),
    onlineManager.subscribe(flushQueue),
    focusManager.subscribe(flushQueue),
  ];
  flushQueue();
  return {
    ...firebase,
    userId,
    storage,
    queryClient,
    sync,
    close: () => {
      sync.queue.stop();
      storage.close();
      stopFunctions.forEach((stop) => stop());
    },
  };
}

/** Signs out. Unsent changes and drafts stay on the device for this account's next sign-in. */
export async function endSession(session: Session): Promise<void> {
  session.close();
  await signOut(session.auth);
}

/** Signs out and removes everything that the device holds for a deleted account. */
export async function eraseSession(services: AppServices, session: Session): Promise<void> {
  session.close();
  await session.storage.removeValues(() => true);
  await services.documentFiles.deleteDirectory(session.userId);
  await endSession(session);
}
