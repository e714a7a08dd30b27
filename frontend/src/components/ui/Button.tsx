import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { type ColorName, colors, getTint, heights, radii, spacing } from '../../constants/theme';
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
  isLoading = false,
  isDisabled,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { backgroundColor, color } = VARIANTS[variant];
  const isSmall = size === 'small' || variant === 'link';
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
      {!isLoading && icon && <Icon name={icon} color={color} size={isSmall ? 18 : 20} />}
      <Text variant={isSmall ? 'bodyStrong' : 'cardTitle'} color={color} align="center">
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
