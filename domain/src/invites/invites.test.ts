import { inviteCodeSchema, parseInviteLink } from '.';

test.each([
  'fuelmark://invite/MAYAK222',
  'https://fuelmark.example/invite/mayak222/',
  'https://fuelmark.example/app/invite/MAYAK222?utm_source=chat',
])('the link %s carries its code', (url) => {
  expect(parseInviteLink(url)).toBe('MAYAK222');
});

test.each([
  'fuelmark://',
  'fuelmark://invite/SHORT',
  'fuelmark://invite/MAYAK2222',
  'https://fuelmark.example/?next=/invite/MAYAK222',
])('the link %s carries no code', (url) => {
  expect(parseInviteLink(url)).toBeNull();
});

test.each([' mayak222 ', 'MAYA-K222', 'maya k222', 'https://fuelmark.example/invite/MAYAK222'])(
  'the entry "%s" is read as its code',
  (text) => {
    expect(inviteCodeSchema.parse(text)).toBe('MAYAK222');
  },
);

test('an oversized entry is refused before its separators are removed', () => {
  const { error } = inviteCodeSchema.safeParse(`MAYA${'-'.repeat(2000)}K222`);
  expect(error.issues).toMatchObject([{ message: 'inviteCodeFormat' }]);
});
