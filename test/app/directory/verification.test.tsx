import { screen } from '@testing-library/react-native';
import {
  attachPhoto,
  expectNoText,
  expectText,
  fillField,
  openFromProfile,
  pressControl,
  setControlValue,
} from '../../support/app';
import { ADMIN, createUser, readDocument, updateDocument } from '../../support/server';
import { createProfileOwner, PENDING } from './directorySupport';

async function openReview(profile, stateLabel) {
  await openFromProfile(await createUser(ADMIN), 'Moderation');
  await pressControl('Verification requests');
  await pressControl(stateLabel, 'radio');
  await pressControl(profile.name);
}

/** All tests share the queue, so this application is moved to its front. */
async function openPendingReview() {
  const { user, profile } = await createProfileOwner(PENDING);
  await updateDocument(`verificationRequests/${user.id}`, { submittedAt: 0 });
  await openReview(profile, 'Pending');
  return user;
}

test('a member applies with credentials and a photo', async () => {
  const user = await createUser();
  await openFromProfile(user, 'Get verified');
  await pressControl('Start application');
  await pressControl('I run a studio', 'radio');
  await fillField('Studio name', 'Harbor Gym');
  await fillField('City', 'Tacoma');
  await setControlValue('Appear in nearby results', true);
  await fillField('Bio', 'Small classes.');
  await pressControl('Yoga', 'checkbox');
  await fillField('Credentials', 'Registration 123');
  await attachPhoto('Add a photo of your document');
  await pressControl('Send application');
  await expectText('In review');
  expect(await readDocument(`directoryProfiles/${user.id}`)).toMatchObject({
    type: 'studio',
    specialties: ['yoga'],
    location: { lat: 45.52, lng: -122.68 },
  });
});

test('an application without a photo is refused at that field', async () => {
  await openFromProfile(await createUser(), 'Get verified');
  await pressControl('Start application');
  await pressControl('Send application');
  await expectText('A photo is needed for the review.');
});

test('a pending applicant has no badge', async () => {
  await openFromProfile((await createProfileOwner(PENDING)).user, 'Get verified');
  await expectText('In review');
  expect(screen.queryByLabelText('Verified trainer')).toBeNull();
});

test('an approved applicant has the badge', async () => {
  const user = await openPendingReview();
  await pressControl('Approve');
  await expectText(/is verified$/);
  await openFromProfile(user, 'Directory profile');
  expect(await screen.findByLabelText('Verified trainer')).toBeOnTheScreen();
});

describe('a rejected applicant', () => {
  beforeEach(async () => {
    const user = await openPendingReview();
    await pressControl('Reject');
    await fillField('Reason', 'The certificate has expired.');
    await pressControl('Reject application');
    await expectText('Application rejected');
    await openFromProfile(user, 'Get verified');
  });

  test('reads the reason', () => expectText('The certificate has expired.'));

  test('reapplies without filling in the form again', async () => {
    await pressControl('Apply again');
    await pressControl('Send application');
    await expectText('In review');
  });
});

test('a revoked trainer leaves the approved list', async () => {
  const { profile } = await createProfileOwner();
  await openReview(profile, 'Approved');
  await pressControl('Revoke verification');
  await fillField('Reason', 'The license was withdrawn.');
  await pressControl('Revoke verification');
  await expectText('Verification revoked');
  await expectNoText(profile.name);
});

test('a trainer’s edited bio shows after saving', async () => {
  await openFromProfile((await createProfileOwner()).user, 'Directory profile');
  await pressControl('Edit profile');
  await fillField('Bio', 'Now also online.');
  await pressControl('Save');
  await expectText('Profile saved');
  await expectText('Now also online.');
});
