import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps {
  onDiscard: () => void;
  onClose: () => void;
}

/** Asks before the unsaved input of a screen or a sheet is lost. */
export function DiscardSheet({ onDiscard, onClose }: DiscardSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('discardChanges.title')}
      message={t('discardChanges.message')}
      confirmLabel={t('discard')}
      cancelLabel={t('discardChanges.keepEditing')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
