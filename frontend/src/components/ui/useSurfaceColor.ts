import { createContext, useContext } from 'react';
import { colors } from '../../constants/theme';

export const IsInSheetContext = createContext(false);

/** Returns a control's background. A sheet has the card color, so its controls are darker. */
export function useSurfaceColor(): string {
  return useContext(IsInSheetContext) ? colors.background : colors.card;
}
