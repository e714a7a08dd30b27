const ALLERGENS =
  'milk|dairy|lactose|eggs?|soy|wheat|gluten|barley|oats?|rye|cereals?|peanuts?|(?:tree\\s)?nuts?|almonds?|cashews?|coconuts?|hazelnuts?|pecans?|pistachios?|walnuts?|(?:shell)?fish|crustacean|sesame|mustard|celery|lupin|sul(?:f|ph)|phenylalanine|traces?|other|no\\b|a\\s|bioengineered';

/** Phrases that end the list wherever they stand, unless that is inside brackets. */
const UNAMBIGUOUS_STATEMENTS = [
  String.raw`(?:for )?allerg(?:ens?|y|ies)\b(?!.free)`,
  String.raw`(?:manufactured|mf[dg]|distributed|dist|marketed|mktd|imported|packed|packaged|produced|bottled)[\s.,]*(?:by|for\b|in a\b|(?:&|and)\s(?:sold|dist|mark|pack)|exclusively|under)`,
  String.raw`(?:nutrition(?:al)?|supplement)\s(?:facts|info|value|declaration)`,
  String.raw`(?:best|use|sell)\s(?:before|by|if|within)\b`,
  String.raw`(?:store|keep)\s(?:in|at|away|cool|dry|frozen|refrigerated|out|it|under|below)\b`,
  String.raw`(?:may\s)?contains?:?\s(?:(?:${ALLERGENS}|and)[,\s]+)+ingredients`,
  String.raw`(?:not )?suitable\sfor`,
  String.raw`net\s(?:wt|weight|qty|quantity|contents?)`,
  String.raw`serving\s(?:size|suggestion)`,
  String.raw`(?:not a )?significant source|phenylketonurics|shake\swell|refrigerate\b|www\.`,
  // The heading of a translation.
  String.raw`(?:ramuan|zutaten|ingredientes|ingredienti|ingredienten|komposisi|skladniki)\b`,
];

/** Phrases that end the list only at the start of a line or a sentence. */
const AMBIGUOUS_STATEMENTS = [
  String.raw`(?:may\s(?:also\s)?)?contains?[\s:;,.-]*(?:${ALLERGENS})(?!\s(?:more|amount))`,
  String.raw`may\sbe\spresent`,
  String.raw`(?:made|processed|packed|prepared)\s(?:in|on|by)\b`,
  String.raw`produc[te]\sof\b`,
  // A copyright sign reads as a letter, or not at all.
  String.raw`[co]?\s?20\d\d\s[a-z]`,
  String.raw`no\s(?:arti|added|preserv)`,
  String.raw`(?:storage|directions|instructions|warning|caution|nutrition|certified organic by)\b`,
  String.raw`[^,.\n]*,? ?\b(?:company|inc|llc|ltd|corp(?:oration)?)\b`,
  String.raw`(?:used\s)?as\s?\w*\s?flavou?ring|adds\san?\s|free\sfrom|gluten.free\W*$`,
];

const UNAMBIGUOUS_STATEMENT = new RegExp(
  `\\b(?:${UNAMBIGUOUS_STATEMENTS.join('|')})(?![^(.[]*[)\\]])`,
  'i',
);
const AMBIGUOUS_STATEMENT = new RegExp(`^[^\\w([]*(?:${AMBIGUOUS_STATEMENTS.join('|')})`, 'i');

/** Returns `text` up to its first phrase that cannot be part of an ingredient list. */
export function truncateAtStatement(text: string): string {
  return text.slice(0, UNAMBIGUOUS_STATEMENT.exec(text)?.index);
}

export function startsWithStatement(text: string): boolean {
  return AMBIGUOUS_STATEMENT.test(text);
}

/** Whether `line` is a statement from its first word on. */
export function isStatementLine(line: string): boolean {
  return startsWithStatement(line) || (line !== '' && !/\w/.test(truncateAtStatement(line)));
}
