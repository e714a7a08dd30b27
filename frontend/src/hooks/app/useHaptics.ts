import { type HapticEffect, playHaptic } from '../../services/haptics';

export function useHaptics(): (effect: HapticEffect) => void {
  return playHaptic;
}
