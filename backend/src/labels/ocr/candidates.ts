import { RECOGNIZER_CLASSES } from './models';

const MIN_PROBABILITY = 0.0001;
const MAX_CANDIDATE_COUNT = 8;
const ASCII_FORMS: Record<string, string> = {
  '【': '[',
  '】': ']',
  '、': ',',
  '。': '.',
  '·': ',',
  '’': "'",
  '—': '-',
};

/** A possible reading of one recognizer step. An empty `character` is the CTC blank. */
export interface Candidate {
  character: string;
  probability: number;
}

/** The model also reads Chinese, and often picks the full-width form of a bracket or a comma. */
function toAsciiCharacter(recognizerClass: string): string {
  const character =
    ASCII_FORMS[recognizerClass] ?? recognizerClass.normalize('NFKD').replace(/\p{M}/gu, '');
  return /^[ -~]$/.test(character) ? character : '';
}

const CHARACTERS = RECOGNIZER_CLASSES.map(toAsciiCharacter);

/** Pools the forms and cases of each character under the most probable one. */
function listStepCandidates(probabilities: Float32Array): Candidate[] {
  const forms: Candidate[] = [];
  for (let index = 0; index < probabilities.length; index++) {
    const probability = probabilities[index] ?? 0;
    if (probability >= MIN_PROBABILITY)
      forms.push({ character: CHARACTERS[index] ?? '', probability });
  }
  const candidates = new Map<string, Candidate>();
  for (const form of forms.sort((first, second) => second.probability - first.probability)) {
    const candidate = candidates.get(form.character.toLowerCase());
    if (candidate) candidate.probability += form.probability;
    else candidates.set(form.character.toLowerCase(), form);
  }
  return [...candidates.values()].slice(0, MAX_CANDIDATE_COUNT);
}

/** Splits the recognizer's output into its steps, from left to right. */
export function listCandidates(probabilities: Float32Array): Candidate[][] {
  const classCount = CHARACTERS.length;
  return Array.from({ length: probabilities.length / classCount }, (_, step) =>
    listStepCandidates(probabilities.subarray(step * classCount, (step + 1) * classCount)),
  );
}
