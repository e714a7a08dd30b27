import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../constants/theme';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { SheetLayer } from './SheetLayer';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';
import { useSheetModal } from './useSheetModal';
import { IsInSheetContext } from './useSurfaceColor';

/** A longer title, such as a product's name, is set in smaller type. */
const MAX_HEADING_LENGTH = 40;

export interface BaseSheetProps {
  /** Also adds a close button. */
  title?: string;
  /** Shown under the title. */
  message?: string;
  onClose: () => void;
  /** A swipe leaves the sheet open, and a tap on the backdrop only hides the keyboard. */
  isLocked?: boolean;
  children: ReactNode;
}

/** The modal, title and scrolling content of a Sheet. */
export function BaseSheet({
  title,
  message,
  onClose,
  isLocked = false,
  children,
}: BaseSheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modalRef = useSheetModal(onClose);

  // A new function is a new component type, which would remount the backdrop on each render.
  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.65}
        pressBehavior={isLocked ? 0 : 'close'}
        // Snapping to index 0 lowers the sheet, which an open keyboard would cover.
        onPress={Keyboard.dismiss}
      />
    ),
    [isLocked],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // By default the whole sheet is one accessibility element, which hides its controls on iOS.
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + spacing.sm}
      enablePanDownToClose={!isLocked}
      keyboardBlurBehavior="restore"
      containerComponent={SheetLayer}
      backdropComponent={renderBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={() => modalRef.current && onClose()}
    >
      <SheetScrollView>
        <Stack
          onAccessibilityEscape={onClose}
          onStartShouldSetResponderCapture={() => modalRef.current === null}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {title ? (
            <Row gap="sm" align="flex-start">
              <Text
                variant={title.length > MAX_HEADING_LENGTH ? 'cardTitle' : 'heading'}
                role="heading"
                isFlexible
                style={styles.title}
              >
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
          {message ? (
            <Text color="secondaryText" style={styles.message}>
              {message}
            </Text>
          ) : null}
          <IsInSheetContext value>{children}</IsInSheetContext>
        </Stack>
      </SheetScrollView>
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
  // Centers the first line on the close button.
  title: { paddingVertical: spacing.sm },
  message: { marginTop: -spacing.md, marginBottom: spacing.xs },
  closeButton: { marginRight: -spacing.sm },
});
