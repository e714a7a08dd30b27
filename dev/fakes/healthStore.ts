import { DAY_MS } from '@fuelmark/domain/dates';
import { clampValue, createRandomSource } from '@fuelmark/domain/numbers';
import type { HealthStore, Period } from '@fuelmark/frontend/src/services/health/healthStore';
import { parsePermissionOutcome } from './permissionOutcome';

/** Returns the same count for the same day. Today's grows with the time of day. */
function getSampleStepCount({ start }: Period): number {
  const dailySteps = 5000 + 7000 * createRandomSource(start.getTime() / DAY_MS)();
  return Math.round(dailySteps * clampValue((Date.now() - start.getTime()) / DAY_MS, 0, 1));
}

/** `outcomeName` is `granted` (the default), `denied` or `unavailable`. */
export function createFakeHealthStore(outcomeName?: string | null): HealthStore {
  const outcome = parsePermissionOutcome(outcomeName);
  return {
    isAvailable: async () => outcome !== 'unavailable',
    requestStepsAccess: async () => {},
    readStepCounts: async (periods) =>
      periods.map((period) => (outcome === 'granted' ? getSampleStepCount(period) : 0)),
    openSettings: async () => {},
  };
}
