import type { DocumentData, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

/**
 * Documents outside `users/{uid}` that name a user. Each feature lists its sources, and account
 * export and deletion walk them all.
 */
export interface AccountDataSource {
  /** The section name in the export. */
  name: string;
  getQuery: (userId: string) => Query;
  /** Selects what the export shows; null omits the document. Default: the whole document. */
  selectExportData?: (data: DocumentData) => DocumentData | null;
  /**
   * Deletes or anonymizes one document, so that getQuery no longer matches it. Must be safe to
   * repeat after a crash. Default: deletes the document with its subcollections.
   */
  removeDocument?: (snapshot: QueryDocumentSnapshot, userId: string) => Promise<unknown>;
}
