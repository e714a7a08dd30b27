import { hasProAccess } from '@fuelmark/domain/accounts';
import { useProSheetsStore } from '../../store/proSheets';
import { useUser } from '../accounts/useUser';
import { useNow } from '../app/useClock';

interface ProGate {
  hasPro: boolean;
  /** Runs `action` now, or opens the upgrade sheet and runs it after a purchase. */
  runWithPro: (action: () => unknown) => void;
  openUpgradeSheet: () => void;
}

export function useProGate(): ProGate {
  const hasPro = hasProAccess(useUser(), useNow());
  return {
    hasPro,
    runWithPro: (action) => {
      if (hasPro) action();
      else useProSheetsStore.setState({ upgradeRequest: { onUpgrade: action } });
    },
    openUpgradeSheet: () => useProSheetsStore.setState({ upgradeRequest: { onUpgrade: null } }),
  };
}
