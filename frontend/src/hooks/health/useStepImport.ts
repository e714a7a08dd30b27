import { MINUTE_MS } from '@fuelmark/domain/dates';
import { useQuery } from '@tanstack/react-query';
import { importSteps } from '../../services/health/importSteps';
import { getHealthConnectionStore } from '../../store/healthConnection';
import { useAccountStore } from '../app/useAccountStore';
import { useServices } from '../app/useServices';
import { useSession } from '../app/useSession';
import { useHealthStatus } from './useHealthConnection';

const IMPORT_INTERVAL_MS = 5 * MINUTE_MS;

/** Imports steps at the start, on each return to the foreground, and every IMPORT_INTERVAL_MS. */
export function useStepImport(): void {
  const { health } = useServices();
  const session = useSession();
  const store = useAccountStore(getHealthConnectionStore);
  useQuery({
    queryKey: ['stepImport'],
    queryFn: async () => {
      const access = await importSteps(health, session);
      // The user can disconnect while an import is running.
      store.setState(({ status }) => ({ status: status === 'off' ? status : access }));
      return access;
    },
    enabled: useHealthStatus() !== 'off',
    networkMode: 'always',
    refetchInterval: IMPORT_INTERVAL_MS,
    refetchOnWindowFocus: 'always',
  });
}
