import { waitFor } from '@testing-library/react-native';
import {
  expectDocument,
  expectStored,
  expectText,
  fillField,
  findControl,
  launchApp,
  launchAsNewUser,
  pressControl,
  scanBarcode,
  setControlValue,
} from '../../support/app';
import {
  ADMIN,
  createUser,
  PASSWORD,
  readCollection,
  readDocument,
  updateDocument,
} from '../../support/server';
import { createProduct, publishFlaggedList } from '../../support/serverProducts';

async function openProfile(userOverrides = {}) {
  const app = await launchAsNewUser(userOverrides);
  await pressControl('Profile');
  return app;
}

/** Leaves the app offline on Profile, with one scan in the queue. */
async function openProfileWithUnsentScan() {
  await publishFlaggedList();
  const product = await createProduct();
  const { user, device } = await launchAsNewUser();
  await pressControl('Scan', 'tab');
  await scanBarcode(product.id);
  await expectStored(user, 'scanEvents', [{}]);
  await pressControl('Back');
  device.network.setOnline(false);
  await pressControl('Type it instead');
  await fillField('Barcode', product.id);
  await pressControl('Look up');
  await pressControl('Back');
  await pressControl('Today', 'tab');
  await pressControl('Profile');
  return { user, device };
}

async function submitDeletion(password) {
  await pressControl('Delete account');
  await fillField('Password', password);
  await pressControl('Delete my account');
}

async function expectNoStoredData(device, user) {
  await findControl('Create account');
  await waitFor(async () =>
    expect((await device.storage.getAllKeys()).filter((key) => key.includes(user.id))).toEqual([]),
  );
}

test('the answers of Onboarding can be changed', async () => {
  const { user } = await openProfile();
  await pressControl('About you');
  await pressControl('Vegan', 'checkbox');
  await pressControl('Save');
  await expectText('Profile saved');
  expect(await readDocument(`users/${user.id}`)).toMatchObject({ restrictions: ['vegan'] });
});

test('AI consent can be withdrawn', async () => {
  const { user } = await openProfile({ hasAiConsent: true });
  await setControlValue('Third-party AI model', false);
  await expectDocument(`users/${user.id}`, { hasAiConsent: false });
});

test('the sync status lists an unsent change', async () => {
  await openProfileWithUnsentScan();
  await pressControl('Sync status');
  await expectText('Scan · Waiting to sync');
});

test('after a sign-out warning, an unsent change waits for its owner', async () => {
  const { user, device } = await openProfileWithUnsentScan();
  await pressControl('Sign out');
  await pressControl('Sign out anyway');
  await findControl('Create account');
  device.network.setOnline(true);
  await launchApp(device, await createUser());
  await pressControl('Profile');
  await expectText('Everything is synced');
  await launchApp(device, user);
  await expectStored(user, 'scanEvents', [{}, {}]);
});

test('a free member exports their data through the share sheet', async () => {
  const { user, device } = await openProfile();
  let sharedText = '';
  device.documents.shareTextFile = async (_fileName, chunks) => {
    for await (const chunk of chunks) sharedText += chunk;
  };
  await pressControl('Export your data');
  await pressControl('Export everything');
  await waitFor(
    () => expect(JSON.parse(sharedText).profile).toMatchObject([{ email: user.email }]),
    { timeout: 90_000 },
  );
});

test('a support message reaches the admin area', async () => {
  const { user } = await openProfile();
  await pressControl('Contact support');
  await fillField('How can we help?', `Question from ${user.username}`);
  await pressControl('Send message');
  await expectText('Message sent');
  await openProfile(ADMIN);
  await pressControl('Moderation');
  await pressControl('Support tickets');
  await expectText(`Question from ${user.username}`);
});

test('a wrong password does not delete the account', async () => {
  const { user } = await openProfile();
  await submitDeletion('wrong-password');
  await expectText('That password isn’t right.');
  expect(await readDocument(`users/${user.id}`)).toMatchObject({ isActive: true });
});

test('deletion removes the account from the server and the phone', async () => {
  const { user, device } = await openProfile();
  await submitDeletion(PASSWORD);
  await expectNoStoredData(device, user);
  await waitFor(async () => expect(await readDocument(`users/${user.id}`)).toBeUndefined());
});

test('a second phone drops its queue when the account is deleted elsewhere', async () => {
  const { user, device } = await openProfileWithUnsentScan();
  await updateDocument(`users/${user.id}`, { isActive: false });
  device.network.setOnline(true);
  await expectNoStoredData(device, user);
  expect(await readCollection(`users/${user.id}/scanEvents`)).toHaveLength(1);
});
