import { addChange, resolveWebsiteAddress, wasSubscribedAt, websiteAddressSchema } from '.';

test.each(['https://shop.example.com/whey?size=1', '/checkout/whey'])(
  'the checkout address %s is accepted',
  (address) => {
    expect(websiteAddressSchema.safeParse(address).success).toBe(true);
  },
);

test.each(['http://shop.example.com', '//shop.example.com', 'tel:5550100', 'whey', 'https://', ''])(
  'the checkout address "%s" is refused',
  (address) => {
    expect(websiteAddressSchema.safeParse(address).success).toBe(false);
  },
);

test.each([
  ['/checkout/1', 'https://fuelmark.example/checkout/1'],
  ['https://shop.example.com/1', 'https://shop.example.com/1'],
])('the address %s opens %s', (address, expected) => {
  expect(resolveWebsiteAddress(address, 'https://fuelmark.example/')).toBe(expected);
});

test.each([
  ['before its start', 9, false],
  ['at its start', 10, true],
  ['at its end', 20, false],
  ['after a restart', 35, true],
  ['at its expiry', 40, false],
])('a subscription %s (time %d) has isActive=%s', (_description, time, expected) => {
  const history = [
    { changedAt: 10, expiresAt: 100 },
    { changedAt: 20, expiresAt: null },
    { changedAt: 30, expiresAt: 40 },
  ];
  expect(wasSubscribedAt(history, time)).toBe(expected);
});

test('an end prevails over a start at the same time', () => {
  const history = addChange([{ changedAt: 10, expiresAt: null }], { changedAt: 10, expiresAt: 99 });
  expect(wasSubscribedAt(history, 11)).toBe(false);
});
