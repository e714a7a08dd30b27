import { normalizePanelText } from './rows';

const NUTRIENT_START =
  /^\W*(?:total ?)?(?:calories(?! from| a day)|energy|fat|carb|protein|sodium)/;
const OTHER_NUTRIENT_START =
  /^\W*(?:of which|(?:total|added) sugar|sugars|incl|sat\b|saturate|trans|poly|mono|(?:in ?)?soluble|cholesterol|sodium|salt|potassium|vitamin|calcium|iron)/;
const FACT_NAME =
  /\b(?:serv|portion|per\b|calories|energy|total|fat|carb|diet|fib|prot|glucides|lipid|grasa)|hydrate/;
const OTHER_PANEL_TEXT =
  /\d ?(?:m?g\b|%|kcal|kj)|^\W*nutri|\b(?:nutrition|suppl|amount|av[eg]|typical)/;

export function isPanelTitle(text: string): boolean {
  return /^\W*(?:nutrition|supplement)/i.test(text);
}

/** Whether `text` starts with a name that every panel has in its first column. */
export function startsWithNutrient(text: string): boolean {
  return NUTRIENT_START.test(normalizePanelText(text));
}

/** Whether `text` names a row whose amounts the app does not use. */
export function startsWithOtherNutrient(text: string): boolean {
  return OTHER_NUTRIENT_START.test(normalizePanelText(text));
}

/** Whether `text` names the serving, or a nutrient that the app uses. */
export function namesNutritionFact(text: string): boolean {
  return FACT_NAME.test(normalizePanelText(text)) && !startsWithOtherNutrient(text);
}

/** Whether a line that starts with `text` may be part of a nutrition panel. */
export function isNutritionText(text: string): boolean {
  const panelText = normalizePanelText(text);
  return [FACT_NAME, OTHER_NUTRIENT_START, OTHER_PANEL_TEXT].some((pattern) =>
    pattern.test(panelText),
  );
}
