import { z } from 'zod';
import { type FlaggedAdditive, flaggedAdditiveSchema, type RegulatorySource } from '../products';
import { normalizeSearchText } from '../text';

/** Parses a text field into a list, and reports the list's problems at that field. */
function createListTextSchema(
  splitText: (text: string) => string[],
  listSchema: z.ZodType<string[]>,
): z.ZodType<string[], string> {
  return z.string().transform((text, context) => {
    const items = splitText(text.toLowerCase()).map((item) => item.trim());
    const { data, error } = listSchema.safeParse([...new Set(items.filter(Boolean))], {
      error: ({ path }) => (path?.length ? 'listItemTooLong' : 'listHasTooManyItems'),
    });
    for (const { message } of error?.issues ?? []) context.addIssue(message);
    return data ?? z.NEVER;
  });
}

const splitLines = (text: string): string[] => text.split('\n');
const splitCodes = (text: string): string[] =>
  text.replace(/\b(e|ins)[ -]?(?=\d)/g, '').split(/[\s,;]+/);

const { codes, aliases, exclusions } = flaggedAdditiveSchema.shape;

export const additiveFormSchema = flaggedAdditiveSchema.omit({ id: true }).extend({
  codes: createListTextSchema(splitCodes, codes),
  aliases: createListTextSchema(splitLines, aliases),
  exclusions: createListTextSchema(splitLines, exclusions),
});
export type AdditiveFormValues = z.input<typeof additiveFormSchema>;
export type AdditiveContent = z.output<typeof additiveFormSchema>;

export const EMPTY_SOURCE: RegulatorySource = { body: 'EU', status: '', citation: '' };

export function formatAdditiveCodes(additive: FlaggedAdditive): string {
  return additive.codes.map((code) => `E${code}`).join(', ');
}

export function getAdditiveFormValues(additive: FlaggedAdditive | null): AdditiveFormValues {
  if (!additive) {
    return { name: '', codes: '', aliases: '', exclusions: '', note: '', sources: [EMPTY_SOURCE] };
  }
  return {
    name: additive.name,
    codes: formatAdditiveCodes(additive),
    aliases: additive.aliases.join('\n'),
    exclusions: additive.exclusions.join('\n'),
    note: additive.note,
    sources: additive.sources,
  };
}

/** An entry with an E number takes the additive catalog's id, so that a product counts it once. */
export function getNewAdditiveId(content: AdditiveContent, generatedId: string): string {
  return content.codes[0] ? `e${content.codes[0]}` : generatedId;
}

/** Returns the first of `others` with the id, the name or a code of `additive`. */
export function findDuplicateAdditive(
  additive: FlaggedAdditive,
  others: readonly FlaggedAdditive[],
): FlaggedAdditive | null {
  const isDuplicate = (other: FlaggedAdditive): boolean =>
    other.id === additive.id ||
    normalizeSearchText(other.name) === normalizeSearchText(additive.name) ||
    other.codes.some((code) => additive.codes.includes(code));
  return others.find(isDuplicate) ?? null;
}

export function matchesAdditiveSearch(additive: FlaggedAdditive, searchText: string): boolean {
  const term = normalizeSearchText(searchText);
  return [additive.name, formatAdditiveCodes(additive), ...additive.aliases].some((text) =>
    normalizeSearchText(text).includes(term),
  );
}
