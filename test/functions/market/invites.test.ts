import { createMarketFunctions } from '@fuelmark/backend/src/market';
import { findInviterContract, setInviteCodeContract } from '@fuelmark/domain/invites';
import {
  createInvoker,
  createUser,
  expectRefusal,
  readDocument,
  TRAINER,
} from '../../support/functions';

const invokeCallable = createInvoker(createMarketFunctions());
const setInviteCode = (user, code) => invokeCallable(setInviteCodeContract, user, { code });
const readInviteCode = async ({ id }) => (await readDocument(`users/${id}`)).referredByCode;

test.each([
  ['a trainer', TRAINER, true],
  ['a member', {}, false],
])(
  'a signed-out visitor learns only the username of %s and whether they earn',
  async (_description, overrides, isEarningShare) => {
    const { referralCode: code, username } = await createUser(overrides);
    expect(await invokeCallable(findInviterContract, null, { code })).toEqual({
      inviter: { username, isEarningShare },
    });
  },
);

test("a member can use another member's code", async () => {
  const [inviter, member] = [await createUser(), await createUser()];
  await setInviteCode(member, inviter.referralCode.toLowerCase());
  expect(await readInviteCode(member)).toBe(inviter.referralCode);
});

test('a member can remove the code', async () => {
  const member = await createUser({ referredByCode: 'MAYAK222' });
  await setInviteCode(member, null);
  expect(await readInviteCode(member)).toBeNull();
});

test('a member cannot use their own code', async () => {
  const member = await createUser();
  await expectRefusal(setInviteCode(member, member.referralCode), 'inviteCodeOwn');
});

test('an unknown code leaves the current one in place', async () => {
  const member = await createUser({ referredByCode: 'MAYAK222' });
  await expectRefusal(setInviteCode(member, 'ZZZZ9999'), 'inviteCodeUnknown');
  expect(await readInviteCode(member)).toBe('MAYAK222');
});
