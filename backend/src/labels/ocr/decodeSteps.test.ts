import { decodeSteps } from './decodeSteps';

/** One certain step for each character of a string (`_` is the blank); an object is one step. */
function decodeText(...parts) {
  const steps = parts.flatMap((part) =>
    typeof part === 'string' ? [...part].map((character) => ({ [character]: 1 })) : part,
  );
  const toCandidate = ([character, probability]) => ({
    character: character.replace('_', ''),
    probability,
  });
  return decodeSteps(steps.map((step) => Object.entries(step).map(toCandidate))).text;
}

test('repeated steps are one letter unless a blank separates them', () => {
  expect(decodeText('eeg_gg')).toBe('egg');
});

test('a faint letter is kept when it completes a known word', () => {
  expect(decodeText('ribof', { _: 0.9, l: 0.1 }, 'avin')).toBe('riboflavin');
});

test('a faint space is kept between two known words', () => {
  expect(decodeText('palm', { _: 0.99, ' ': 0.01 }, 'oil')).toBe('palm oil');
});

test('of two known words, the image decides', () => {
  expect(decodeText('nitr', { i: 0.55, a: 0.45 }, 'te')).toBe('nitrite');
});

test('an unknown word that is clearly printed is kept', () => {
  expect(decodeText('shilajit')).toBe('shilajit');
});

test('a zero that reads as a letter is kept before its unit', () => {
  expect(decodeText('Fiber ', { O: 0.7, _: 0.3 }, 'g')).toBe('Fiber Og');
});
