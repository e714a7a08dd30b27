import { isKnownWord, isKnownWordPrefix } from '@fuelmark/domain/labelText';
import type { Candidate } from './candidates';

const BEAM_WIDTH = 12;

// Scores are natural logarithms of probabilities.
const UNKNOWN_WORD_PENALTY = 5;
const UNKNOWN_LETTER_PENALTY = 0.4;
// The model, trained mostly on Chinese, underrates spaces and punctuation.
const SPACE_BONUS = 1.5;
const COMMA_BONUS = 2;
const BRACKET_BONUS = 2;
const CHARACTER_BONUSES: Record<string, number> = {
  ' ': SPACE_BONUS,
  ',': COMMA_BONUS,
  '(': BRACKET_BONUS,
  ')': BRACKET_BONUS,
  '[': BRACKET_BONUS,
  ']': BRACKET_BONUS,
};

export interface Recognition {
  text: string;
  /** From 0 to 1. Improbable characters and unknown words lower it. */
  confidence: number;
}

interface Hypothesis {
  text: string;
  /** The lowercase letters at the end of `text`, or null once no known word starts with them. */
  word: string | null;
  /** The lowercase character of the previous step. CTC merges repeats that no blank separates. */
  previousCharacter: string;
  score: number;
  bonus: number;
}

function appendLetter(hypothesis: Hypothesis, letter: string): Hypothesis {
  const { word, score } = hypothesis;
  if (word === null) return { ...hypothesis, score: score - UNKNOWN_LETTER_PENALTY };
  return isKnownWordPrefix(word + letter)
    ? { ...hypothesis, word: word + letter }
    : {
        ...hypothesis,
        word: null,
        score: score - UNKNOWN_WORD_PENALTY - word.length * UNKNOWN_LETTER_PENALTY,
      };
}

function endWord(hypothesis: Hypothesis): Hypothesis {
  const { word, score } = hypothesis;
  const penalty =
    word && !isKnownWord(word)
      ? UNKNOWN_WORD_PENALTY + (word.length - 1) * UNKNOWN_LETTER_PENALTY
      : 0;
  return { ...hypothesis, word: '', score: score - penalty };
}

function extendHypothesis(
  hypothesis: Hypothesis,
  { character, probability }: Candidate,
): Hypothesis {
  const lowercase = character.toLowerCase();
  const extended = {
    ...hypothesis,
    previousCharacter: lowercase,
    score: hypothesis.score + Math.log(probability),
  };
  if (character === '' || lowercase === hypothesis.previousCharacter) return extended;

  extended.text += character;
  if (/[a-z]/.test(lowercase)) return appendLetter(extended, lowercase);
  if (!hypothesis.text.endsWith(character)) extended.bonus += CHARACTER_BONUSES[character] ?? 0;
  return endWord(extended);
}

/** Keeps the best hypotheses, and only one of those that every later step would score alike. */
function pruneHypotheses(hypotheses: Hypothesis[]): Hypothesis[] {
  const bestByState = new Map<string, Hypothesis>();
  hypotheses.sort((first, second) => second.score + second.bonus - first.score - first.bonus);
  for (const hypothesis of hypotheses) {
    const state = `${hypothesis.word}/${hypothesis.previousCharacter}`;
    if (!bestByState.has(state)) bestByState.set(state, hypothesis);
    if (bestByState.size === BEAM_WIDTH) break;
  }
  return [...bestByState.values()];
}

/**
 * CTC beam search that prefers known words among the readings that the image supports. All known
 * words score alike, so the word list never favors one ingredient over another.
 */
export function decodeSteps(steps: Candidate[][]): Recognition {
  let beam: Hypothesis[] = [{ text: '', word: '', previousCharacter: '', score: 0, bonus: 0 }];
  for (const candidates of steps) {
    beam = pruneHypotheses(
      beam.flatMap((hypothesis) =>
        candidates.map((candidate) => extendHypothesis(hypothesis, candidate)),
      ),
    );
  }
  const [best] = pruneHypotheses(beam.map(endWord));
  const text = best?.text.replace(/ +/g, ' ').trim();
  if (!best || !text) return { text: '', confidence: 0 };
  return { text, confidence: Math.exp(best.score / text.length) };
}
