import { type ReactElement, useState } from 'react';
import { Button, ConfirmSheet } from './ui';
import { useHaptics } from '../hooks/app/useHaptics';

interface RemovalButtonProps {
  label: string;
  title: string;
  message: string;
  isLoading: boolean;
  onConfirm: () => void;
}

/** A destructive button that asks first, with `title` and `message`. */
export function RemovalButton({
  label,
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
        icon="trash-outline"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          {...sheetProps}
          confirmLabel={label}
          onConfirm={confirmRemoval}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
