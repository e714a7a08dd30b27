import type { GlobalOptions } from 'firebase-functions/v2';

/**
 * The defaults of every function. `memory` must hold the 80 requests that an instance serves at
 * once, and `maxInstances` caps the cost of a traffic spike.
 */
export const RUNTIME_OPTIONS = { memory: '512MiB', maxInstances: 10 } satisfies GlobalOptions;

/** Triggers are retried, so each handler must be idempotent. */
export const TRIGGER_OPTIONS = { ...RUNTIME_OPTIONS, retry: true };
