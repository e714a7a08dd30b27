// The emulator answers a query without its composite index, but reports which indexes were needed.
import indexFile from '@fuelmark/backend/firestore.indexes.json';
import { getPort } from '../../dev/emulatorSettings';

function formatIndex(collectionGroup, { queryScope, fields }) {
  const fieldOrders = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
  return `${queryScope} ${collectionGroup} (${fieldOrders.join(', ')})`;
}

/** Returns the number of queries that have needed each index since the emulator's start. */
async function fetchQueryCounts(projectId) {
  const project = `projects/${projectId}`;
  const url = `http://127.0.0.1:${getPort('firestore')}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`;
  const response = await fetch(url);
  if (!response.ok) throw new Error(`The index report returned status=${response.status}.`);
  const { reports = [] } = await response.json();
  return new Map(
    reports.map(({ index, numQueries }) => {
      const [, collectionGroup] = /collectionGroups\/(\w+)/.exec(index.name);
      return [formatIndex(collectionGroup, index), numQueries];
    }),
  );
}

/** Fails the test file if its queries need a composite index that is not declared. */
export function checkIndexes(projectId) {
  let initialCounts;
  beforeAll(async () => {
    initialCounts = await fetchQueryCounts(projectId);
  });
  afterAll(async () => {
    const declaredIndexes = indexFile.indexes.map((index) =>
      formatIndex(index.collectionGroup, index),
    );
    for (const [index, queryCount] of await fetchQueryCounts(projectId)) {
      if (queryCount !== initialCounts.get(index) && !declaredIndexes.includes(index)) {
        throw new Error(`backend/firestore.indexes.json lacks the index ${index}.`);
      }
    }
  });
}
