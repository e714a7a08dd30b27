import { type LocalDate, MINUTE_MS, SECOND_MS, toLocalDate } from '@fuelmark/domain/dates';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';

const DATE_CHECK_INTERVAL_MS = 10 * SECOND_MS;

/** Timers pause in the background, so a return to the foreground is a tick too. */
function watchClock(intervalMs: number, onTick: () => void): () => void {
  const timer = setInterval(onTick, intervalMs);
  const unsubscribe = focusManager.subscribe(onTick);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

function watchDate(onTick: () => void): () => void {
  return watchClock(DATE_CHECK_INTERVAL_MS, onTick);
}

/** Returns the current time, and re-renders every `intervalMs`. */
export function useNow(intervalMs = MINUTE_MS): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => watchClock(intervalMs, () => setNow(Date.now())), [intervalMs]);
  return now;
}

/** Returns the device's date, and re-renders when it changes. */
export function useToday(): LocalDate {
  return useSyncExternalStore(watchDate, () => toLocalDate(Date.now()));
}
