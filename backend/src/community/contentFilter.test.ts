import { findTextViolation } from './contentFilter';

test.each(['what a retard', 'R3T4RD', 'retaaaard', 'ｒｅｔａｒｄ', 'you f@ggot', 'wetbacks'])(
  '%j is refused as a slur',
  (text) => {
    expect(findTextViolation(text)).toBe('textHasSlur');
  },
);

test.each([
  'Snatch, then clean and jerk',
  'Ass to grass squats kicked my butt',
  'Assault bike class, about 45 min',
  'Abs at night, above my usual pace',
  'A niggle in my knee and some fatigue',
  'Spastic cerebral palsy, first pull-up today',
  'Grip is the chink in my armor',
  'Spicy pasta e fagioli afterwards',
  'Training in Pakistan, then Nigeria and Montenegro',
  'Squat 140, bench 105, deadlift 165!',
])('%j is accepted', (text) => {
  expect(findTextViolation(text)).toBeNull();
});
