import { onAuthStateChanged } from 'firebase/auth';
import type { AppServices } from '../appServices';
import { clearAccountCaches } from '../storage/AccountStorage';
import { decodeValue, encodeValue } from '../storage/keyValueStorage';

const STORAGE_KEY = 'signedInUserId';

/**
 * Reports the signed-in user's id, or null. Auth contacts the server before its first report,
 * which takes up to a minute on a dead connection, so the stored id is reported until then.
 * That id is only a hint, so a storage failure is ignored.
 */
export function watchSignedInUserId(
  { documents, firebase, media, storage }: AppServices,
  onChange: (userId: string | null) => void,
): () => void {
  let shouldReportStoredId = true;
  storage
    .getItem(STORAGE_KEY)
    .then((text) => {
      if (text !== null && shouldReportStoredId) onChange(decodeValue(text));
    })
    .catch(() => {});
  return onAuthStateChanged(firebase.auth, (authUser) => {
    const userId = authUser?.uid ?? null;
    shouldReportStoredId = false;
    onChange(userId);
    storage.setItem(STORAGE_KEY, encodeValue(userId)).catch(() => {});
    // Also covers a sign-in that was revoked elsewhere. After a failure, the next start repeats it.
    if (userId === null)
      void Promise.allSettled([
        clearAccountCaches(storage),
        media.clearCache(),
        documents.clearSharedFiles(),
      ]);
  });
}
