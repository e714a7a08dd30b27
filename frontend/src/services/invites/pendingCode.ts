// The code is also held in memory, so a storage failure only keeps it from surviving a restart.
import type { KeyValueStorage } from '../storage/keyValueStorage';

const STORAGE_KEY = 'pendingInviteCode';

export async function readPendingCode(storage: KeyValueStorage): Promise<string> {
  return (await storage.getItem(STORAGE_KEY).catch(() => null)) ?? '';
}

export async function writePendingCode(storage: KeyValueStorage, code: string): Promise<void> {
  const write = code ? storage.setItem(STORAGE_KEY, code) : storage.removeItem(STORAGE_KEY);
  await write.catch(() => undefined);
}
