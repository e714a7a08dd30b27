import { type ReactElement, useState } from 'react';
import { useHaptics } from '../../hooks/app/useHaptics';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import type { IconName } from './Icon';

interface RemovalButtonProps {
  label: string;
  icon?: IconName;
  /** Default: `label`. */
  confirmLabel?: string;
  title: string;
  message: string;
  isLoading: boolean;
  onConfirm: () => void;
}

/** A destructive button that asks first, with `title` and `message`. */
export function RemovalButton({
  label,
  icon = 'trash-outline',
  confirmLabel = label,
  onConfirm,
  ...sheetProps
}: RemovalButtonProps): ReactElement {
  const playHaptic = useHaptics();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmRemoval(): void {
    playHaptic('warning');
    onConfirm();
  }

  return (
    <>
      <Button
        variant="danger"
        size="small"
        icon={icon}
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          {...sheetProps}
          confirmLabel={confirmLabel}
          onConfirm={confirmRemoval}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
