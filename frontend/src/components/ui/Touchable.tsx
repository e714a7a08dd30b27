import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useHaptics } from '../../hooks/app/useHaptics';
import type { HapticEffect } from '../../services/haptics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'disabled'> {
  label: string;
  onPress: () => unknown;
  haptic?: HapticEffect;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({
  label,
  onPress,
  haptic,
  isDisabled = false,
  role = 'button',
  style,
  ...props
}: TouchableProps): ReactElement {
  const playHaptic = useHaptics();
  const isDimmed = isDisabled && !props['aria-busy'];

  function handlePress(): void {
    if (haptic) playHaptic(haptic);
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, isDimmed && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.5 } });
