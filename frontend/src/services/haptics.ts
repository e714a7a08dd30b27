import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  selection: (): Promise<void> => Haptics.selectionAsync(),
  light: (): Promise<void> => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: (): Promise<void> => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: (): Promise<void> => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};
export type HapticEffect = keyof typeof HAPTIC_EFFECTS;

export function playHaptic(effect: HapticEffect): void {
  // A device without a vibrator rejects the call, which must not fail the user's action.
  HAPTIC_EFFECTS[effect]().catch(() => {});
}
