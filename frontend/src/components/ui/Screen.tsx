import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../constants/theme';
import { Footer } from './Footer';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

interface FixedScreenProps {
  header?: ReactNode;
  /** Pinned to the bottom, and above the keyboard. It holds the screen's primary button. */
  footer?: ReactNode;
  children: ReactNode;
}

interface ScreenProps extends FixedScreenProps {
  /** Drawn behind the content and the status bar. */
  backdrop?: ReactNode;
  onRefresh?: () => unknown;
}

/** A scrolling screen. It spaces its children, and keeps the focused field above the keyboard. */
export function Screen({
  header,
  footer,
  backdrop,
  onRefresh,
  children,
}: ScreenProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      {backdrop}
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: spacing.xl + (footer ? 0 : bottomInset) },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }} style={{ paddingBottom: bottomInset }}>
          <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </Footer>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** A screen without gutters or scrolling, for a List. It shrinks when the keyboard opens. */
export function FixedScreen({ header, footer, children }: FixedScreenProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? -bottomInset : 0}
      style={[styles.screen, { paddingTop: top }]}
    >
      {header}
      <View style={styles.body}>{children}</View>
      {footer ? <Footer style={{ marginBottom: bottomInset }}>{footer}</Footer> : null}
    </KeyboardAvoidingView>
  );
}

/** Gives the screen's gutter to controls that stay above a List in a FixedScreen. */
export function Toolbar({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.content, styles.toolbar]}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  toolbar: { paddingBottom: spacing.sm },
});
