import { ADDITIVES } from '../additives';
import { createLazyGetter, memoizeByIdentity } from '../memoization';
import type { FlaggedAdditive } from '../products';
import {
  buildNameIndex,
  findAllNames,
  type NameIndex,
  type NameMatch,
  removeOverlaps,
  type Span,
} from './nameIndex';
import type { Token } from './tokens';

export interface AdditiveMatch extends Span {
  additiveId: string;
}

interface FlaggedName {
  additiveId: string;
  name: string;
  isExclusion: boolean;
}

/** Foods and cultures whose names contain the name of an additive. */
const NON_ADDITIVE_NAMES = [
  'lactic acid bacteria',
  'lactic acid culture',
  'lactic acid starter',
  'resistant dextrin',
  'adenosine triphosphate',
  'ferric diphosphate',
];

function listCodeNames(codes: readonly string[]): string[] {
  return codes.map((code) => `E${code}`);
}

const getCatalogIndex = createLazyGetter(() =>
  buildNameIndex<string | null>([
    ...ADDITIVES.flatMap(({ id, labelNames, codes }) =>
      [...labelNames, ...listCodeNames(codes)].map((name) => [name, id] as const),
    ),
    ...NON_ADDITIVE_NAMES.map((name) => [name, null] as const),
  ]),
);

/** The longest name wins, so `cellulose gum` is not also `cellulose`. */
export function matchCatalogAdditives(tokens: readonly Token[]): AdditiveMatch[] {
  return removeOverlaps(findAllNames(tokens, getCatalogIndex())).flatMap((match) =>
    match.value === null ? [] : [{ ...match, additiveId: match.value }],
  );
}

export function listFlaggedNames(additive: FlaggedAdditive): FlaggedName[] {
  const additiveId = additive.id;
  const names = [additive.name, ...additive.aliases, ...listCodeNames(additive.codes)];
  return [
    ...names.map((name) => ({ additiveId, name, isExclusion: false })),
    ...additive.exclusions.map((name) => ({ additiveId, name, isExclusion: true })),
  ];
}

export const getFlaggedIndex = memoizeByIdentity(
  (additives: readonly FlaggedAdditive[]): NameIndex<FlaggedName> =>
    buildNameIndex(additives.flatMap(listFlaggedNames).map((entry) => [entry.name, entry])),
);

/** Joins one additive's overlapping names (`Allura Red 40`). An exclusion cancels what it overlaps. */
function mergeMatches(matches: readonly NameMatch<FlaggedName>[]): AdditiveMatch[] {
  const merged: AdditiveMatch[] = [];
  const excluded = new Set<AdditiveMatch>();
  const lastMatchById = new Map<string, AdditiveMatch>();
  for (const { value, ...span } of matches) {
    let match = lastMatchById.get(value.additiveId);
    if (!match || span.startIndex >= match.endIndex) {
      match = { ...span, additiveId: value.additiveId };
      merged.push(match);
      lastMatchById.set(value.additiveId, match);
    }
    match.end = Math.max(match.end, span.end);
    match.endIndex = Math.max(match.endIndex, span.endIndex);
    if (value.isExclusion) excluded.add(match);
  }
  return merged.filter((match) => !excluded.has(match));
}

/** Entries match independently, so editing one never changes whether another matches. */
export function matchFlaggedAdditives(
  tokens: readonly Token[],
  additives: readonly FlaggedAdditive[],
): AdditiveMatch[] {
  return mergeMatches(findAllNames(tokens, getFlaggedIndex(additives)));
}
