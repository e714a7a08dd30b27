import { createAllFunctions } from '../../support/allFunctions';
import { ADMIN, createInvoker, createUser, PRO, TRAINER } from '../../support/functions';
import { CALLABLES } from './callableTable';

const functions = createAllFunctions();
const invokeCallable = createInvoker(functions);

const ACCOUNT_LEVELS = ['member', 'contributor', 'pro', 'trainer', 'admin'];
const ACCOUNT_BY_ACCESS = { pro: PRO, trainer: TRAINER, admin: ADMIN };
const EXPIRED = { entitlements: { pro: { expiresAt: 1 }, trainer: { expiresAt: 1 } } };
/** Longer than the largest accepted value, a label image in base64. */
const OVERSIZED_TEXT = 'a'.repeat(7_000_000);

const createCaller = (access, overrides = {}) =>
  createUser({ ...ACCOUNT_BY_ACCESS[access], ...overrides });

/** Resolves to the reason and message of the refusal, or to `accepted`. */
function getOutcome(contract, caller, request) {
  return invokeCallable(contract, caller, request).then(
    () => 'accepted',
    ({ details, message }) => `${details?.reason}: ${message}`,
  );
}

const selectCallables = (accessLevels) =>
  CALLABLES.filter(({ access }) => accessLevels.includes(access));

/** Returns one copy of `parent` for each field at any depth, with `replaceValue` applied to it. */
function listVariants(parent, replaceValue) {
  if (parent === null || typeof parent !== 'object') return [];
  if (Array.isArray(parent)) {
    return listVariants(parent[0], replaceValue).map(({ field, value }) => ({
      field,
      value: parent.with(0, value),
    }));
  }
  return Object.entries(parent).flatMap(([key, child]) =>
    [{ field: key, value: replaceValue(child) }, ...listVariants(child, replaceValue)].map(
      ({ field, value }) => ({ field, value: { ...parent, [key]: value } }),
    ),
  );
}

function getOversizedValue(value) {
  if (Array.isArray(value)) return Array(6001).fill(value[0]);
  return typeof value === 'number' ? Number.MAX_VALUE : OVERSIZED_TEXT;
}

test('the table has every callable', () => {
  const callableNames = Object.keys(functions).filter(
    (name) => functions[name].__endpoint.callableTrigger,
  );
  expect(CALLABLES.map(({ name }) => name).sort()).toEqual(callableNames.sort());
});

describe.each([
  ['a signed-out caller', 'signInRequired', ['signedIn', ...ACCOUNT_LEVELS], () => null],
  ['the token of a deleted account', 'accountInactive', ACCOUNT_LEVELS, () => ({ id: 'deleted' })],
  [
    'an inactive account',
    'accountInactive',
    ACCOUNT_LEVELS,
    (access) => createCaller(access, { isActive: false }),
  ],
  [
    'a suspended account',
    'accountSuspended',
    ['contributor', 'trainer', 'admin'],
    (access) => createCaller(access, { isSuspended: true }),
  ],
  ['a free member', 'proPlanRequired', ['pro'], () => createUser()],
  ['an expired Pro plan', 'proPlanRequired', ['pro'], () => createUser({ ...PRO, ...EXPIRED })],
  [
    'a trainer on the Pro plan',
    'trainerAccessRequired',
    ['trainer'],
    () => createUser({ ...TRAINER, ...PRO }),
  ],
  [
    'an unapproved trainer',
    'trainerAccessRequired',
    ['trainer'],
    () => createUser({ ...TRAINER, role: 'member' }),
  ],
  ['a member', 'adminRoleRequired', ['admin'], () => createUser()],
  ['a trainer', 'adminRoleRequired', ['admin'], () => createUser(TRAINER)],
])('%s is refused with %s', (_caller, reason, accessLevels, createRefusedCaller) => {
  test.each(selectCallables(accessLevels))('by $name', async ({ access, contract, request }) => {
    const caller = await createRefusedCaller(access);
    expect(await getOutcome(contract, caller, request)).toMatch(`${reason}: `);
  });
});

test.each(selectCallables(['member', 'pro']))(
  'a suspended account passes the access check of $name',
  async ({ access, contract }) => {
    const caller = await createCaller(access, { isSuspended: true });
    expect(await getOutcome(contract, caller, null)).toMatch('invalidInput: ');
  },
);

describe.each(CALLABLES)('$name', ({ access, contract, request }) => {
  test('refuses a request that is not an object', async () => {
    const caller = await createCaller(access);
    for (const value of [null, 'text', []]) {
      expect(await getOutcome(contract, caller, value)).toMatch(/^invalidInput: .*expected object/);
    }
  });

  test.each([
    ['missing', () => undefined],
    ['wrongly typed', (value) => (typeof value === 'boolean' ? 'true' : true)],
    ['oversized', getOversizedValue],
  ])('refuses each %s field by its name', async (_fault, replaceValue) => {
    const caller = await createCaller(access);
    for (const { field, value } of listVariants(request, replaceValue)) {
      expect(await getOutcome(contract, caller, value)).toMatch(
        new RegExp(`^(invalidInput|labelImageTooLarge): .*\\b${field}\\b`, 's'),
      );
    }
  });
});
