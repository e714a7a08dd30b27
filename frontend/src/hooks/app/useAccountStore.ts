import { type StoreApi, useStore } from 'zustand';
import type { AccountStoreDefinition } from '../../store/accountStore';
import { useSession } from './useSession';

/** Returns the signed-in account's store, without subscribing to it. */
export function useAccountStore<State>(getStore: AccountStoreDefinition<State>): StoreApi<State> {
  return getStore(useSession().storage);
}

export function useAccountState<State, Selection>(
  getStore: AccountStoreDefinition<State>,
  selectState: (state: State) => Selection,
): Selection {
  return useStore(useAccountStore(getStore), selectState);
}
