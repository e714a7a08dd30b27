import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, TextInput, View } from 'react-native';
import { spacing } from '../../constants/theme';

/** Keeps the focused input in view when the keyboard shrinks a tall sheet. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  function scrollToFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !contentRef.current) return;
    input.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = top + height + spacing.xxl - layout.height;
      if (offset > 0) scrollRef.current?.scrollTo({ y: offset, animated: false });
    });
  }

  return (
    <BottomSheetScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedInput}
    >
      <View ref={contentRef}>{children}</View>
    </BottomSheetScrollView>
  );
}
