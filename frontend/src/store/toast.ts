import { create } from 'zustand';
import { i18n } from '../i18n';
import { getErrorMessage } from '../i18n/messages';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: {
    label: string;
    onPress: () => void;
    /** Runs when the toast leaves without the action having been pressed. */
    onExpire?: () => void;
  };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

function replaceToast(toast: Toast | null): void {
  useToastStore.getState().toast?.action?.onExpire?.();
  useToastStore.setState({ toast });
}

export function showToast(toast: Toast): void {
  replaceToast(toast);
}

export function showUndoToast(message: string, onUndo: () => void, onExpire?: () => void): void {
  showToast({ message, action: { label: i18n.t('undo'), onPress: onUndo, onExpire } });
}

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error), isError: true });
}

export function hideToast(): void {
  replaceToast(null);
}

export function runToastAction(): void {
  const action = useToastStore.getState().toast?.action;
  useToastStore.setState({ toast: null });
  action?.onPress();
}

export function hideActionToast(): void {
  if (useToastStore.getState().toast?.action) hideToast();
}
