import { markMissingCells } from './missingCells';
import { groupParagraphs } from './paragraphs';
import { groupTableRows } from './rows';

function buildLine(left, right, y, slope = 0) {
  return {
    left,
    right,
    height: 20,
    centerline: [left, right].map((x) => ({ x, y: y + slope * x })),
  };
}

const listExtents = (paragraph) => paragraph.map(({ left, right }) => [left, right]);

test('two columns with a narrow gutter are two paragraphs', () => {
  const lines = [0, 22, 44].flatMap((y) => [buildLine(0, 200, y), buildLine(215, 400, y)]);
  expect(groupParagraphs(lines).map(listExtents)).toEqual([
    Array(3).fill([0, 200]),
    Array(3).fill([215, 400]),
  ]);
});

test('a wide space in justified text does not split its line', () => {
  const lines = [
    buildLine(0, 400, 0),
    buildLine(0, 150, 22),
    buildLine(230, 400, 22),
    buildLine(0, 400, 44),
  ];
  expect(groupParagraphs(lines).map(listExtents)).toEqual([Array(3).fill([0, 400])]);
});

test('the cells of a slanted table stay in their rows', () => {
  const rows = [0, 24, 48].map((y) => [buildLine(0, 100, y, 0.1), buildLine(340, 380, y, 0.1)]);
  expect(groupTableRows(rows.flat())).toEqual(rows);
});

test('a cell is missing where the neighboring rows have one', () => {
  const buildRow = (y) => [buildLine(0, 100, y), buildLine(150, 190, y), buildLine(250, 290, y)];
  const [name, , secondAmount] = buildRow(48);
  const rows = markMissingCells([buildRow(0), buildRow(24), [name, secondAmount]]);
  expect(rows[2]).toEqual([name, null, secondAmount]);
});

test('an indented name is not a column of amounts', () => {
  const rows = [0, 24, 48].map((y) => [
    y === 0 ? buildLine(0, 30, y) : buildLine(40, 100, y),
    buildLine(250, 290, y),
  ]);
  expect(markMissingCells(rows)).toEqual(rows);
});
