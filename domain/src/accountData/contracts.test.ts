import { exportAccountDataContract } from '.';

test('an oversized afterPath is refused without matching its pattern', () => {
  const position = { section: 'posts', afterPath: 'a/'.repeat(5_000_000) };
  expect(exportAccountDataContract.request.safeParse(position).error.issues).toMatchObject([
    { path: ['afterPath'], code: 'too_big' },
  ]);
});
