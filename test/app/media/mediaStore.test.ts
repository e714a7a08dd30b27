import { buildMediaKey, PHOTO_LIMITS } from '@fuelmark/domain/media';
import { createFirestoreMediaStore } from '@fuelmark/frontend/src/services/media/mediaStore';
import { randomBytes } from 'node:crypto';
import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import { createStorageFileStore } from '../../../dev/fakes/storageFileStore';
import { connectClient, createUser } from '../../support/server';

test('a photo of the largest allowed size downloads unchanged', async () => {
  const user = await createUser();
  const { firestore } = await connectClient(user);
  const media = createFirestoreMediaStore(firestore, createStorageFileStore(createMemoryStorage()));
  const jpeg = randomBytes(PHOTO_LIMITS.document.maxBytes);
  const key = await media.putMedia(jpeg, buildMediaKey(user.id, 'label'));
  await media.clearCache();
  expect(await media.getMediaUrl(key)).toBe(`data:image/jpeg;base64,${jpeg.toString('base64')}`);
});
