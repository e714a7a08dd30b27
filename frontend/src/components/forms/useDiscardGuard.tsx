import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { useCloseWithToast } from '../../hooks/app/useCloseWithToast';
import { DiscardSheet } from '../ui';

interface DiscardGuard {
  /** Render it in the screen. */
  discardSheet: ReactNode;
  /** Goes back without the question, and shows `message` as a toast. */
  closeForm: (message: string) => void;
  /** Call it after a save, before leaving in another way than closeForm. */
  allowExit: () => void;
}

/** Asks before a back gesture or button leaves a screen that `hasUnsavedInput`. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const navigation = useNavigation();
  const closeWithToast = useCloseWithToast();
  const isExitAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isExitAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function allowExit(): void {
    isExitAllowedRef.current = true;
  }

  return {
    allowExit,
    closeForm(message) {
      allowExit();
      closeWithToast(message);
    },
    discardSheet: blockedAction && (
      <DiscardSheet
        onDiscard={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    ),
  };
}
