import { isKnownWord } from '../words/vocabulary';

const MAX_FRAGMENT_COUNT = 20;

function isWholeWord(fragment: string): boolean {
  return fragment.length > 1 && isKnownWord(fragment.toLowerCase());
}

/** Returns how many of the first `fragments` make up one known word: 1 when no more do. */
function countJoinable(fragments: string[]): number {
  for (let count = Math.min(fragments.length, MAX_FRAGMENT_COUNT); count > 1; count--) {
    const parts = fragments.slice(0, count);
    // A lone letter beside a whole word is a name such as "vitamin E".
    const isBroken =
      parts.some((part) => !isKnownWord(part.toLowerCase())) ||
      (count > 2 && parts.filter(isWholeWord).length < count - 1);
    if (isBroken && isWholeWord(parts.join(''))) return count;
  }
  return 1;
}

/** Letter-spaced print and lost hyphens leave spaces inside words. */
export function joinWordFragments(text: string): string {
  return text.replace(/[a-z]+(?: [a-z]+)+/gi, (phrase) => {
    const fragments = phrase.split(' ');
    const words: string[] = [];
    while (fragments.length > 0) words.push(fragments.splice(0, countJoinable(fragments)).join(''));
    return words.join(' ');
  });
}
