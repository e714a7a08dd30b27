import { useAppNavigation } from '../../navigation/routes';
import { type HapticEffect, playHaptic } from '../../services/haptics';
import { showToast } from '../../store/toast';

/** Returns a function that confirms the screen's finished action and navigates back. */
export function useCloseWithToast(): (message: string, effect?: HapticEffect) => void {
  const navigation = useAppNavigation();

  return (message, effect = 'success') => {
    playHaptic(effect);
    showToast({ message });
    // The user can leave during the request, and a second goBack would close another screen.
    if (navigation.isFocused()) navigation.goBack();
  };
}
