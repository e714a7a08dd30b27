import type { AuditEntry } from '@fuelmark/domain/audit';
import type { Product, ProductCorrection, RescoringJob } from '@fuelmark/domain/products';
import { orderBy, query, where } from 'firebase/firestore';
import { buildOpenReportsQuery } from '../community/moderationQueries';
import { buildVerificationRequestsQuery } from '../directory/verificationQueries';
import { fetchCount } from '../firebase/fetchCount';
import {
  fetchDocument,
  type Firestore,
  getCollection,
  type Observer,
  type Query,
  watchDocuments,
} from '../firebase/firestore';
import { fetchProduct } from '../products/productQueries';
import { buildTicketsQuery } from '../support/ticketQueries';

const RECENT_JOB_COUNT = 5;

export type QueueCounts = Record<'reports' | 'corrections' | 'verifications' | 'tickets', number>;

export interface CorrectionReview {
  correction: ProductCorrection;
  /** Null if the product was removed. */
  product: Product | null;
}

export async function fetchQueueCounts(firestore: Firestore): Promise<QueueCounts> {
  const [reports, corrections, verifications, tickets] = await Promise.all([
    fetchCount(buildOpenReportsQuery(firestore)),
    fetchCount(buildOpenCorrectionsQuery(firestore)),
    fetchCount(buildVerificationRequestsQuery(firestore, 'pending')),
    fetchCount(buildTicketsQuery(firestore, 'open')),
  ]);
  return { reports, corrections, verifications, tickets };
}

export function buildOpenCorrectionsQuery(firestore: Firestore): Query<ProductCorrection> {
  return query(
    getCollection<ProductCorrection>(firestore, 'productCorrections'),
    where('status', '==', 'open'),
    orderBy('createdAt'),
  );
}

/** Returns null unless the correction is open. */
export async function fetchCorrectionReview(
  firestore: Firestore,
  correctionId: string,
): Promise<CorrectionReview | null> {
  const path = `productCorrections/${correctionId}`;
  const correction = await fetchDocument<ProductCorrection>(firestore, path);
  if (correction?.status !== 'open') return null;
  return { correction, product: await fetchProduct(firestore, correction.productId) };
}

/** The order leaves out products without evidence, because they lack the field. */
export function buildProductsWithEvidenceQuery(firestore: Firestore): Query<Product> {
  return query(getCollection<Product>(firestore, 'products'), orderBy('tierEvidence.date', 'desc'));
}

export function buildAuditLogQuery(firestore: Firestore): Query<AuditEntry> {
  return query(getCollection<AuditEntry>(firestore, 'auditLog'), orderBy('at', 'desc'));
}

export function watchRecentRescoringJobs(
  firestore: Firestore,
  observer: Observer<RescoringJob[]>,
): () => void {
  const jobs = getCollection<RescoringJob>(firestore, 'rescoringJobs');
  return watchDocuments(query(jobs, orderBy('createdAt', 'desc')), RECENT_JOB_COUNT, observer);
}
