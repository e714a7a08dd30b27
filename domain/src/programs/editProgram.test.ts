import {
  appendWeek,
  createProgramDraft,
  duplicateWeek,
  findStepError,
  moveDay,
  moveWeek,
  programContentSchema,
  removeWeek,
  removeWorkout,
  scheduleWorkout,
  upsertWorkout,
} from '.';
import { buildTestProgram, buildWeek } from '../../../test/support/trainers';
import { buildTestBlock } from '../../../test/support/workouts';

const PROGRAM = buildTestProgram('trainer', {
  weeks: [buildWeek('a-b----'), buildWeek('b------')],
});
const FIRST_DAY = { weekIndex: 0, dayIndex: 0 };

test.each([
  ['appending a week', appendWeek(PROGRAM), ['a-b----', 'b------', '-------']],
  ['duplicating a week', duplicateWeek(PROGRAM, 0), ['a-b----', 'a-b----', 'b------']],
  ['moving a week', moveWeek(PROGRAM, 0, 1), ['b------', 'a-b----']],
  ['removing a week', removeWeek(PROGRAM, 0), ['b------']],
  ['moving a day', moveDay(PROGRAM, FIRST_DAY, 1), ['-ab----', 'b------']],
  [
    'copying a day',
    scheduleWorkout(PROGRAM, 'a', [{ weekIndex: 1, dayIndex: 6 }]),
    ['a-b----', 'b-----a'],
  ],
  ['removing a workout', removeWorkout(PROGRAM, 'b'), ['a------', '-------']],
])('%s changes only the expected days', (_, program, expected) => {
  expect(program.weeks).toEqual(expected.map(buildWeek));
});

test('editing a week leaves its duplicate unchanged', () => {
  const program = scheduleWorkout(duplicateWeek(PROGRAM, 0), null, [FIRST_DAY]);
  expect(program.weeks[1]).toEqual(buildWeek('a-b----'));
});

test('an edited workout keeps its index', () => {
  const { workouts } = upsertWorkout(PROGRAM, { ...PROGRAM.workouts[0], title: 'Legs' });
  expect(workouts.map(({ title }) => title)).toEqual(['Legs', 'Bench day']);
});

test.each([
  ['name', 'programNameRequired'],
  ['workouts', 'programWorkoutsRequired'],
  ['weeks', 'programScheduleEmpty'],
] as const)('the %s step of an empty draft reports %s', (step, expected) => {
  expect(findStepError({ ...createProgramDraft('id'), step })).toBe(expected);
});

test('a step ignores the errors of later steps', () => {
  expect(findStepError({ program: { ...PROGRAM, workouts: [] }, step: 'name' })).toBeNull();
});

const LARGE_WORKOUTS = [...'abcdefghijk'].map((id) => ({
  id,
  title: id,
  blocks: Array(60).fill(buildTestBlock()),
}));

test.each([
  ['an unknown workout id', { weeks: [buildWeek('z------')] }],
  ['a week of six days', { weeks: [buildWeek('a-----')] }],
  ['27 weeks', { weeks: Array(27).fill(buildWeek('a------')) }],
  ['a repeated workout id', { workouts: [...PROGRAM.workouts, PROGRAM.workouts[0]] }],
  ['660 exercises', { workouts: LARGE_WORKOUTS }],
])('a program with %s is invalid', (_, changes) => {
  expect(programContentSchema.safeParse({ ...PROGRAM, ...changes }).success).toBe(false);
});
