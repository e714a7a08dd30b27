import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of process.env, and only the original changes Date's time zone.
const environment = runInThisContext('process.env');
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Lasts until the end of the test. */
export function setTimeZone(timeZone: string) {
  environment.TZ = timeZone;
}

afterEach(() => setTimeZone(initialTimeZone));
