import { type ReactElement, useState } from 'react';
import { BaseSheet, type BaseSheetProps } from './BaseSheet';
import { DiscardSheet } from './DiscardSheet';

interface SheetProps extends BaseSheetProps {
  /** Locks the sheet, and makes its close button and Android's back button ask first. */
  hasUnsavedInput?: boolean;
}

/** A bottom sheet that is open while it is mounted: `{isOpen && <Sheet onClose={…} />}`. */
export function Sheet({
  hasUnsavedInput = false,
  isLocked = false,
  onClose,
  ...props
}: SheetProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <BaseSheet
        {...props}
        isLocked={isLocked || hasUnsavedInput}
        onClose={hasUnsavedInput ? () => setIsConfirming(true) : onClose}
      />
      {isConfirming && <DiscardSheet onDiscard={onClose} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
