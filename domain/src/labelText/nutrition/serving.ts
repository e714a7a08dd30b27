import { type NutritionFacts, nutritionFactsSchema } from '../../nutrition';
import { startsWithNutrient, startsWithOtherNutrient } from './rowNames';

export type Serving = Omit<NutritionFacts, 'macrosPerServing'>;

/** A milliliter counts as a gram. */
const WEIGHT = String.raw`(\d+(?:\.\d+)?) ?(?:g|gm|grams?|ml)\b`;

/** Each captures a serving's description. The most explicit comes first. */
const SERVING_PATTERNS = [
  /\b(?:ser[a-z]*|portion)[.,]? ?size[ \t:=.-]*([^\t\n]*\d[^\t\n]*(?:[\t\n]\(\d[^\t\n]*)?)/,
  // A bilingual name may fill its row.
  /\bserving size ?\/[a-z ]+\n\(?(\d[^\t\n)]*)/,
  // In side-by-side blocks, the description is below its name.
  /\bser[a-z]*[.,]? ?size.*\n(\d[^\t\n(]*\(\d[^)\n]*\))/,
  /\bper (?!100 ?(?:g|ml))(\d[^\t\n(]*(?:\n[^\t\n(]*)?\(\d[^)\n]*\))/,
  new RegExp(String.raw`\b(?:serving|serve|portion)(?: of)?[ :=(]*(?!100)(${WEIGHT})`),
  new RegExp(String.raw`\b(?:per|each) (?:[a-z/\d]+ ){0,2}\(?(?!100)(${WEIGHT})`),
  new RegExp(String.raw`(?<![\d.])(?!100)(${WEIGHT})\)? (?:serving|portion)`),
  // The second row of a column heading such as "Per serve (20 g)".
  new RegExp(String.raw`(?:^|\t)\((?!100)(${WEIGHT})\)`, 'm'),
];

function trimDescription(description: string): string {
  return description
    .replace(/\s+/g, ' ')
    .replace(/^\/[^:]*: ?/, '')
    .replace(/(?<=\)).*|;.*|\b(?:servings?|serves|amount|calories|per)\b.*/, '')
    .replace(/(?<=\(\d+)9(?=\))/, 'g')
    .replace(/[\s,.;]+$/, '');
}

function buildServing(description: string): Serving {
  const grams = Number(new RegExp(WEIGHT).exec(description)?.[1]);
  const { servingSize, servingGrams } = nutritionFactsSchema.shape;
  return {
    servingSize: servingSize.safeParse(description).data ?? '',
    servingGrams: servingGrams.safeParse(grams).data ?? null,
  };
}

export function parseServing(panelText: string): Serving {
  const captured = SERVING_PATTERNS.map((pattern) => pattern.exec(panelText)?.[1]).find(
    (text) => text && !startsWithNutrient(text) && !startsWithOtherNutrient(text),
  );
  return buildServing(trimDescription(captured ?? ''));
}

/** Lists the weights other than 100 g above the panel's first value. One may be the serving's. */
export function listHeadingWeights(panelText: string): Serving[] {
  const [heading = ''] = panelText.split(/energy|calories|kcal|\d ?kj|protein/, 1);
  return (heading.match(new RegExp(WEIGHT, 'g')) ?? [])
    .map(buildServing)
    .filter(({ servingGrams }) => servingGrams !== 100);
}
