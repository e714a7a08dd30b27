import { distance } from 'fastest-levenshtein';

const HEADING = 'ingredients';
const MAX_HEADING_DISTANCE = 3;
/** What remains of the heading when its start is around the edge of a bottle or out of frame. */
const CROPPED_HEADING = /^\W*(?:r?e?d?i?(?:ents|ets|nts)|[a-z]{0,4}dients) ?:/i;
const OTHER_HEADING = /^\W*(?:made (?:from|with|of) ?:|composition ?:|ingr\.? ?:)/i;
/** What follows "ingredients" when the word is part of a sentence. */
const SENTENCE_CONTINUATION =
  /^ ?,? ?(?:in|are|and|that|from|to|for|you|we|may|is|not|like|which)\b/i;
/** Alone on its line, "ingredients." ends a sentence. "Ingredients." has a misread colon. */
const LAST_WORD_OF_SENTENCE = /^\W*(?![A-Z][a-z])\w+ ?[.,!]\s*$/;

/** Returns the text of `line` after its ingredient heading, or null when it has none. */
export function getTextAfterHeading(line: string): string | null {
  if (LAST_WORD_OF_SENTENCE.test(line)) return null;
  const prefix = OTHER_HEADING.exec(line) ?? CROPPED_HEADING.exec(line);
  if (prefix) return line.slice(prefix[0].length).trim();
  for (const match of line.matchAll(/ingredients|\p{L}[\p{L}\d]+/giu)) {
    if (distance(match[0].toLowerCase(), HEADING) > MAX_HEADING_DISTANCE) continue;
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
