// Rebuilds the label reader's food word list. Run it after an additive catalog changes.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ADDITIVES } from '../src/additives';
import { DEFAULT_FLAGGED_ADDITIVES } from '../src/flaggedAdditives';
import { ENGLISH_WORDS } from '../src/ingredients/vocabulary/english';
import { splitWords } from '../src/labelText/words/splitWords';
import { readUsdaFoods } from './readUsdaFoods';

const OUTPUT_PATH = join(__dirname, '../src/labelText/words/foodWords.generated.json');
/** Shorter words of the catalogs are mostly abbreviations, which attract misreadings. */
const MIN_WORD_LENGTH = 4;
/** The USDA writes brands in capitals. */
const BRAND_NAME = /\S*[A-Z]{2}\S*/g;

const names = [
  ENGLISH_WORDS,
  ...readUsdaFoods().map(({ name }) => name.replace(BRAND_NAME, '')),
  ...ADDITIVES.flatMap(({ name, labelNames }) => [name, ...labelNames]),
  ...DEFAULT_FLAGGED_ADDITIVES.flatMap(({ name, aliases, exclusions }) => [
    name,
    ...aliases,
    ...exclusions,
  ]),
];
const words = new Set(names.flatMap(splitWords).filter((word) => word.length >= MIN_WORD_LENGTH));
// It names no food, and it is how "flour" is most often misread.
words.delete('four');

writeFileSync(OUTPUT_PATH, `${JSON.stringify([...words].sort(), null, 1)}\n`);
