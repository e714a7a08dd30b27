import type { ExportPage, ExportPosition } from '@fuelmark/domain/accountData';
import { AppError } from '@fuelmark/domain/errors';
import { mealEntriesCollection } from '@fuelmark/domain/meals';
import { workoutLogsCollection } from '@fuelmark/domain/workouts';
import { FieldPath, getFirestore, type Query } from 'firebase-admin/firestore';
import type { AccountDataSource } from '../platform/accountDataSource';
import type { CallContext } from '../platform/callable';
import { getCollection, getUserCollection, getUserReference } from '../platform/firestore';
import { ACCOUNT_DATA_SOURCES } from './sources';

const PAGE_SIZE = 300;

interface ExportSection extends AccountDataSource {
  pageSize?: number;
}

/** They exist for every account, even while empty. Their order makes the CSV files chronological. */
const FIXED_SECTIONS: ExportSection[] = [
  {
    name: 'profile',
    getQuery: (userId) => getCollection('users').where(FieldPath.documentId(), '==', userId),
  },
  ...[mealEntriesCollection, workoutLogsCollection].map(({ name, sortField }) => ({
    name,
    getQuery: (userId: string) => getUserCollection(userId, name).orderBy(sortField),
  })),
  { name: 'mealPlans', pageSize: 30, getQuery: (userId) => getUserCollection(userId, 'mealPlans') },
  {
    name: 'media',
    pageSize: 8,
    getQuery: (userId) => getUserCollection(userId, 'media'),
    selectExportData: ({ id, jpegBase64 }) => ({ id, jpegBase64 }),
  },
];

async function listSections(userId: string): Promise<ExportSection[]> {
  const otherSubcollections = (await getUserReference(userId).listCollections())
    .filter(({ id }) => !FIXED_SECTIONS.some(({ name }) => name === id))
    .map((collection) => ({ name: collection.id, getQuery: () => collection }));
  const sharedSections = ACCOUNT_DATA_SOURCES.filter((source) => !source.isExcludedFromExport);
  return [...FIXED_SECTIONS, ...otherSubcollections, ...sharedSections];
}

async function skipExported(query: Query, afterPath: string | null): Promise<Query> {
  if (afterPath === null) return query;
  const lastExported = await getFirestore().doc(afterPath).get();
  try {
    return query.startAfter(lastExported);
  } catch {
    throw new AppError('exportInterrupted', 'afterPath is not a current document of the section.');
  }
}

export async function exportAccountData({
  input,
  user,
}: CallContext<ExportPosition>): Promise<ExportPage> {
  const sections = await listSections(user.id);
  const section = sections.find(({ name }) => name === input.section);
  if (!section) throw new AppError('exportInterrupted', 'The account has no such section.');
  const { getQuery, pageSize = PAGE_SIZE, selectExportData = (data) => data } = section;

  const { docs } = await (
    await skipExported(getQuery(user.id), input.afterPath)
  )
    .limit(pageSize)
    .get();
  const documents = docs.map((snapshot) =>
    selectExportData({ id: snapshot.id, ...snapshot.data() }),
  );
  const lastOfFullPage = docs[pageSize - 1];
  if (lastOfFullPage)
    return { documents, next: { section: section.name, afterPath: lastOfFullPage.ref.path } };
  const nextSection = sections[sections.indexOf(section) + 1];
  return { documents, next: nextSection ? { section: nextSection.name, afterPath: null } : null };
}
