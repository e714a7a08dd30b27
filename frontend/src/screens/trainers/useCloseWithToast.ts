import { useHaptics } from '../../hooks/app/useHaptics';
import { useAppNavigation } from '../../navigation/routes';
import type { HapticEffect } from '../../services/haptics';
import { showToast } from '../../store/toast';

/** Returns a function that confirms the screen's finished action and navigates back. */
export function useCloseWithToast(): (message: string, effect: HapticEffect) => void {
  const navigation = useAppNavigation();
  const playHaptic = useHaptics();
  return (message, effect) => {
    playHaptic(effect);
    showToast({ message });
    navigation.goBack();
  };
}
