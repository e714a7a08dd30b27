import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ui';

interface DiscardGuard {
  /** Render it in the screen. */
  discardSheet: ReactNode;
  /** Call it after a save, before navigating away. */
  allowExit: () => void;
}

/** Asks before a back gesture or button leaves a screen that `hasUnsavedInput`. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isExitAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isExitAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    allowExit: () => {
      isExitAllowedRef.current = true;
    },
    discardSheet: blockedAction && (
      <ConfirmSheet
        title={t('discardChanges.title')}
        message={t('discardChanges.message')}
        confirmLabel={t('discard')}
        cancelLabel={t('discardChanges.keepEditing')}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    ),
  };
}
