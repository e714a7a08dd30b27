import { type PropsWithChildren, type ReactElement, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

/** The ids of the open sheets, topmost last. */
const useSheetStack = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Fills the window. TalkBack ignores `aria-modal`, so a covered layer hides itself instead. */
function Layer({ id, children }: PropsWithChildren<{ id: string | null }>): ReactElement {
  const isTopmost = useSheetStack(({ ids }) => (ids.at(-1) ?? null) === id);
  return (
    <View
      // Otherwise a change of these props would move the children to another native parent.
      collapsable={false}
      accessibilityViewIsModal={isTopmost && id !== null}
      importantForAccessibility={isTopmost ? 'auto' : 'no-hide-descendants'}
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      {children}
    </View>
  );
}

/** Hides the screens from a screen reader while a sheet is open. */
export function ScreenLayer({ children }: PropsWithChildren): ReactElement {
  return <Layer id={null}>{children}</Layer>;
}

/** A sheet's `containerComponent`. It confines a screen reader to the topmost sheet. */
export function SheetLayer({ children }: PropsWithChildren): ReactElement {
  const id = useId();
  useEffect(() => {
    useSheetStack.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useSheetStack.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return <Layer id={id}>{children}</Layer>;
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'box-none' } });
