import type { NetworkMonitor } from '@fuelmark/frontend/src/services/networkMonitor';

/** Follows the browser's offline switch, which NetInfo misses in Chromium. */
export const browserNetworkMonitor: NetworkMonitor = {
  watchConnection(onChange) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      addEventListener(eventName, () => onChange(navigator.onLine), { signal: controller.signal });
    }
    return () => controller.abort();
  },
};
