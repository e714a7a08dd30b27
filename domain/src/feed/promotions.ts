const LINK_PATTERNS = [
  /\bhttps?:\/\/|\bwww\.\w/i,
  /\w\.(com|org|io|xyz|biz|ly|gg|edu|gov|co\.uk)(?![\p{L}\d])/iu,
  // These endings are also words. Capitalized, they start a sentence that lacks its space.
  /\w\.(net|co|app|shop|store|info|link|online|site|fit|bio|tv|ca|de|eu|ru)(?![\p{L}\d'’-])/u,
  /\w\.(me|ee|to|be|ai|us|gl|cc)\/\w/i,
  /\w ?(\(dot\)|\[dot\]|\[\.\]| dot | \.) ?(com|org|io)(?![\p{L}\d])/iu,
  /\blink (is )?in (my |our |the )?(bio|profile)\b/i,
];

const DISCOUNT_PATTERNS = [
  /\b(promo|discount|coupon|voucher|referral|affiliate)[ -]?(code|link)s?\b/i,
  /\b(use|using|enter|apply) (my |our )?code\b/i,
  /\b(code|coupon|promo)\W{1,3}[a-z]{2,}\d{1,3}\b/i,
  /\b([Cc]ode|[Cc]oupon|[Pp]romo)[ :"“]{1,3}[A-Z]{4,}\b/,
  /\d ?(%|percent) discount\b/i,
  // "10% off" alone is how lifters describe a lighter day, so it needs a shopping word too.
  /(\d ?%|\d percent|[$€£]\d{1,3}) off\b[^.!?]{0,40}\b(orders?|purchases?|code|checkout|sitewide|supplements?|coaching|memberships?)\b/i,
];

/** Returns the error reason for a link or a discount code in `text`, or null. */
export function findPromotion(text: string): 'textHasLink' | 'textHasDiscountCode' | null {
  const plainText = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ');
  if (LINK_PATTERNS.some((pattern) => pattern.test(plainText))) return 'textHasLink';
  if (DISCOUNT_PATTERNS.some((pattern) => pattern.test(plainText))) return 'textHasDiscountCode';
  return null;
}
