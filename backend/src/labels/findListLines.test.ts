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

test('lines far from those that start with food are left out', async () => {
  const paragraph = ['Oats, honey', 'sea salt', 'Keep cool', 'Made by', 'Call us'].map((text) =>
    buildLine(text),
  );
  expect(await findFoodLines(reader, paragraph)).toEqual(paragraph.slice(0, 3));
});
