import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, durations, getTint, radii, spacing } from '../../constants/theme';
import { hideToast, runToastAction, useToastStore } from '../../store/toast';
import { Button } from './Button';
import { useMaxFooterHeight } from './Footer';
import { Icon } from './Icon';
import { Text } from './Text';

const DISPLAY_DURATION_MS = 6000;
/** Clears the tab bar and the workout's timer bar. */
const MIN_BOTTOM_OFFSET = 88;

export function ToastHost(): ReactElement {
  const toast = useToastStore((state) => state.toast);
  const { bottom } = useSafeAreaInsets();
  const bottomOffset = Math.max(MIN_BOTTOM_OFFSET, useMaxFooterHeight() + spacing.sm);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[styles.host, { bottom: bottom + bottomOffset }]}
    >
      {toast && (
        <Animated.View entering={FadeInDown.duration(durations.short)} style={styles.toast}>
          <Icon
            name={toast.isError ? 'alert-circle' : 'checkmark-circle'}
            color={toast.isError ? 'danger' : 'success'}
          />
          <Text variant="control" isFlexible style={styles.message}>
            {toast.message}
          </Text>
          {toast.action && (
            <Button variant="link" label={toast.action.label} onPress={runToastAction} />
          )}
        </Animated.View>
      )}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.selected,
    backgroundColor: colors.raised,
    boxShadow: `0 6px 20px ${getTint('black', 0.5)}`,
  },
  message: { paddingVertical: spacing.lg },
});
