// For function tests: the documents that a user's device writes.
import { getMediaDocumentPath } from '@fuelmark/domain/media';
import { randomUUID } from 'node:crypto';
import { writeDocument } from './functions';
import { buildTestLog } from './workouts';

export async function logWorkout(user, overrides = {}) {
  const log = buildTestLog(overrides);
  await writeDocument(`users/${user.id}/workoutLogs/${log.id}`, log);
  return log;
}

/** Returns the photo's media key. */
export async function uploadPhoto(user, audience = 'owner') {
  const mediaKey = `${user.id}/${randomUUID()}`;
  await writeDocument(getMediaDocumentPath(mediaKey), { audience });
  return mediaKey;
}
