import { findFoodLines, listHeadingCandidates } from './findListLines';

/** A line of `aspectRatio` heights, with the `text` that the reader below returns for it. */
function buildLine(text, aspectRatio = 20) {
  return { text, left: 0, right: aspectRatio, height: 1, centerline: [{ x: 0, y: 0 }] };
}

const reader = { readLineStart: async ({ text }) => text };

test('running text is searched before the table rows above it', () => {
  const paragraph = [buildLine('Total Fat', 6), buildLine('Ingredients', 5), buildLine('Oats,')];
  expect(listHeadingCandidates([paragraph]).map(({ line }) => line.text)).toEqual([
    'Ingredients',
    'Oats,',
    'Total Fat',
  ]);
});

test('the lines above a list are left out, apart from the nearest', async () => {
  const texts = ['Call us', 'Made by', 'Oats, honey', 'xqzt', 'wvrbl', 'qqq', 'Red 40'];
  const paragraph = texts.map((text) => buildLine(text));
  expect(await findFoodLines(reader, paragraph)).toEqual(paragraph.slice(1));
});

test('food words without a separator are no list', async () => {
  expect(await findFoodLines(reader, [buildLine('Honey oat bar')])).toEqual([]);
});
