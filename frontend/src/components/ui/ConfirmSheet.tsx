import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BaseSheet } from './BaseSheet';
import { Button } from './Button';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: 'danger' | 'primary';
  isLoading?: boolean;
  onConfirm: () => unknown;
  onClose: () => void;
}

/** Asks before an irreversible action. A reversible one offers Undo instead. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  variant = 'danger',
  isLoading,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BaseSheet title={title} message={message} onClose={onClose}>
      <Button variant={variant} label={confirmLabel} isLoading={isLoading} onPress={onConfirm} />
      <Button variant="secondary" label={cancelLabel ?? t('cancel')} onPress={onClose} />
    </BaseSheet>
  );
}
