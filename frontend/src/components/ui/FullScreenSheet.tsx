import { BottomSheetModal } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { Stack } from './Layout';
import { SheetLayer } from './SheetLayer';
import { useSheetModal } from './useSheetModal';

const SNAP_POINTS = ['100%'];

interface FullScreenSheetProps {
  onClose: () => void;
  children: ReactNode;
}

/** Covers the screen while it is mounted. It has no drag gesture, so it can hold a List. */
export function FullScreenSheet({ onClose, children }: FullScreenSheetProps): ReactElement {
  const modalRef = useSheetModal(onClose);
  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      snapPoints={SNAP_POINTS}
      enableDynamicSizing={false}
      enableContentPanningGesture={false}
      keyboardBehavior="extend"
      containerComponent={SheetLayer}
      handleComponent={null}
      backgroundComponent={null}
    >
      <Stack
        isFlexible
        onAccessibilityEscape={onClose}
        onStartShouldSetResponderCapture={() => modalRef.current === null}
      >
        {children}
      </Stack>
    </BottomSheetModal>
  );
}
