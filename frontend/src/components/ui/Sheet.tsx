import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../constants/theme';
import { useBackButton } from '../../hooks/app/useBackButton';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { IsInSheetContext } from './useSurfaceColor';

interface SheetProps {
  /** Also adds a close button. */
  title?: string;
  onClose: () => void;
  /** Ignores swipes and taps on the backdrop, which would lose typed text by accident. */
  hasUnsavedInput?: boolean;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted: `{isOpen && <Sheet onClose={…} />}`. */
export function Sheet({
  title,
  onClose,
  hasUnsavedInput = false,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  // The content outlives this component during the closing animation, and must be inert by then.
  const isMountedRef = useRef(false);

  useBackButton(onClose);
  useEffect(() => {
    isMountedRef.current = true;
    Keyboard.dismiss();
    modalRef.current?.present();
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const renderBackdrop = (props: BottomSheetBackdropProps): ReactElement => (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.65}
      pressBehavior={hasUnsavedInput ? 0 : 'close'}
    />
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // By default the whole sheet is one accessibility element, which hides its controls on iOS.
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + spacing.sm}
      enablePanDownToClose={!hasUnsavedInput}
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={() => isMountedRef.current && onClose()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Stack
          aria-modal
          onAccessibilityEscape={onClose}
          onStartShouldSetResponderCapture={() => !isMountedRef.current}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {title ? (
            <Row gap="sm">
              <Text variant="heading" role="heading" isFlexible>
                {title}
              </Text>
              <IconButton
                icon="close"
                variant="muted"
                label={t('closeSheet')}
                onPress={onClose}
                style={styles.closeButton}
              />
            </Row>
          ) : null}
          <IsInSheetContext value>{children}</IsInSheetContext>
        </Stack>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: { width: 40, backgroundColor: colors.inputBorder },
  content: { paddingHorizontal: spacing.lg },
  closeButton: { marginRight: -spacing.sm },
});
