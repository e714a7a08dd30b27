import { readPendingCode } from '@fuelmark/frontend/src/services/invites/pendingCode';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import {
  expectDocument,
  expectText,
  fillField,
  launchApp,
  launchAsNewUser,
  pressControl,
  submitSignUp,
} from '../../support/app';
import { buildTestUser } from '../../support/buildTestUser';
import { createUser, SETTINGS } from '../../support/server';

const linkListeners = new Set();

beforeEach(() => {
  Linking.getInitialURL.mockResolvedValue(null);
  Linking.addEventListener.mockImplementation((_type, listener) => {
    linkListeners.add(listener);
    return { remove: () => linkListeners.delete(listener) };
  });
});

const getLink = ({ referralCode }) => `fuelmark://invite/${referralCode}`;
const openLink = (inviter) =>
  linkListeners.forEach((listener) => listener({ url: getLink(inviter) }));
const expectAppliedToast = ({ username }) => expectText(`You’re using ${username}’s invite code`);

const expectStoredCode = ({ id }, referredByCode) =>
  expectDocument(`users/${id}`, { referredByCode });

async function launchSignedOutFromLink(inviter) {
  Linking.getInitialURL.mockResolvedValue(getLink(inviter));
  const device = await launchApp();
  await expectText(`Invited by ${inviter.username}`);
  Linking.getInitialURL.mockResolvedValue(null);
  return device;
}

async function openInviteScreen(userOverrides = {}) {
  const { user } = await launchAsNewUser(userOverrides);
  await pressControl('Profile');
  await pressControl('Invites and codes');
  return user;
}

describe('signed out', () => {
  test("a link's code is kept through a restart and the sign-up", async () => {
    const inviter = await createUser();
    await launchApp(await launchSignedOutFromLink(inviter));
    await screen.findByDisplayValue(inviter.referralCode);
    await submitSignUp(buildTestUser());
    await expectAppliedToast(inviter);
  });

  test('the code can be changed on the sign-up form', async () => {
    const otherInviter = await createUser();
    await launchSignedOutFromLink(await createUser());
    await fillField('Invite code (optional)', otherInviter.referralCode.toLowerCase());
    await submitSignUp(buildTestUser());
    await expectAppliedToast(otherInviter);
  });

  test('an unknown code shows an error on the sign-up form', async () => {
    await launchApp();
    await pressControl('Have an invite code?');
    await fillField('Invite code (optional)', 'ZZZZ9999');
    await expectText('No member has that invite code.');
  });
});

describe('signed in', () => {
  test('a link that starts the app sets the code', async () => {
    const inviter = await createUser();
    Linking.getInitialURL.mockResolvedValue(getLink(inviter));
    const { user } = await launchAsNewUser();
    await expectStoredCode(user, inviter.referralCode);
  });

  test('a link that is opened offline sets the code after reconnecting', async () => {
    const inviter = await createUser();
    const { user, device } = await launchAsNewUser();
    device.network.setOnline(false);
    openLink(inviter);
    await waitFor(async () =>
      expect(await readPendingCode(device.storage)).toBe(inviter.referralCode),
    );
    device.network.setOnline(true);
    await expectStoredCode(user, inviter.referralCode);
  });

  test('Undo restores the code that a link replaced', async () => {
    const [first, second] = [await createUser(), await createUser()];
    const { user } = await launchAsNewUser({ referredByCode: first.referralCode });
    openLink(second);
    await expectAppliedToast(second);
    await pressControl('Undo');
    await expectStoredCode(user, first.referralCode);
  });

  test('a member who opens their own link is told so', async () => {
    openLink((await launchAsNewUser()).user);
    await expectText('That’s your own invite code.');
  });
});

describe('the Invite screen', () => {
  test("shares a link with the member's code", async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const { referralCode } = await openInviteScreen();
    await pressControl('Share invite link');
    expect(share).toHaveBeenCalledWith({
      message: expect.stringContaining(`${SETTINGS.websiteUrl}/invite/${referralCode}`),
    });
  });

  test('applies a typed code', async () => {
    const inviter = await createUser();
    await openInviteScreen();
    await fillField('Invite code', inviter.referralCode);
    await pressControl('Apply');
    await expectText(`Invited by ${inviter.username}`);
  });

  test('removes the code', async () => {
    const user = await openInviteScreen({ referredByCode: (await createUser()).referralCode });
    await pressControl('Remove code');
    await expectStoredCode(user, null);
  });
});
