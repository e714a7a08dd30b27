import { refreshProfileVisibility } from '@fuelmark/backend/src/directory/profiles';
import { updateDirectoryProfileContract } from '@fuelmark/domain/directory';
import { getMediaDocumentPath } from '@fuelmark/domain/media';
import { setSuspensionContract } from '@fuelmark/domain/reports';
import { TEST_APPLICATION } from '../../support/directory';
import { buildTestPost } from '../../support/feed';
import {
  ADMIN,
  createUser,
  expectRefusal,
  readCollection,
  readDocument,
  writeDocument,
} from '../../support/functions';
import { uploadPhoto } from '../../support/userDocuments';
import {
  createApplicant,
  createVerifiedTrainer,
  invokeCallable,
  readProfile,
  readRole,
  readVerificationRequest,
  submitApplication,
  submitReview,
} from './directorySupport';

const readMedia = (mediaKey) => readDocument(getMediaDocumentPath(mediaKey));

async function setSuspension(user, isSuspended) {
  await invokeCallable(setSuspensionContract, await createUser(ADMIN), {
    userId: user.id,
    isSuspended,
  });
  await refreshProfileVisibility(user.id);
}

describe('applying', () => {
  test('an application is pending and unlisted', async () => {
    expect(await readProfile(await createApplicant())).toMatchObject({
      verificationState: 'pending',
      verified: false,
    });
  });

  test('the server rounds the coordinates', async () => {
    expect((await readProfile(await createApplicant())).location).toEqual({ lat: 55.6, lng: 13 });
  });

  test.each(['credentials', 'evidencePhotoKey'])('the public profile has no %s', async (field) => {
    expect(await readProfile(await createApplicant())).not.toHaveProperty(field);
  });

  test('the evidence photo is shared with admins only', async () => {
    const { evidencePhotoKey } = await submitApplication(await createUser());
    expect(await readMedia(evidencePhotoKey)).toEqual({ audience: 'admins' });
  });

  test('a replaced evidence photo is deleted', async () => {
    const user = await createUser();
    const { evidencePhotoKey } = await submitApplication(user);
    await submitApplication(user);
    expect(await readMedia(evidencePhotoKey)).toBeUndefined();
  });

  test('a post’s photo is refused as evidence', async () => {
    const user = await createUser();
    const evidencePhotoKey = await uploadPhoto(user, 'members');
    await expectRefusal(submitApplication(user, { evidencePhotoKey }), 'invalidInput');
  });

  test('another member’s photo is refused as evidence', async () => {
    const evidencePhotoKey = await uploadPhoto(await createUser());
    await expectRefusal(createApplicant({ evidencePhotoKey }), 'permissionDenied');
  });

  test('a link in the bio is refused', async () => {
    await expectRefusal(createApplicant({ bio: 'Shop at example.com' }), 'textHasLink');
  });

  test.each([
    [{ role: 'trainer' }, 'alreadyVerified'],
    [ADMIN, 'adminNotVerifiable'],
  ])('an account with %j is refused with %s', async (overrides, reason) => {
    await expectRefusal(submitApplication(await createUser(overrides)), reason);
  });

  test('reapplying clears the rejection', async () => {
    const user = await createApplicant();
    await submitReview(user, 'reject');
    expect(await submitApplication(user)).toMatchObject({ state: 'pending', rejection: null });
  });
});

describe('reviewing', () => {
  test.each(['trainer', 'studio'])(
    'approval gives the %s role and lists the profile',
    async (type) => {
      const user = await createApplicant({ type });
      await submitReview(user, 'approve');
      expect(await readRole(user)).toBe(type);
      expect(await readProfile(user)).toMatchObject({
        verificationState: 'approved',
        verified: true,
      });
    },
  );

  test('a rejection stores its reason', async () => {
    const user = await createApplicant();
    await submitReview(user, 'reject');
    expect((await readVerificationRequest(user)).rejection).toEqual({
      reason: 'Expired',
      isRevocation: false,
    });
  });

  test('a rejection needs a reason', async () => {
    await expectRefusal(
      submitReview(await createApplicant(), 'reject', { reason: ' ' }),
      'invalidInput',
    );
  });

  test('revocation resets the role and unlists the profile', async () => {
    const user = await createVerifiedTrainer();
    await submitReview(user, 'revoke');
    expect(await readRole(user)).toBe('member');
    expect(await readProfile(user)).toMatchObject({
      verificationState: 'rejected',
      verified: false,
    });
  });

  test('an earlier post carries the badge only while its author is approved', async () => {
    const user = await createApplicant();
    await writeDocument('posts/earlier', buildTestPost(user));
    await submitReview(user, 'approve');
    expect((await readDocument('posts/earlier')).authorRole).toBe('trainer');
    await submitReview(user, 'revoke');
    expect((await readDocument('posts/earlier')).authorRole).toBe('member');
  });

  test('a repeated approval is recorded once in the audit log', async () => {
    const user = await createVerifiedTrainer();
    await submitReview(user, 'approve');
    expect(await readCollection('auditLog')).toMatchObject([
      { action: 'approveVerification', target: { id: user.id } },
    ]);
  });

  test('an application that changed after the admin opened it is not approved', async () => {
    const user = await createUser();
    const { submittedAt } = await submitApplication(user);
    await submitApplication(user, { name: 'Someone Else' });
    await expectRefusal(submitReview(user, 'approve', { submittedAt }), 'applicationChanged');
  });

  test('a rejection does not overwrite another admin’s approval', async () => {
    await expectRefusal(
      submitReview(await createVerifiedTrainer(), 'reject'),
      'applicationChanged',
    );
  });

  test('approval does not demote an applicant who became an admin', async () => {
    const user = await createApplicant();
    await writeDocument(`users/${user.id}`, { ...user, ...ADMIN });
    await expectRefusal(submitReview(user, 'approve'), 'adminNotVerifiable');
  });
});

describe('editing a profile', () => {
  const updateProfile = (user, changes) =>
    invokeCallable(updateDirectoryProfileContract, user, { ...TEST_APPLICATION, ...changes });

  test('an edit updates the search fields and keeps the approval', async () => {
    const user = await createVerifiedTrainer();
    await updateProfile(user, { city: 'Århus', location: null });
    expect(await readProfile(user)).toMatchObject({
      cityKey: 'arhus',
      geohash: null,
      verified: true,
    });
  });

  test('the verified name and type cannot be edited', async () => {
    const user = await createVerifiedTrainer();
    await updateProfile(user, { name: 'Someone Else', type: 'studio' });
    expect(await readProfile(user)).toMatchObject({ name: TEST_APPLICATION.name, type: 'trainer' });
  });

  test('a discount code is refused', async () => {
    const user = await createVerifiedTrainer();
    await expectRefusal(updateProfile(user, { bio: 'Use code ADA20' }), 'textHasDiscountCode');
  });

  test('a member without a profile cannot create one by editing', async () => {
    await expectRefusal(updateProfile(await createUser(), {}), 'notFound');
  });
});

describe('suspension', () => {
  test('a suspended trainer is unlisted until reinstated', async () => {
    const user = await createVerifiedTrainer();
    await setSuspension(user, true);
    expect((await readProfile(user)).verified).toBe(false);
    await setSuspension(user, false);
    expect((await readProfile(user)).verified).toBe(true);
  });

  test('reinstating an applicant does not list them', async () => {
    const user = await createApplicant();
    await setSuspension(user, true);
    await setSuspension(user, false);
    expect((await readProfile(user)).verified).toBe(false);
  });
});
