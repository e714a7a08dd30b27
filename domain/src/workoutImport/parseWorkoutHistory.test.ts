import { buildStrongExport, STRONG_HEADER } from '../../../test/support/workoutExports';
import { assignUnit, importWorkoutLogsContract, listImportPages, parseWorkoutHistory } from '.';
import { MINUTE_MS } from '../dates';

const NUMBERED_HEADER =
  '"Workout #";"Date";"Workout Name";"Duration (sec)";"Exercise Name";"Set Order";"Weight (kg)";"Reps";"RPE";"Distance (meters)";"Seconds";"Notes";"Workout Notes"';
const UNIT_COLUMN_HEADER =
  'Date;Workout Name;Exercise Name;Set Order;Weight;Weight Unit;Reps;RPE;Distance;Distance Unit;Seconds;Notes;Workout Notes';
const HEVY_HEADER =
  '"title","start_time","end_time","description","exercise_title","superset_id","exercise_notes","set_index","set_type","weight_kg","reps","distance_km","duration_seconds","rpe"';

function buildStrongRow({
  date = '2020-12-30 18:51:52',
  duration = '50m',
  name = 'Squat (Barbell)',
  order = '1',
  load = '100',
  reps = '5',
} = {}) {
  return `${date},Legs,${duration},${name},${order},${load},${reps},0,0,,,`;
}

function buildHevyRow({
  start = '3 Jul 2024, 15:36',
  end = start,
  values = 'normal,100,5,,',
} = {}) {
  return `Legs,"${start}","${end}",,Squat (Barbell),,,0,${values},`;
}

const parseLines = (...lines) => parseWorkoutHistory(lines.join('\n'));
const parseLog = (...lines) => parseLines(...lines).logs[0];
const parseSets = (...lines) => parseLog(...lines).exercises.flatMap(({ sets }) => sets);

describe('Strong', () => {
  test('a date is a local time', () => {
    expect(parseLog(STRONG_HEADER, buildStrongRow())).toMatchObject({
      date: '2020-12-30',
      startedAt: new Date(2020, 11, 30, 18, 51, 52).getTime(),
    });
  });

  test.each([
    ['2h 38m', 158],
    ['21min', 21],
    ['1h', 60],
    ['3000', 50],
  ])('the duration %s is %d minutes', (duration, expected) => {
    const { startedAt, endedAt } = parseLog(STRONG_HEADER, buildStrongRow({ duration }));
    expect(endedAt - startedAt).toBe(expected * MINUTE_MS);
  });

  test.each([
    [{ reps: '13.0' }, { reps: 13 }],
    [{ load: '"227,5"' }, { load: { value: 227.5 } }],
    [{ load: '-20' }, { load: { value: 20 } }],
    [{ order: 'W' }, { type: 'warmUp' }],
    [{ order: 'D' }, { type: 'drop' }],
    [{ order: 'F' }, { type: 'failure' }],
  ])('%j is read as %j', (cells, expected) => {
    expect(parseSets(STRONG_HEADER, buildStrongRow(cells))).toMatchObject([expected]);
  });

  test('a file without units takes the unit that the user names', () => {
    const history = parseLines(STRONG_HEADER, buildStrongRow());
    expect(history.needsUnit).toBe(true);
    expect(assignUnit(history, 'lb').logs[0].exercises[0].sets[0].load).toEqual({
      value: 100,
      unit: 'lb',
    });
  });

  test('Note and Rest Timer rows are not sets, and notes are kept', () => {
    const log = parseLog(
      NUMBERED_HEADER,
      '1;2026-03-02 18:00:00;Legs;3000;Squat (Barbell);Note;;;;;;Low bar;Tired',
      '1;2026-03-02 18:00:00;Legs;3000;Squat (Barbell);1;100;5;;;;;Tired',
      '1;2026-03-02 18:00:00;Legs;3000;Squat (Barbell);Rest Timer;;;;;120;;Tired',
    );
    expect(log).toMatchObject({ completedSets: 1, notes: 'Tired\nSquat (Barbell): Low bar' });
  });

  test('unit columns apply row by row', () => {
    const sets = parseSets(
      UNIT_COLUMN_HEADER,
      '2026-03-02 18:00:00;Legs;Squat (Barbell);1;135;lbs;5;;;;0;;',
      '2026-03-02 18:00:00;Legs;Running;1;;;0;;3,1;mi.;1500;;',
    );
    expect(sets).toMatchObject([
      { load: { value: 135, unit: 'lb' } },
      { distance: { value: 3.1, unit: 'mi' }, seconds: 1500, reps: null },
    ]);
  });
});

