import { getReferralShare, type Referral, sumPayouts } from '.';

test.each([
  [4000, 200],
  [1999, 100],
  [10, 1],
  [9, 0],
])('an order of %d minor units gives a share of %d', (amount, expected) => {
  expect(getReferralShare(amount)).toBe(expected);
});

test('payouts are summed separately for each trainer and currency', () => {
  const referrals = [
    { trainerId: 'a', currency: 'USD', share: 200 },
    { trainerId: 'a', currency: 'CAD', share: 50 },
    { trainerId: 'b', currency: 'USD', share: 70 },
    { trainerId: 'a', currency: 'USD', share: 100 },
  ] as Referral[];
  expect(sumPayouts(referrals).map(({ share }) => share)).toEqual([300, 50, 70]);
});
