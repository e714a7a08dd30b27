import { useNavigationState } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useHaptics } from '../../hooks/app/useHaptics';
import { useProGate } from '../../hooks/pro/useProGate';
import { closeProSheets, type UpgradeRequest, useProSheetsStore } from '../../store/proSheets';
import { showToast } from '../../store/toast';
import { AiConsentSheet } from './AiConsentSheet';
import { UpgradeSheet } from './UpgradeSheet';

/** Shows the sheets that useProGate and useAiConsent request, over any screen. */
export function ProSheetHost(): ReactNode {
  const { upgradeRequest, consentRequest } = useProSheetsStore();
  // A request belongs to the signed-in account.
  useEffect(() => closeProSheets, []);
  if (upgradeRequest) return <UpgradeFlow {...upgradeRequest} />;
  return consentRequest && <AiConsentSheet {...consentRequest} />;
}

/** Ends when the user document has the plan, so that the next screen already sees it. */
function UpgradeFlow({ onUpgrade }: UpgradeRequest): ReactNode {
  const { t } = useTranslation('pro');
  const playHaptic = useHaptics();
  const { hasPro } = useProGate();
  const isLegalScreenOpen = useNavigationState(({ routes }) =>
    routes.some(({ name }) => name === 'Terms' || name === 'Privacy'),
  );

  useEffect(() => {
    if (!hasPro) return;
    closeProSheets();
    playHaptic('success');
    showToast({ message: t('upgrade.activated') });
    onUpgrade?.();
  }, [hasPro, onUpgrade, playHaptic, t]);

  return !isLegalScreenOpen && <UpgradeSheet onClose={closeProSheets} />;
}
