import { createLazyGetter } from '../memoization';
import { buildNameIndex, findAllNames, type NameMatch, removeOverlaps } from './nameIndex';
import { createWordSet, getTokenText, type Token } from './tokens';

/** The phrases that open a sentence about the product, as opposed to more ingredients. */
const OPENING_PHRASES = {
  absenceClaim: `no; free from; free of; contains no; does not contain; made without; made with no;
    this product contains no; this product does not contain; this product is free from;
    this product is free of; sans; ne contient pas`,
  traceWarning: `may contain; may also contain; may be present; contains traces; not suitable for;
    facility; factory; equipment; premises; peut contenir; contient des traces; traces éventuelles`,
  information: `contains; contient; allergy; allergen; for allergens; made in; made on; produced;
    manufactured; processed in; processed on; packed; packaged; product of; distributed; store;
    keep; refrigerate; best before; suitable for; warning`,
  /** Longer than `contains`, so it takes precedence. */
  moreIngredients: 'contains less; contains or less; contains one or more; contains two',
};

const NAME_PREFIXES = createWordSet('no sans');

type StatementType = keyof typeof OPENING_PHRASES;

export interface Statement {
  type: StatementType;
  startIndex: number;
  endIndex: number;
}

const getOpeningIndex = createLazyGetter(() =>
  buildNameIndex(
    Object.entries(OPENING_PHRASES).flatMap(([type, phrases]) =>
      phrases.split(';').map((phrase) => [phrase, type as StatementType] as const),
    ),
  ),
);

function opensStatement(tokens: readonly Token[], opening: NameMatch<StatementType>): boolean {
  if (opening.value === 'moreIngredients') return false;
  if (opening.value === 'traceWarning') return true;
  const previousText = getTokenText(tokens, opening.startIndex - 1);
  // One word can also start the list itself, as in `Contains: water, sugar`.
  const isOneWord = opening.endIndex - opening.startIndex === 1;
  return (isOneWord ? ['.'] : ['', '.', '(']).includes(previousText);
}

/** A statement ends with its sentence or its enclosing brackets. */
function findStatementEnd(tokens: readonly Token[], opening: NameMatch<StatementType>): number {
  let depth = 0;
  for (let index = opening.endIndex; index < tokens.length; index += 1) {
    const text = getTokenText(tokens, index);
    // A claim must not hide a list that follows it, as in `No sugar added filling: ...`.
    const startsList = index > opening.endIndex && [':', '(', 'contain', 'but'].includes(text);
    if (opening.value === 'absenceClaim' && startsList) return index;
    if (text === '(') depth += 1;
    if (text === ')') depth -= 1;
    if (depth < 0 || text === '.') return index;
  }
  return tokens.length;
}

/** Tells `No salt added tomatoes, Red 40` from the claim `No gluten, Red 40 or Yellow 5`. */
function isIngredientName(sentence: readonly Token[]): boolean {
  const hasAlternatives = sentence.some(({ text }) => ['or', 'nor', 'ni'].includes(text));
  return NAME_PREFIXES.has(getTokenText(sentence, 0)) && !hasAlternatives;
}

export function findStatements(tokens: readonly Token[]): Statement[] {
  const statements: Statement[] = [];
  const lastEndIndexByType = new Map<StatementType, number>();
  for (const opening of removeOverlaps(findAllNames(tokens, getOpeningIndex()))) {
    const { value: type, startIndex } = opening;
    const isInsideStatement = startIndex < (lastEndIndexByType.get(type) ?? 0);
    if (isInsideStatement || !opensStatement(tokens, opening)) continue;
    const endIndex = findStatementEnd(tokens, opening);
    lastEndIndexByType.set(type, endIndex);
    if (isIngredientName(tokens.slice(startIndex, endIndex))) continue;
    statements.push({ type, startIndex, endIndex });
  }
  return statements;
}
