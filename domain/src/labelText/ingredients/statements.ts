/** "Contains 2% or less of" and "contains one or more of" continue a list. */
const ALLERGEN_STATEMENT = String.raw`contains?\b(?![\s:]*(?:\d|<|less|two|one|no more|not more|up to|traces? amounts?|\S{1,2} ?%))`;

/** Phrases that no ingredient list contains. */
const UNAMBIGUOUS_STATEMENTS = [
  String.raw`(?:for )?allerg(?:ens?|y|ies)\b`,
  String.raw`(?:manufactured|mf[dg]|distributed|dist|marketed|mktd|imported|packed|packaged|produced|bottled)\b[\s.,]*(?:by|for|in a|on|at|and|&|exclusively|under)`,
  String.raw`(?:nutrition(?:al)?|supplement)\s(?:facts|info|value|declaration)`,
  String.raw`(?:best|use|sell)\s(?:before|by|if|within)\b`,
  String.raw`(?:store|keep)\s(?:in|at|away|cool|dry|frozen|refrigerated|out|it|under|below)\b`,
  String.raw`contains?:?\s(?:(?:milk|soy|wheat|eggs?|peanuts?|and)[,\s]+)+ingredients`,
  String.raw`(?:not )?suitable\sfor`,
  String.raw`net\s(?:wt|weight|qty|quantity|contents?)`,
  String.raw`serving\s(?:size|suggestion)`,
  String.raw`phenylketonurics|shake\swell|refrigerate\b|www\.`,
];

/** Phrases that a list may contain too, inside brackets or in the middle of a sentence. */
const AMBIGUOUS_STATEMENTS = [
  ALLERGEN_STATEMENT,
  String.raw`may\s(?:also\s)?contain`,
  String.raw`(?:made|processed|packed|prepared)\s(?:in|on|by)\b`,
  String.raw`produc[te]\sof\b`,
  String.raw`no\s(?:artificial|added|preserv)`,
  String.raw`(?:storage|directions|instructions|warning|caution|nutrition|certified organic by)\b`,
  String.raw`ingr[eé]dient\w*\s?:`,
  String.raw`[^,.\n]*,? ?\b(?:company|inc|llc|ltd|corp(?:oration)?)\b`,
  String.raw`(?:used\s)?as\s\w*\s?flavou?ring|adds\san?\s|free\sfrom|gluten.free\W*$`,
];

const UNAMBIGUOUS_STATEMENT = new RegExp(`\\b(?:${UNAMBIGUOUS_STATEMENTS.join('|')})`, 'i');
const AMBIGUOUS_STATEMENT = new RegExp(`^[^\\w([]*(?:${AMBIGUOUS_STATEMENTS.join('|')})`, 'i');

/** Returns `text` up to its first phrase that cannot be part of an ingredient list. */
export function truncateAtStatement(text: string): string {
  return text.slice(0, UNAMBIGUOUS_STATEMENT.exec(text)?.index);
}

export function startsWithStatement(text: string): boolean {
  return AMBIGUOUS_STATEMENT.test(text);
}
