import { resumeStalledJobs, STALL_TIMEOUT_MS } from '@fuelmark/backend/src/jobs/resumeStalledJobs';
import { publishDefaultFlaggedList } from '@fuelmark/backend/src/products/editFlaggedList';
import { createRescoringJob, finishRescoring } from '@fuelmark/backend/src/products/rescoring';
import { MINUTE_MS } from '@fuelmark/domain/dates';
import { getFirestore } from 'firebase-admin/firestore';
import { warn as logWarning } from 'firebase-functions/logger';
import { isDeepStrictEqual } from 'node:util';
import { startDeletion } from '../../support/deleteAccount';
import { createUser, readDocument } from '../../support/functions';

jest.mock('firebase-functions/logger');

const getStalledTime = () => Date.now() + STALL_TIMEOUT_MS + MINUTE_MS;

/** Returns the job's path. */
async function startRescoringJob() {
  const jobId = await getFirestore().runTransaction(async (transaction) =>
    createRescoringJob(transaction, null, Date.now()),
  );
  return `rescoringJobs/${jobId}`;
}

/** Returns the job's path. */
async function startDeletionJob() {
  const user = await createUser();
  await startDeletion(user);
  return `accountDeletions/${user.id}`;
}

/** Any change to a job's document triggers its next page. */
async function isJobTriggered(jobPath, now) {
  const previousJob = await readDocument(jobPath);
  await resumeStalledJobs(now);
  return !isDeepStrictEqual(await readDocument(jobPath), previousJob);
}

describe.each([
  ['a re-scoring', startRescoringJob],
  ['an account deletion', startDeletionJob],
])('%s', (_, startJob) => {
  test('is triggered once it has stalled', async () => {
    expect(await isJobTriggered(await startJob(), getStalledTime())).toBe(true);
  });

  test('is not triggered while it advances', async () => {
    expect(await isJobTriggered(await startJob(), Date.now() + MINUTE_MS)).toBe(false);
  });
});

test('a finished re-scoring is not triggered', async () => {
  await publishDefaultFlaggedList(Date.now());
  const jobPath = await startRescoringJob();
  await finishRescoring();
  expect(await isJobTriggered(jobPath, getStalledTime())).toBe(false);
});

test('the warning has the counts and no user id', async () => {
  await startDeletionJob();
  await resumeStalledJobs(getStalledTime());
  expect(logWarning).toHaveBeenLastCalledWith('Resuming stalled jobs', {
    rescoringCount: 0,
    deletionCount: 1,
  });
});
