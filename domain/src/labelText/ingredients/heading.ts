import { distance } from 'fastest-levenshtein';

const HEADING = 'ingredients';
const MAX_HEADING_DISTANCE = 3;
/** What remains of the heading when its start is around the edge of a bottle or out of frame. */
const CROPPED_HEADING = /^[a-z]{0,4}dients$/;
const OTHER_HEADING = /^\W*(?:made (?:from|with|of) ?:|composition ?:|ingr\.? ?:)/i;
/** What follows "ingredients" when the word is part of a sentence. */
const SENTENCE_CONTINUATION =
  /^ ?(?:[.,!]\s*$|,? ?(?:in|are|and|that|from|to|for|you|we|may|is|not|like|which)\b)/i;

function isHeadingWord(word: string): boolean {
  return distance(word, HEADING) <= MAX_HEADING_DISTANCE || CROPPED_HEADING.test(word);
}

/** Returns the text of `line` after its ingredient heading, or null when it has none. */
export function getTextAfterHeading(line: string): string | null {
  if (OTHER_HEADING.test(line)) return line.replace(OTHER_HEADING, '').trim();
  for (const match of line.matchAll(/ingredients|\p{L}[\p{L}\d]+/giu)) {
    if (!isHeadingWord(match[0].toLowerCase())) continue;
    const before = line.slice(0, match.index);
    const after = line.slice(match.index + match[0].length);
    const hasColon = /^ ?[:;]/.test(after);
    const startsSentence = /(?:^[^*\w]*\w? ?|[.!] ?)(?:(?:other|inactive|list of) )?$/i.test(
      before,
    );
    const isHeading = hasColon || (startsSentence && !SENTENCE_CONTINUATION.test(after));
    if (isHeading) return after.replace(/^(?: ?\/[^:,]*:| list\b)?[\s:;.,-]*/i, '');
  }
  return null;
}

export function hasIngredientsHeading(line: string): boolean {
  return getTextAfterHeading(line) !== null;
}
