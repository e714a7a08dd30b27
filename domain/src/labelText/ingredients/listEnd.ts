import { DEFAULT_FLAGGED_ADDITIVES } from '../../flaggedAdditives';
import { analyzeIngredients } from '../../ingredients';
import { countWords, isMostlyFood } from '../words/vocabulary';
import { getTextAfterHeading } from './heading';
import { startsWithStatement, truncateAtStatement } from './statements';

/** Splits after each line and each sentence, and keeps every character. */
const SEGMENT_BOUNDARY = /(?<=\n|\. |(?:[a-z]{2}|\))\.(?=[a-z*]))(?=\S)/i;
const SENTENCE_END = /(?<!\b(?:nos?|vit|[a-z]))\.\W*$/i;
const SENTENCE_START = /^(?:[^.]|\.\d|(?<=\b(?:nos?|vit|[a-z]))\.){0,100}/i;
const UNFINISHED_END = /(?:[,;:&([-]|\b(?:and|or|of|with))\s*$/i;
/** Only the last bracket counts, since one lost earlier would leave the list open to its end. */
const OPEN_BRACKET = /[([{][^)\]}]*$/;
const FOOTNOTE = /^[*#^+(][^,]*$/;

function getSentenceStart(text: string): string {
  return SENTENCE_START.exec(text)?.[0] ?? '';
}

function countFlags(text: string): number {
  return analyzeIngredients(text, DEFAULT_FLAGGED_ADDITIVES).flaggedIngredientIds.length;
}

/** A period may be a misread comma, or end one part of a product, such as its filling. */
function continuesAfterPeriod(remainder: string): boolean {
  const sentence = getSentenceStart(remainder);
  if (FOOTNOTE.test(sentence) || startsWithStatement(remainder)) return false;
  const { food, packaging, unknown } = countWords(sentence);
  return food >= 2 * packaging + unknown && (food > 0 || /^\w?\d{3}\b|\d[,)]/.test(sentence));
}

/** French shares the heading with English, and so may a further part of the product. */
function startsTranslation(segment: string): boolean {
  const listStart = getTextAfterHeading(segment);
  return listStart !== null && /\w/.test(listStart) && !isMostlyFood(listStart);
}

function continuesList(list: string, segment: string, remainder: string): boolean {
  if (startsTranslation(segment)) return false;
  if (SENTENCE_END.test(list)) return continuesAfterPeriod(remainder);
  const isInsideBrackets = OPEN_BRACKET.test(list) && !/^contains ?:/i.test(segment);
  if (!isInsideBrackets && startsWithStatement(remainder)) return false;
  const { food, packaging } = countWords(segment);
  return packaging <= food + Number(isInsideBrackets || UNFINISHED_END.test(list));
}

/**
 * Returns the ingredient list at the start of `text`. In doubt it keeps text: the user sees and
 * deletes an extra line, but may overlook a missing one.
 */
export function truncateAtListEnd(text: string): string {
  const [paragraph = ''] = text.split('\n\n', 1);
  const candidate = truncateAtStatement(paragraph);
  let list = '';
  for (const segment of candidate.split(SEGMENT_BOUNDARY)) {
    const remainder = candidate.slice(list.length);
    const isKept =
      list === '' ||
      continuesList(list, segment, remainder) ||
      countFlags(list + getSentenceStart(remainder)) > countFlags(list);
    if (!isKept) break;
    list += segment;
  }
  return list.trimEnd();
}
