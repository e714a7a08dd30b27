import { findPromotion } from './promotions';

test.each([
  'Plan at https://example.com/plan',
  'www.example.fitness',
  'Go to EXAMPLE.COM now',
  'example.shop has it',
  'example.co.uk',
  't.me/example',
  'example dot com',
  'example[.]com',
  'example . com',
  'ｅｘａｍｐｌｅ．ｃｏｍ',
  'example\u200b.\u200bcom',
  'Write to coach@example.org',
  'Link in my bio',
])('%j is refused as a link', (text) => {
  expect(findPromotion(text)).toBe('textHasLink');
});

test.each([
  'Use code maya at checkout',
  'use my\ncode',
  'Code: maya20',
  'with code GAINS',
  'Ask me for a promo code',
  '20% off your first order',
  '$10 off all supplements',
  '15% discount this week',
])('%j is refused as a discount code', (text) => {
  expect(findPromotion(text)).toBe('textHasDiscountCode');
});

test.each([
  'Added 2.5 kg to my snatch',
  'Done.Next week is a deload',
  'Great run.Net time 24:10',
  'Tired.Coming back tomorrow',
  'legs done.core next',
  'Done.Push/pull tomorrow',
  '5.30 a.m. club, 4.45/km',
  'Took 10% off my max today',
  'Finally cracked the code on double-unders',
  'CRACKED THE CODE TODAY',
  'The locker code 1234 failed',
  'Thanks @maya_k, 3x5 @ 102.5',
  'Awww.That hurt',
])('%j is accepted', (text) => {
  expect(findPromotion(text)).toBeNull();
});
