import { ANALYZER_VERSION, scoreProduct } from '@fuelmark/domain/ingredients';
import type { Product, RescoringJob } from '@fuelmark/domain/products';
import { FieldPath, type Query, type Transaction } from 'firebase-admin/firestore';
import { requireData } from '../platform/firestore';
import { runSerializedTransaction } from '../platform/runSerializedTransaction';
import { getProducts, getRescoringJobs } from './collections';
import { hasSameContent } from './hasSameContent';
import { readFlaggedList } from './readFlaggedList';

export const RESCORING_PAGE_SIZE = 50;

/** Firestore's limit for `array-contains-any`. */
const KEYS_PER_QUERY = 30;

/** Starts a job for the products with any of `matchKeys`, or all products for null. Returns its id. */
export function createRescoringJob(
  transaction: Transaction,
  matchKeys: string[] | null,
  now: number,
): string {
  const reference = getRescoringJobs().doc();
  transaction.create(reference, {
    id: reference.id,
    status: 'running',
    pendingKeys: matchKeys,
    cursor: null,
    candidateCount: null,
    checkedCount: 0,
    changedCount: 0,
    createdAt: now,
    updatedAt: now,
  });
  return reference.id;
}

function buildCandidateQuery(pendingKeys: string[] | null): Query<Product> {
  const query = getProducts().orderBy(FieldPath.documentId());
  return pendingKeys
    ? query.where('matchKeys', 'array-contains-any', pendingKeys.slice(0, KEYS_PER_QUERY))
    : query;
}

function listLaterKeys(pendingKeys: string[] | null): string[] {
  return pendingKeys?.slice(KEYS_PER_QUERY) ?? [];
}

async function countCandidates(pendingKeys: string[] | null): Promise<number> {
  if (pendingKeys?.length === 0) return 0;
  const { count } = (await buildCandidateQuery(pendingKeys).count().get()).data();
  return count + (await countCandidates(listLaterKeys(pendingKeys)));
}

async function readPage(transaction: Transaction, job: RescoringJob): Promise<Product[]> {
  const query = buildCandidateQuery(job.pendingKeys).limit(RESCORING_PAGE_SIZE);
  const page = await transaction.get(job.cursor ? query.startAfter(job.cursor) : query);
  return page.docs.map((snapshot) => snapshot.data());
}

function advanceJob(job: RescoringJob, page: Product[]): RescoringJob {
  const lastOfFullPage = page[RESCORING_PAGE_SIZE - 1];
  if (lastOfFullPage) return { ...job, cursor: lastOfFullPage.id };
  const pendingKeys = listLaterKeys(job.pendingKeys);
  return { ...job, pendingKeys, cursor: null, status: pendingKeys.length > 0 ? 'running' : 'done' };
}

/**
 * Re-scores the job's next page and saves its cursor in one transaction, so a crash or a repeated
 * call loses nothing. Each page uses the current list, so jobs can run in any order.
 */
export function rescoreNextPage(jobId: string): Promise<RescoringJob> {
  const reference = getRescoringJobs().doc(jobId);
  return runSerializedTransaction(reference, async (transaction) => {
    const job = requireData(await transaction.get(reference));
    if (job.status === 'done') return job;
    const context = { flaggedList: await readFlaggedList(transaction), now: Date.now() };
    if (context.flaggedList.analyzerVersion > ANALYZER_VERSION) {
      // The trigger is retried until the newer functions are deployed.
      throw new Error(`ANALYZER_VERSION=${ANALYZER_VERSION} is older than the flagged list's.`);
    }
    const candidateCount = job.candidateCount ?? (await countCandidates(job.pendingKeys));
    const page = await readPage(transaction, job);
    const changedProducts = page.flatMap((stored) => {
      const rescored = scoreProduct(stored, context);
      return hasSameContent(stored, rescored) ? [] : rescored;
    });
    for (const product of changedProducts) transaction.set(getProducts().doc(product.id), product);
    const nextJob = {
      ...advanceJob(job, page),
      candidateCount,
      checkedCount: job.checkedCount + page.length,
      changedCount: job.changedCount + changedProducts.length,
      updatedAt: context.now,
    };
    transaction.set(reference, nextJob);
    return nextJob;
  });
}

export function buildRunningJobsQuery(): Query<RescoringJob> {
  return getRescoringJobs().where('status', '==', 'running');
}

/** Runs every unfinished job in this process. Safe while the trigger works on the same jobs. */
export async function finishRescoring(reportProgress?: (job: RescoringJob) => void): Promise<void> {
  const runningJobs = buildRunningJobsQuery().limit(1);
  for (;;) {
    const [snapshot] = (await runningJobs.get()).docs;
    if (!snapshot) return;
    const job = await rescoreNextPage(snapshot.id);
    reportProgress?.(job);
  }
}
