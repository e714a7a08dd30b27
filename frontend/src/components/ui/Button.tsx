import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { type ColorName, colors, getTint, heights, radii, spacing } from '../../constants/theme';
import { useIsCompact } from '../../hooks/app/useIsCompact';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { backgroundColor: colors.accent, color: 'onAccent' },
  secondary: { backgroundColor: colors.raised, color: 'text' },
  danger: { backgroundColor: getTint('danger'), color: 'danger' },
  link: { backgroundColor: 'transparent', color: 'accentText' },
} satisfies Record<string, { backgroundColor: string; color: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  /** A link is always small. */
  size?: 'large' | 'small';
  icon?: IconName;
  /** Default: the label's color. */
  iconColor?: ColorName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** For a label that is ambiguous out of context, such as "Assign" in a list. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  iconColor,
  isLoading = false,
  isDisabled,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  // A dimmed accent fill would still look like the screen's main action.
  const { backgroundColor, color } =
    VARIANTS[isDisabled && !isLoading && variant === 'primary' ? 'secondary' : variant];
  const isSmall = size === 'small' || variant === 'link';
  const hasSmallLabel = useIsCompact() || isSmall;
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      onPress={onPress}
      isDisabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        isSmall && styles.small,
        variant === 'link' && styles.link,
        { backgroundColor },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {!isLoading && icon && (
        <Icon name={icon} color={iconColor ?? color} size={hasSmallLabel ? 18 : 20} />
      )}
      <Text variant={hasSmallLabel ? 'bodyStrong' : 'cardTitle'} color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: heights.button,
    minWidth: heights.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.button,
  },
  small: {
    minHeight: heights.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.input,
  },
  link: { paddingHorizontal: spacing.xs, gap: spacing.xs },
});
