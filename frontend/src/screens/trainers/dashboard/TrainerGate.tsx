import { hasTrainerAccess } from '@fuelmark/domain/accounts';
import type { ReactNode } from 'react';
import { useUser } from '../../../hooks/accounts/useUser';
import { useNow } from '../../../hooks/app/useClock';
import { LockedDashboard } from './LockedDashboard';

/** Replaces a screen with the locked dashboard while the user lacks verification or the plan. */
export function TrainerGate({ children }: { children: ReactNode }): ReactNode {
  return hasTrainerAccess(useUser(), useNow()) ? children : <LockedDashboard />;
}
