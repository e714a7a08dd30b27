import { createContext, useContext } from 'react';
import { colors } from '../../constants/theme';

export const IsInSheetContext = createContext(false);
export const IsInListCardContext = createContext(false);

/** Returns a control's background. It is darker in a container that has the card color itself. */
export function useSurfaceColor(): string {
  const isInSheet = useContext(IsInSheetContext);
  const isInListCard = useContext(IsInListCardContext);
  return isInSheet || isInListCard ? colors.background : colors.card;
}
