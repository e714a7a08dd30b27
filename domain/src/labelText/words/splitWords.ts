import { normalizeSearchText } from '../../text';

/** Returns the runs of letters in `text`, in lowercase and without accents. */
export function splitWords(text: string): string[] {
  return normalizeSearchText(text).match(/[a-z]+/g) ?? [];
}