describe('Hevy', () => {
  test.each([
    ['3 Jul 2024, 15:36', new Date(2024, 6, 3, 15, 36)],
    ['Oct 17, 2026, 8:30 PM', new Date(2026, 9, 17, 20, 30)],
    ['Oct 17, 2026, 8:30\u202fPM', new Date(2026, 9, 17, 20, 30)],
    ['15 Sept 2025, 07:48', new Date(2025, 8, 15, 7, 48)],
    ['17/10/2026 20:30', new Date(2026, 9, 17, 20, 30)],
  ])('the date %s is read', (start, expected) => {
    expect(parseLog(HEVY_HEADER, buildHevyRow({ start })).startedAt).toBe(expected.getTime());
  });

  test.each([
    ['weight_kg', 'weight_lbs', 'lb', 'km'],
    ['distance_km', 'distance_miles', 'kg', 'mi'],
  ])('%s can be replaced by %s alone', (metric, imperial, loadUnit, distanceUnit) => {
    const sets = parseSets(
      HEVY_HEADER.replace(metric, imperial),
      buildHevyRow({ values: 'normal,40,,1,600' }),
    );
    expect(sets).toMatchObject([{ load: { unit: loadUnit }, distance: { unit: distanceUnit } }]);
  });
});

describe('exercises', () => {
  const UNKNOWN_EXPORT = [STRONG_HEADER, buildStrongRow({ name: 'Yoke Walk' })].join('\n');

  test('a known name matches the catalog', () => {
    expect(parseLog(STRONG_HEADER, buildStrongRow()).exerciseIds).toEqual(['barbell-back-squat']);
  });

  test('an unknown name becomes a custom exercise', () => {
    const { logs, customExercises } = parseWorkoutHistory(UNKNOWN_EXPORT);
    expect(customExercises).toMatchObject([
      { id: logs[0].exerciseIds[0], name: 'Yoke Walk', tracking: 'loadAndReps' },
    ]);
  });

  test('the name of an own exercise creates no second one', () => {
    const history = parseWorkoutHistory(UNKNOWN_EXPORT, [
      { id: 'own', name: 'yoke walk', tracking: 'loadAndReps' },
    ]);
    expect(history).toMatchObject({ customExercises: [], logs: [{ exerciseIds: ['own'] }] });
  });

  test('a bodyweight exercise with a load tracks that load', () => {
    expect(
      parseLog(STRONG_HEADER, buildStrongRow({ name: 'Pull Up', load: '10' })).exercises,
    ).toMatchObject([{ exerciseId: 'pull-up', tracking: 'loadAndReps' }]);
  });
});

test.each([
  ['semicolons', (text) => text.replaceAll(',', ';')],
  ['tabs', (text) => text.replaceAll(',', '\t')],
  ['Windows line ends', (text) => text.replaceAll('\n', '\r\n')],
  ['mixed line ends', (text) => text.replace('\n', '\r\n')],
  ['a byte-order mark', (text) => `\ufeff${text}`],
  ['an uppercase header', (text) => text.replace(STRONG_HEADER, STRONG_HEADER.toUpperCase())],
  ['a workout name spelled in two ways', (text) => text.replace(/Full body(?=.*$)/, 'FULL BODY.')],
  ['an exercise name spelled in two ways', (text) => text.replace('Squat (', 'Squat\u00a0(')],
  ['empty rows', (text) => `\n${text.replace('\n', '\n\n,,,,\n')}\n\n`],
  [
    'semicolons and an empty row after each row',
    (text) => text.replaceAll(',', ';').replaceAll('\n', '\n\n'),
  ],
])('a file with %s gives the same logs and ids', (_, changeText) => {
  const text = buildStrongExport(2);
  expect(parseWorkoutHistory(changeText(text))).toEqual(parseWorkoutHistory(text));
});

test.each([
  [buildStrongRow({ load: 'heavy' }), 'importValueInvalid', { column: 'Weight', value: 'heavy' }],
  [buildStrongRow({ reps: '2.5' }), 'importValueInvalid', { column: 'Reps' }],
  [buildStrongRow({ name: '' }), 'importValueMissing', { column: 'Exercise Name' }],
  [buildStrongRow({ date: '01/02/2026 18:00' }), 'importDateInvalid', {}],
  [buildStrongRow({ name: '"Squat' }), 'importRowMalformed', {}],
  ['2020-12-30 18:51:52,Legs,50m,Squ', 'importRowMalformed', {}],
])('the row %s fails with %s and its row number', (row, reason, parameters) => {
  expect(() => parseLines(STRONG_HEADER, buildStrongRow(), row)).toThrow(
    expect.objectContaining({
      reason,
      parameters: expect.objectContaining({ row: 3, ...parameters }),
    }),
  );
});

test.each([
  ['name,kcal\nApple,52', 'importFormatUnknown'],
  [STRONG_HEADER, 'importEmpty'],
])('the file %j fails with %s', (text, reason) => {
  expect(() => parseWorkoutHistory(text)).toThrow(expect.objectContaining({ reason }));
});

test('a long history is split into requests that the server accepts', () => {
  const pages = listImportPages(parseWorkoutHistory(buildStrongExport(150)));
  expect(pages.map((page) => importWorkoutLogsContract.request.parse(page).logs.length)).toEqual([
    100, 50,
  ]);
});
