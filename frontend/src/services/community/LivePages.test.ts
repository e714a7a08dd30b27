import { LivePages } from './LivePages';

const PAGE_SIZE = 2;

/** Starts LivePages on an in-memory collection. `publishIds` answers every attached listener. */
function startLivePages() {
  const listeners = new Set();
  const watchPage = jest.fn((cursor, observer) => {
    const listener = { cursor, observer };
    listeners.add(listener);
    return () => listeners.delete(listener);
  });
  const livePages = new LivePages(PAGE_SIZE);
  livePages.start(watchPage);
  return {
    livePages,
    listeners,
    watchPage,
    getIds: () => livePages.store.getState().pages.flatMap((page) => page.map(({ id }) => id)),
    publishIds(ids) {
      for (const { cursor, observer } of listeners) {
        const pageIds = ids.filter((id) => !cursor || id > cursor.id).slice(0, PAGE_SIZE);
        observer.onData(pageIds.map((id) => ({ id })));
      }
    },
  };
}

function loadTwoPages() {
  const list = startLivePages();
  list.publishIds(['b', 'c', 'd', 'e', 'f']);
  list.livePages.requestNextPage();
  list.publishIds(['b', 'c', 'd', 'e', 'f']);
  return list;
}

test('the next page loads without restarting the first', () => {
  const { getIds, watchPage } = loadTwoPages();
  expect(getIds()).toEqual(['b', 'c', 'd', 'e']);
  expect(watchPage).toHaveBeenCalledTimes(2);
});

test('an insertion leaves no gap between pages', () => {
  const { getIds, publishIds } = loadTwoPages();
  publishIds(['a', 'b', 'c', 'd', 'e', 'f']);
  expect(getIds()).toEqual(['a', 'b', 'c', 'd']);
});

test('a deletion leaves no duplicate between pages', () => {
  const { getIds, publishIds } = loadTwoPages();
  publishIds(['c', 'd', 'e', 'f']);
  expect(getIds()).toEqual(['c', 'd', 'e', 'f']);
});

test('a page that is no longer full drops the pages after it', () => {
  const { getIds, publishIds, listeners } = loadTwoPages();
  publishIds(['b']);
  expect(getIds()).toEqual(['b']);
  expect(listeners.size).toBe(1);
});

test('stop detaches every listener and keeps the items', () => {
  const { livePages, getIds, listeners } = loadTwoPages();
  livePages.stop();
  expect(listeners.size).toBe(0);
  expect(getIds()).toHaveLength(4);
});
