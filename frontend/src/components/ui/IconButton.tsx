import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { type ColorName, colors, getTint, heights, radii } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  plain: { backgroundColor: 'transparent', color: 'text' },
  muted: { backgroundColor: 'transparent', color: 'secondaryText' },
  raised: { backgroundColor: colors.raised, color: 'text' },
  tinted: { backgroundColor: getTint('accent'), color: 'accentText' },
  accent: { backgroundColor: colors.accent, color: 'onAccent' },
  overlay: { backgroundColor: getTint('black', 0.6), color: 'text' },
} satisfies Record<string, { backgroundColor: string; color: ColorName }>;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  variant?: keyof typeof VARIANTS;
  isLoading?: boolean;
}

export function IconButton({
  icon,
  variant = 'plain',
  isLoading,
  isDisabled,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const { backgroundColor, color } = VARIANTS[variant];
  return (
    <Touchable
      isDisabled={isDisabled || isLoading}
      style={[styles.button, { backgroundColor }, style]}
      {...props}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon name={icon} color={color} size={variant === 'plain' ? 26 : 22} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: heights.touchTarget,
    height: heights.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
