import { isKnownWord, isKnownWordPrefix } from '@fuelmark/domain/labelText';
import type { Candidate } from './candidates';

const BEAM_WIDTH = 12;

// Penalties and bonuses are added to natural logarithms of probabilities.
const UNKNOWN_WORD_PENALTY = 3;
/** For each letter of a known word. The recognizer drops letters far more often than it adds them. */
const LETTER_BONUS = 0.8;
// The recognizer, trained mostly on Chinese, underrates spaces and punctuation.
const PUNCTUATION_BONUS = 2;
const LINE_END_BONUS = 5;

export interface Recognition {
  text: string;
  /** From 0 to 1. Improbable characters and unknown words lower it. */
  confidence: number;
  /** Ranks readings of the same line. Unlike `confidence`, it falls when letters are dropped. */
  score: number;
}

export const ILLEGIBLE: Recognition = { text: '', confidence: 0, score: -Infinity };

interface Hypothesis {
  text: string;
  /** The lowercase letters at the end of `text`, or null once no known word starts with them. */
  word: string | null;
  /** The lowercase character of the previous step. CTC merges repeats that no blank separates. */
  previousCharacter: string;
  logProbability: number;
  bonus: number;
}

function getScore({ logProbability, bonus }: Hypothesis): number {
  return logProbability + bonus;
}

function getPunctuationBonus(character: string, isAtLineEnd: boolean): number {
  if (isAtLineEnd && ',.'.includes(character)) return LINE_END_BONUS;
  return ' ,:()[]%'.includes(character) ? PUNCTUATION_BONUS : 0;
}

function markWordUnknown(hypothesis: Hypothesis): Hypothesis {
  return {
    ...hypothesis,
    word: null,
    logProbability: hypothesis.logProbability - UNKNOWN_WORD_PENALTY,
    bonus: hypothesis.bonus - LETTER_BONUS * (hypothesis.word?.length ?? 0),
  };
}

function appendLetter(hypothesis: Hypothesis, letter: string): Hypothesis {
  const { word, bonus } = hypothesis;
  if (word === null) return hypothesis;
  if (!isKnownWordPrefix(word + letter)) return markWordUnknown(hypothesis);
  return { ...hypothesis, word: word + letter, bonus: bonus + LETTER_BONUS };
}

function endWord(hypothesis: Hypothesis): Hypothesis {
  const isUnknown = hypothesis.word && !isKnownWord(hypothesis.word);
  return { ...(isUnknown ? markWordUnknown(hypothesis) : hypothesis), word: '' };
}

function extendHypothesis(
  hypothesis: Hypothesis,
  { character, probability }: Candidate,
  isAtLineEnd: boolean,
): Hypothesis {
  const lowercase = character.toLowerCase();
  const extended = {
    text: hypothesis.text,
    word: hypothesis.word,
    bonus: hypothesis.bonus,
    previousCharacter: lowercase,
    logProbability: hypothesis.logProbability + Math.log(probability),
  };
  if (character === '' || lowercase === hypothesis.previousCharacter) return extended;

  extended.text += character;
  if (/[a-z]/.test(lowercase)) return appendLetter(extended, lowercase);
  const isRepeated = /[,.] ?[,.]$|(.) ?\1$/.test(extended.text);
  if (!isRepeated)
    extended.bonus += getPunctuationBonus(
      character,
      isAtLineEnd && /[\w)\]]$/.test(hypothesis.text),
    );
  return endWord(extended);
}

/** Keeps the best hypotheses, and only one of those that every later step would score alike. */
function pruneHypotheses(hypotheses: Hypothesis[]): Hypothesis[] {
  const bestByState = new Map<string, Hypothesis>();
  for (const hypothesis of hypotheses.sort((first, second) => getScore(second) - getScore(first))) {
    const state = `${hypothesis.word}/${hypothesis.previousCharacter}`;
    if (!bestByState.has(state)) bestByState.set(state, hypothesis);
    if (bestByState.size === BEAM_WIDTH) break;
  }
  return [...bestByState.values()];
}

/**
 * CTC beam search that prefers known words among the readings that the image supports. It has no
 * word frequencies, so a common ingredient never displaces a rare one.
 */
export function decodeSteps(steps: Candidate[][]): Recognition {
  const lastLetterIndex = steps.findLastIndex(([best]) => /\w/.test(best?.character ?? ''));
  let beam: Hypothesis[] = [
    { text: '', word: '', previousCharacter: '', logProbability: 0, bonus: 0 },
  ];
  steps.forEach((candidates, index) => {
    const extensions = beam.flatMap((hypothesis) =>
      candidates.map((candidate) =>
        extendHypothesis(hypothesis, candidate, index > lastLetterIndex),
      ),
    );
    beam = pruneHypotheses(extensions);
  });
  const [best] = pruneHypotheses(beam.map(endWord));
  const text = best?.text.replace(/ +/g, ' ').replace(/^[ ,.]+| $/g, '');
  if (!best || !text) return ILLEGIBLE;
  return { text, confidence: Math.exp(best.logProbability / text.length), score: getScore(best) };
}
