import { useMutation } from '@tanstack/react-query';
import { importSteps } from '../../services/health/importSteps';
import { getHealthConnectionStore, type HealthStatus } from '../../store/healthConnection';
import { useAccountState, useAccountStore } from '../app/useAccountStore';
import { useServices } from '../app/useServices';
import { useSession } from '../app/useSession';

interface HealthConnection {
  status: HealthStatus;
  isConnecting: boolean;
  /** Asks for access. After a denial it opens the health settings, as the system asks only once. */
  connectHealth: () => void;
  /** Stops reading on this device. Stored steps stay. */
  disconnectHealth: () => void;
}

export function useHealthStatus(): HealthStatus {
  return useAccountState(getHealthConnectionStore, ({ status }) => status);
}

export function useHealthConnection(): HealthConnection {
  const { health } = useServices();
  const session = useSession();
  const store = useAccountStore(getHealthConnectionStore);
  const status = useHealthStatus();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      if (status === 'denied') return health.openSettings();
      if (await health.isAvailable()) await health.requestStepsAccess();
      store.setState({ status: await importSteps(health, session) });
    },
  });
  return {
    status,
    isConnecting: isPending,
    connectHealth: () => mutate(),
    disconnectHealth: () => store.setState({ status: 'off' }),
  };
}
