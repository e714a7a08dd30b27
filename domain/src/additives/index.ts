import { ACIDITY_REGULATORS, RAISING_AGENTS } from './tables/acidsAndSalts';
import { COLORS } from './tables/colors';
import { FLAVOR_ENHANCERS, SWEETENERS } from './tables/flavorAgents';
import { ANTIOXIDANTS, PRESERVATIVES } from './tables/preservatives';
import {
  ANTI_CAKING_AGENTS,
  ANTI_FOAMING_AGENTS,
  CARRIERS,
  ENZYMES,
  FLOUR_TREATMENT_AGENTS,
  GASES,
  GLAZING_AGENTS,
} from './tables/processingAgents';
import {
  EMULSIFIERS,
  FIRMING_AGENTS,
  HUMECTANTS,
  STABILIZERS,
  THICKENERS,
} from './tables/textureAgents';

/**
 * A table has one additive a line: `codes | name | alias; alias`. An alias that ends in a function
 * (`riboflavin color`) also matches `color: riboflavin` and `riboflavin (for color)`. A `*` before
 * the name marks a substance that is also a nutrient or a food: only its aliases and codes match.
 */
const TABLES = {
  acidityRegulator: ACIDITY_REGULATORS,
  antiCakingAgent: ANTI_CAKING_AGENTS,
  antiFoamingAgent: ANTI_FOAMING_AGENTS,
  antioxidant: ANTIOXIDANTS,
  carrier: CARRIERS,
  color: COLORS,
  emulsifier: EMULSIFIERS,
  enzyme: ENZYMES,
  firmingAgent: FIRMING_AGENTS,
  flavorEnhancer: FLAVOR_ENHANCERS,
  flourTreatmentAgent: FLOUR_TREATMENT_AGENTS,
  gas: GASES,
  glazingAgent: GLAZING_AGENTS,
  humectant: HUMECTANTS,
  preservative: PRESERVATIVES,
  raisingAgent: RAISING_AGENTS,
  stabilizer: STABILIZERS,
  sweetener: SWEETENERS,
  thickener: THICKENERS,
};

type AdditiveFunction = keyof typeof TABLES;

export interface Additive {
  /** `e` and the first code, such as `e330`. */
  id: string;
  name: string;
  /** The most common function; many additives have several. */
  function: AdditiveFunction;
  /** E or INS numbers without the prefix. */
  codes: string[];
  labelNames: string[];
}

function parseRow(row: string, additiveFunction: AdditiveFunction): Additive {
  const [codeColumn = '', nameColumn = '', aliasColumn] = row.split(' | ');
  const codes = codeColumn.split(' ');
  const aliases = aliasColumn?.split('; ') ?? [];
  return {
    id: `e${codes[0]}`,
    name: nameColumn.replace('*', ''),
    function: additiveFunction,
    codes,
    labelNames: nameColumn.startsWith('*') ? aliases : [nameColumn, ...aliases],
  };
}

export const ADDITIVES: readonly Additive[] = Object.entries(TABLES).flatMap(([key, table]) =>
  table
    .trim()
    .split('\n')
    .map((row) => parseRow(row, key as AdditiveFunction)),
);

/** Returns null for an id outside the catalog, such as a flagged substance without an E number. */
export function findAdditive(id: string): Additive | null {
  return ADDITIVES.find((additive) => additive.id === id) ?? null;
}
