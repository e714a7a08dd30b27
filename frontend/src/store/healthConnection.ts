import type { HealthAccess } from '../services/health/importSteps';
import { defineAccountStore } from './accountStore';

export type HealthStatus = 'off' | HealthAccess;

/** The system permission belongs to the phone, so each account on it opts in separately. */
export const getHealthConnectionStore = defineAccountStore<{ status: HealthStatus }>(
  'healthConnection',
  () => ({ status: 'off' }),
);
