import { doc, setDoc } from 'firebase/firestore';
import { ADMIN, createClient, expectAllowed, expectDenied, seedDocument } from '../support/rules';

const getPath = (owner) => `users/${owner.id}/media/photo`;

function uploadPhoto(client, owner, { audience = 'owner', byteCount = 10 } = {}) {
  return setDoc(doc(client.firestore, getPath(owner)), {
    jpegBase64: Buffer.alloc(byteCount).toString('base64'),
    audience,
  });
}

async function seedPhoto(audience) {
  const owner = await createClient();
  await seedDocument(getPath(owner), { audience });
  return {
    owner,
    path: getPath(owner),
    member: await createClient(),
    admin: await createClient(ADMIN),
  };
}

test('only the owner uploads a photo', async () => {
  const owner = await createClient();
  await expectDenied(uploadPhoto(await createClient(), owner));
  await expectAllowed(uploadPhoto(owner, owner));
});

test('the owner cannot widen the audience', async () => {
  const owner = await createClient();
  await expectDenied(uploadPhoto(owner, owner, { audience: 'members' }));
});

test('a photo is limited to 500 KB', async () => {
  const owner = await createClient();
  await expectDenied(uploadPhoto(owner, owner, { byteCount: 500_002 }));
  await expectAllowed(uploadPhoto(owner, owner, { byteCount: 500_000 }));
});

test('a stored photo cannot be replaced', async () => {
  const { owner } = await seedPhoto('owner');
  await expectDenied(uploadPhoto(owner, owner));
});

test('a private photo is read by its owner, not by an admin', async () => {
  const { owner, admin, path } = await seedPhoto('owner');
  await expectAllowed(owner.firestore.doc(path).get());
  await expectDenied(admin.firestore.doc(path).get());
});

test('evidence is read by an admin, not by a member', async () => {
  const { member, admin, path } = await seedPhoto('admins');
  await expectAllowed(admin.firestore.doc(path).get());
  await expectDenied(member.firestore.doc(path).get());
});

test('a member reads a shared photo but cannot list photos', async () => {
  const { member, path } = await seedPhoto('members');
  await expectAllowed(member.firestore.doc(path).get());
  await expectDenied(member.firestore.doc(path).parent.where('audience', '==', 'members').get());
});

test('only the owner deletes a private photo', async () => {
  const { owner, member, path } = await seedPhoto('owner');
  await expectDenied(member.firestore.doc(path).delete());
  await expectAllowed(owner.firestore.doc(path).delete());
});

test('the owner cannot delete a shared photo', async () => {
  const { owner, path } = await seedPhoto('members');
  await expectDenied(owner.firestore.doc(path).delete());
});

test('the owner can repeat a deletion', async () => {
  const owner = await createClient();
  await expectAllowed(owner.firestore.doc(getPath(owner)).delete());
});
