import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useBackButton } from '../../hooks/app/useBackButton';
import { Stack } from './Layout';

const SNAP_POINTS = ['100%'];

interface FullScreenSheetProps {
  onClose: () => void;
  children: ReactNode;
}

/** Covers the screen while it is mounted. It has no drag gesture, so it can hold a List. */
export function FullScreenSheet({ onClose, children }: FullScreenSheetProps): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null);
  useBackButton(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);
  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      snapPoints={SNAP_POINTS}
      enableDynamicSizing={false}
      enableContentPanningGesture={false}
      keyboardBehavior="extend"
      handleComponent={null}
      backgroundComponent={null}
    >
      <Stack
        isFlexible
        aria-modal
        onAccessibilityEscape={onClose}
        // The ref is null during the closing animation, when a second tap must do nothing.
        onStartShouldSetResponderCapture={() => modalRef.current === null}
      >
        {children}
      </Stack>
    </BottomSheetModal>
  );
}
