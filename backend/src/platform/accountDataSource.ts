import type { DocumentData, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

/**
 * Documents outside `users/{uid}` that name a user. Each feature lists its sources, and account
 * export and deletion walk them all.
 */
export interface AccountDataSource {
  /** The section name in the export. */
  name: string;
  getQuery: (userId: string) => Query;
  /** True for documents that belong to other users. Even their paths stay out of the export. */
  isExcludedFromExport?: boolean;
  /** Selects what the export shows. Default: the whole document. */
  selectExportData?: (data: DocumentData) => DocumentData;
  /**
   * Deletes or anonymizes one document, so that getQuery no longer matches it. Must be safe to
   * repeat after a crash. Default: deletes the document with its subcollections.
   */
  removeDocument?: (snapshot: QueryDocumentSnapshot, userId: string) => Promise<unknown>;
}
