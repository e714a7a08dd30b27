import { correctSpelling } from './correctSpelling';
import { joinLines } from './joinLines';
import { joinWordFragments } from './joinWordFragments';
import { restoreCommas } from './lostCommas';

function repairPunctuation(text: string): string {
  return (
    text
      .replace(/ (?=[,.;:)\]}%])|(?<=[([{]) /g, '')
      .replace(/%[6o](?=\))/g, '%')
      .replace(/[.,]*,[.,]*/g, ',')
      // A period inside the list is a misread comma, unless a part such as "Dough:" follows.
      .replace(/(?<=[a-z]{3}|[)\]])(?<!\bvit)\.(?= ?[a-z])(?![\w ]{1,30}:)/gi, ',')
      .replace(/[,;:](?=[^\s\d])|(?<=\D)[,;:](?=\d)|(?<=\d{3}),(?=\d{3})|[)\]}](?=[\w(])/g, '$& ')
      .replace(/(?<=[a-z]{3})(?=[([{\d])|(?<=[\d%])(?=[a-z]{4})/gi, ' ')
      .replace(/,$/, '.')
  );
}

/** Letters such as o, s and c look alike in both cases. */
function repairCase(text: string): string {
  return text.replace(/[a-z]{3,}/gi, (word) => {
    const uppercaseCount = word.replace(/[a-z]/g, '').length;
    return uppercaseCount > word.length / 2
      ? word.toUpperCase()
      : word.charAt(0) + word.slice(1).toLowerCase();
  });
}

/** Turns the recognized lines of an ingredient section into one corrected paragraph. */
export function cleanIngredientsText(section: string): string {
  const paragraph = repairPunctuation(joinWordFragments(joinLines(section)));
  return restoreCommas(correctSpelling(repairCase(paragraph)));
}
