import { normalizeSearchText } from '../text';

/** Punctuation with the space around it. The group keeps it in the result of `split`. */
const SEPARATOR = /(\s*[,;:.()[\]]\s*)/;

interface ComparedSegment {
  text: string;
  isDifferent: boolean;
}

/** Splits `text` at punctuation, and marks each phrase that `otherText` lacks. */
export function comparePhrases(text: string, otherText: string): ComparedSegment[] {
  const otherPhrases = new Set(otherText.split(SEPARATOR).map(normalizeSearchText));
  return text.split(SEPARATOR).map((segment) => {
    const phrase = normalizeSearchText(segment);
    return { text: segment, isDifferent: phrase !== '' && !otherPhrases.has(phrase) };
  });
}
