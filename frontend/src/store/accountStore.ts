import { memoizeByIdentity } from '@fuelmark/domain/memoization';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AccountStorage } from '../services/storage/AccountStorage';
import { showErrorToast } from './toast';

export type AccountStoreDefinition<State> = (storage: AccountStorage) => StoreApi<State>;

/** Defines device-local state, separate for each account and stored on every change, as JSON. */
export function defineAccountStore<State extends object>(
  name: string,
  getInitialState: () => State,
): AccountStoreDefinition<State> {
  const storageKey = `stores/${name}`;
  return memoizeByIdentity((storage: AccountStorage) => {
    const store = createStore<State>(() => ({
      ...getInitialState(),
      ...storage.readValue<State>(storageKey),
    }));
    store.subscribe((state) => storage.writeValue(storageKey, state).catch(showErrorToast));
    return store;
  });
}
