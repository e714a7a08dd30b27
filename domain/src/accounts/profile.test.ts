import { profileFormSchema } from '.';

const parseBirthYear = (text) => profileFormSchema.shape.birthYear.safeParse(text);

test.each(['nineteen ninety', '90', '1990.5'])(
  'birth year %s asks for a four-digit year',
  (text) => {
    expect(parseBirthYear(text).error.issues[0].message).toBe('birthYearInvalid');
  },
);

test('an empty birth year is skipped', () => {
  expect(parseBirthYear('').data).toBeNull();
});
