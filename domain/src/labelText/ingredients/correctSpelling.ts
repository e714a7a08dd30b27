import { DEFAULT_FLAGGED_ADDITIVES } from '../../flaggedAdditives';
import { analyzeIngredients, detectLanguage, findSpellingQuestions } from '../../ingredients';
import { findCorrection } from './findCorrection';

function copyCase(original: string, correction: string): string {
  if (/^.?[A-Z]{2}/.test(original)) return correction.toUpperCase();
  return /^[A-Z]/.test(original)
    ? correction.replace(/^./, (letter) => letter.toUpperCase())
    : correction;
}

/** The flagged additives that `text` names, and those that the user will be asked about. */
function describeFlags(text: string): string {
  const { flaggedIngredientIds } = analyzeIngredients(text, DEFAULT_FLAGGED_ADDITIVES);
  const questions = findSpellingQuestions(text, DEFAULT_FLAGGED_ADDITIVES);
  return JSON.stringify([flaggedIngredientIds, questions.map(({ additiveId }) => additiveId)]);
}

/**
 * Corrects the unknown words of an English list. A correction that would add or remove a flag, or
 * a question about one, is left to the user.
 */
export function correctSpelling(text: string): string {
  if (detectLanguage(text) !== 'english') return text;
  const flags = describeFlags(text);
  // From the end, so that the indices of the remaining words stay valid.
  return [...text.matchAll(/\p{L}+/gu)].reduceRight((current, { 0: word, index }) => {
    const before = current.slice(0, index);
    const after = current.slice(index + word.length);
    const correction = findCorrection({
      previous: /\b[a-z]+(?= $)/.exec(before.toLowerCase())?.[0] ?? '',
      word: word.toLowerCase(),
      next: /(?<=^ )[a-z]+/.exec(after.toLowerCase())?.[0] ?? '',
    });
    if (!correction) return current;
    const corrected = before + copyCase(word, correction) + after;
    return describeFlags(corrected) === flags ? corrected : current;
  }, text);
}
