import type { ReactNode } from 'react';
import { useHaptics } from '../hooks/app/useHaptics';
import { useAppNavigation } from '../navigation/routes';
import { showToast } from '../store/toast';
import { useDiscardGuard } from './useDiscardGuard';

interface FormExit {
  /** Render it in the screen. */
  discardSheet: ReactNode;
  /** Goes back without the discard question, and shows `message` as a toast. */
  closeForm: (message: string) => void;
}

export function useFormExit(hasUnsavedInput: boolean): FormExit {
  const navigation = useAppNavigation();
  const playHaptic = useHaptics();
  const { discardSheet, allowExit } = useDiscardGuard(hasUnsavedInput);

  function closeForm(message: string): void {
    playHaptic('success');
    allowExit();
    navigation.goBack();
    showToast({ message });
  }

  return { discardSheet, closeForm };
}
