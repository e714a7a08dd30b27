import { roundTo } from '../../numbers';
import {
  hasKnownMacros,
  mapMacroKeys,
  type NutritionFacts,
  nutritionFactsSchema,
} from '../../nutrition';
import { findColumnLayout } from './columns';
import { findEnergyAmounts } from './energy';
import { omitPercentages, readRow } from './readings';
import { resolveMacros } from './resolveMacros';
import { findNutrientAmounts, normalizePanelText } from './rows';
import { parseServing } from './serving';

/** The footnote of older US panels lists daily values under the same names as the panel. */
const DAILY_VALUES_TABLE =
  /calories:?\s2\.?000\s2\.?500|fat\sless than\s65|calories per gram|calorie needs/;

/** Parses the rows of a nutrition panel. Returns null when it finds no value. */
export function parseNutritionPanel(text: string): NutritionFacts | null {
  const [panelText = ''] = normalizePanelText(text).split(DAILY_VALUES_TABLE, 1);
  const rows = mapMacroKeys((key) =>
    key === 'kcal' ? findEnergyAmounts(panelText) : findNutrientAmounts(panelText, key),
  );
  const layout = findColumnLayout(
    panelText,
    Object.values(rows).map(omitPercentages),
    parseServing(panelText),
  );
  const { servingSize, servingGrams } = layout;
  const macros = resolveMacros(
    mapMacroKeys((key) => readRow(key, rows[key], layout)),
    servingGrams,
  );
  if (!hasKnownMacros(macros)) return null;
  const macrosPerServing = mapMacroKeys((key) =>
    macros[key] === null ? null : roundTo(macros[key], 1),
  );
  return (
    nutritionFactsSchema.safeParse({ servingSize, servingGrams, macrosPerServing }).data ?? null
  );
}

/** Whether further rows would add nothing to the panel in `text`. */
export function isNutritionPanelComplete(text: string): boolean {
  const facts = parseNutritionPanel(text);
  return (
    facts !== null &&
    !Object.values(facts.macrosPerServing).includes(null) &&
    parseServing(normalizePanelText(text)).servingGrams !== null
  );
}
