import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { type RefObject, useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useBackButton } from '../../hooks/app/useBackButton';
import { hideToast } from '../../store/toast';

let openSheetCount = 0;

export function hasOpenSheet(): boolean {
  return openSheetCount > 0;
}

/**
 * Presents a BottomSheetModal while the caller is mounted. The modal's content outlives the caller
 * during the closing animation. The returned ref is null by then, and the content must be inert.
 */
export function useSheetModal(onClose: () => void): RefObject<BottomSheetModal | null> {
  const modalRef = useRef<BottomSheetModal>(null);
  useBackButton(onClose);
  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    // Toasts are drawn above sheets, at the height of their buttons.
    hideToast();
    modal?.present();
    openSheetCount++;
    return () => {
      openSheetCount--;
      Keyboard.dismiss();
      // A modal that unmounts before its opening animation starts would otherwise stay open.
      modal?.dismiss();
    };
  }, []);
  return modalRef;
}
