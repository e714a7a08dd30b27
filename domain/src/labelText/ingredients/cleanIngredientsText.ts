import { correctSpelling } from './correctSpelling';
import { joinLines } from './joinLines';
import { joinWordFragments } from './joinWordFragments';
import { removeFalseCommas, restoreCommas } from './commas';

function repairPunctuation(text: string): string {
  return (
    text
      .replace(/ (?=[,.;:)\]}%])|(?<=[([{]) /g, '')
      .replace(/%[6o](?=\))/g, '%')
      // A closing square bracket reads as the letter l, or as both.
      .replace(/(?<=\)) ?l(?=[,.;]|$)|\] ?l(?=[,.;]|$)/g, ']')
      .replace(/[.,]*,[.,]*/g, ',')
      // A period inside the list is a misread comma, unless a part such as "Dough:" follows.
      .replace(/(?<=[a-z]{3}|[)\]])(?<!\bvit)\.(?= ?[a-z])(?![\w ]{1,30}:)/gi, ',')
      .replace(/[,;:](?=[^\s\d])|(?<=\D)[,;:](?=\d)|(?<=\d{3}),(?=\d{3})|[)\]}](?=[\w(])/g, '$& ')
      .replace(/(?<=[a-z]{3})(?=[([{]|(?<!\bins)\d)|(?<=[\d%])(?=[a-z]{4})/gi, ' ')
      .replace(/ ?[([{]$/, '')
      .replace(/,$/, '.')
  );
}

/** In an E or INS number, o and l can only be digits. In a vitamin's name, 8 can only be a B. */
function repairCodes(text: string): string {
  return text
    .replace(/(?<=\b(?:e|ins ?))\d[\dol]{2}(?![a-z]{2})/gi, (code) =>
      code.replace(/o/gi, '0').replace(/l/gi, '1'),
    )
    .replace(/(?<=\bvitamin )8(?=\d)/gi, 'B');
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

const REPAIRS = [
  joinLines,
  joinWordFragments,
  repairPunctuation,
  repairCodes,
  repairCase,
  correctSpelling,
  removeFalseCommas,
  restoreCommas,
];

/** Turns the recognized lines of an ingredient section into one corrected paragraph. */
export function cleanIngredientsText(section: string): string {
  return REPAIRS.reduce((text, repair) => repair(text), section);
}
