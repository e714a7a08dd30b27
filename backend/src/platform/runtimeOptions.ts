import type { GlobalOptions } from 'firebase-functions/v2';

/** The defaults of every function. `maxInstances` caps the cost of a traffic spike. */
export const RUNTIME_OPTIONS = { memory: '256MiB', maxInstances: 10 } satisfies GlobalOptions;

/** Triggers are retried, so each handler must be idempotent. */
export const TRIGGER_OPTIONS = { ...RUNTIME_OPTIONS, retry: true };
