import { getActivePlan, hasTrainerAccess } from './plans';

const NOW = 1000;
const ACTIVE = { expiresAt: NOW + 1 };
const EXPIRED = { expiresAt: NOW };

test.each([
  [null, null, 'free'],
  [ACTIVE, null, 'pro'],
  [EXPIRED, null, 'free'],
  [ACTIVE, ACTIVE, 'trainer'],
  [ACTIVE, EXPIRED, 'pro'],
])('pro entitlement %j and trainer entitlement %j give the plan %s', (pro, trainer, expected) => {
  expect(getActivePlan({ entitlements: { pro, trainer } }, NOW)).toBe(expected);
});

test.each([
  ['trainer', ACTIVE, true],
  ['trainer', EXPIRED, false],
  ['member', ACTIVE, false],
  ['studio', ACTIVE, false],
])('role %s with trainer entitlement %j has trainer access: %s', (role, trainer, expected) => {
  expect(hasTrainerAccess({ role, entitlements: { pro: null, trainer } }, NOW)).toBe(expected);
});
