import { roundTo } from '../../numbers';
import {
  hasKnownMacros,
  MACRO_KEYS,
  mapMacroKeys,
  type NutritionFacts,
  nutritionFactsSchema,
} from '../../nutrition';
import { findColumnLayout } from './columns';
import { findEnergyAmounts, findUnnamedKcal } from './energy';
import { findNutrientAmounts } from './nutrients';
import { omitPercentages, readRow } from './readings';
import { resolveMacros } from './resolveMacros';
import { startsWithNutrient, startsWithOtherNutrient } from './rowNames';
import { mergeUnitColumn, normalizePanelText } from './rows';
import { parseServing } from './serving';

/** The footnote of older US panels lists daily values under the same names as the panel. */
const DAILY_VALUES_TABLE =
  /calories:?\s2\.?000\s2\.?500|fat\sless than\s65|calories per gram|calorie needs/;

const PANEL_TITLE = /nutrition(?:al)? (?:facts|information)/g;
const REQUIRED_NUTRIENTS = ['protein', 'carbs', 'fat'] as const;

/** How far below the required rows a panel may still give its fiber or its serving. */
const TRAILING_ROW_COUNT = 7;
/** A name with its translations may fill three rows. */
const MIN_PROSE_ROW_COUNT = 4;
/** Claims on the front of a package give fewer facts than a panel. */
const MIN_PANEL_FACT_COUNT = 4;

/** An exported product may have the panel of another country below, with other columns. */
function extractFirstPanel(text: string): string {
  const [panelsText = ''] = text.split(DAILY_VALUES_TABLE, 1);
  const nextTitle = [...panelsText.matchAll(PANEL_TITLE)].find(({ index }) =>
    REQUIRED_NUTRIENTS.every(
      (key) => findNutrientAmounts(panelsText.slice(0, index), key).length > 0,
    ),
  );
  return panelsText.slice(0, nextTitle?.index);
}

/** Parses the rows of a nutrition panel. Returns null when it finds no value. */
export function parseNutritionPanel(text: string): NutritionFacts | null {
  const panelText = extractFirstPanel(mergeUnitColumn(normalizePanelText(text)));
  const rows = mapMacroKeys((key) =>
    key === 'kcal' ? findEnergyAmounts(panelText) : findNutrientAmounts(panelText, key),
  );
  const layout = findColumnLayout(
    panelText,
    Object.values(rows).map(omitPercentages),
    parseServing(panelText),
  );
  const { servingSize, servingGrams } = layout;
  const resolved = resolveMacros(
    mapMacroKeys((key) => readRow(key, rows[key], layout)),
    servingGrams,
  );
  const unnamedKcal =
    layout.per100GramsIndex === null ? findUnnamedKcal(panelText, resolved) : null;
  const macros = { ...resolved, kcal: resolved.kcal ?? unnamedKcal };
  if (!hasKnownMacros(macros)) return null;
  const macrosPerServing = mapMacroKeys((key) =>
    macros[key] === null ? null : roundTo(macros[key], 1),
  );
  return (
    nutritionFactsSchema.safeParse({ servingSize, servingGrams, macrosPerServing }).data ?? null
  );
}

/** Counts the values that `text` gives, and its serving. */
export function countNutritionFacts(text: string): number {
  const facts = parseNutritionPanel(text);
  if (!facts) return 0;
  const valueCount = MACRO_KEYS.filter((key) => facts.macrosPerServing[key] !== null).length;
  return valueCount + Number(facts.servingSize !== '');
}

/** Whether `text` gives enough facts to be most of a panel. */
export function hasPanelFacts(text: string): boolean {
  return countNutritionFacts(text) >= MIN_PANEL_FACT_COUNT;
}

/** Whether `text` gives the serving, and a value or a bound for each row. Fiber is optional. */
export function hasEssentialFacts(text: string): boolean {
  const facts = parseNutritionPanel(text);
  if (!facts?.servingSize || facts.macrosPerServing.kcal === null) return false;
  const macros = facts.macrosPerServing;
  const panelText = normalizePanelText(text);
  const isFiberListed = /\bfib(?:er|re)\b(?!,)/.test(panelText);
  return [...REQUIRED_NUTRIENTS, ...(isFiberListed ? (['fiber'] as const) : [])].every(
    (key) => macros[key] !== null || findNutrientAmounts(panelText, key)[0]?.value === null,
  );
}

function isProseRow(row: string): boolean {
  const hasAmount = /\d ?(?:m?c?g\b|%|kcal|kj)|\t\W*\d/.test(row);
  return !hasAmount && !startsWithNutrient(row) && !startsWithOtherNutrient(row);
}

/** Whether further rows would add nothing to the panel in `text`. */
export function isNutritionPanelComplete(text: string): boolean {
  const rows = normalizePanelText(text).trimEnd().split('\n');
  const endsInProse = rows.slice(-MIN_PROSE_ROW_COUNT).every(isProseRow);
  if (endsInProse && hasPanelFacts(text)) return true;

  const hasOptionalRows =
    /fib(?:er|re)/.test(rows.join()) && parseServing(rows.join('\n')).servingSize !== '';
  return hasEssentialFacts(hasOptionalRows ? text : rows.slice(0, -TRAILING_ROW_COUNT).join('\n'));
}
