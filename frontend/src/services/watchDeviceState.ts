import { focusManager, onlineManager } from '@tanstack/react-query';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { AppState } from 'react-native';
import type { AppServices } from './appServices';

/** Feeds connectivity and foreground state to TanStack's managers, which the app reads them from. */
export function watchDeviceState({ network, firebase }: AppServices): () => void {
  let isFirestoreEnabled = true;
  const stopWatchingConnection = network.watchConnection((isOnline) => {
    // Left alone, Firestore notices a restored connection only after its backoff, up to a minute.
    if (isOnline !== isFirestoreEnabled) {
      void (isOnline ? enableNetwork : disableNetwork)(firebase.firestore);
      isFirestoreEnabled = isOnline;
    }
    onlineManager.setOnline(isOnline);
  });
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    stopWatchingConnection();
    appStateSubscription.remove();
  };
}
