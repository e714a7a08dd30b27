import type { LocalDate } from '@fuelmark/domain/dates';
import { useHealthStatus } from '../../../hooks/health/useHealthConnection';
import { useSteps } from '../../../hooks/health/useSteps';

/** Before this device is connected, the tile shows the steps that another one stored. */
export function useIsStepsTileVisible(date: LocalDate): boolean {
  const status = useHealthStatus();
  const steps = useSteps(date);
  return status === 'connected' || (status === 'off' && steps !== null);
}
