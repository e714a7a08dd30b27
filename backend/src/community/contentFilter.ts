import { AppError, type ErrorReason } from '@fuelmark/domain/errors';
import { findPromotion } from '@fuelmark/domain/feed';
import {
  DataSet,
  englishDataset,
  type EnglishProfaneWord,
  englishRecommendedTransformers,
  parseRawPattern,
  RegExpMatcher,
} from 'obscenity';

/** The slurs in obscenity's dataset. Its other entries are swearing and anatomy, which may pass. */
const DATASET_SLURS = new Set<EnglishProfaneWord | undefined>([
  'abeed',
  'abo',
  'africoon',
  'arabush',
  'boonga',
  'chingchong',
  'chink',
  'cunt',
  'dyke',
  'fag',
  'kike',
  'nigger',
  'retard',
  'slut',
  'tranny',
  'whore',
]);

/** Slurs that the dataset lacks. `|` is a word boundary, and `[s]` an optional letter. */
const ADDITIONAL_PATTERNS = [
  '|beaner[s]|',
  '|gook[s]|',
  '|paki[s]|',
  '|raghead',
  '|spic[s]|',
  '|towelhead',
  '|wetback',
];

const ALLOWED_TERMS = ['chink in', 'chinks in', 'fage', 'fagioli', 'retardant'];

const slurs = new DataSet<{ originalWord: EnglishProfaneWord }>()
  .addAll(englishDataset)
  .removePhrasesIf(({ metadata }) => !DATASET_SLURS.has(metadata?.originalWord))
  .addPhrase((phrase) => {
    for (const pattern of ADDITIONAL_PATTERNS) phrase.addPattern(parseRawPattern(pattern));
    for (const term of ALLOWED_TERMS) phrase.addWhitelistedTerm(term);
    return phrase;
  });
const slurMatcher = new RegExpMatcher({ ...slurs.build(), ...englishRecommendedTransformers });

/** Returns the error reason for a link, a discount code or a slur in `text`, or null. */
export function findTextViolation(text: string): ErrorReason | null {
  return slurMatcher.hasMatch(text) ? 'textHasSlur' : findPromotion(text);
}

export function assertAcceptableText(text: string): void {
  const reason = findTextViolation(text);
  if (reason) throw new AppError(reason, 'text fails the content filter.');
}

/** For a private message. Links pass, so that two parties can exchange an address. */
export function assertNoSlur(text: string): void {
  if (slurMatcher.hasMatch(text))
    throw new AppError('textHasSlur', 'text fails the content filter.');
}
