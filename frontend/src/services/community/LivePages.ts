import { createStore } from 'zustand/vanilla';
import type { Observer } from '../firebase/firestore';

/** Listens to the page that follows `cursor`, or the first page. Returns the unsubscribe function. */
export type WatchPage<Item> = (cursor: Item | null, observer: Observer<Item[]>) => () => void;

interface PagesState<Item> {
  pages: Item[][];
  requestedPageCount: number;
  error: Error | null;
}

/**
 * A list with one listener for each page. A page starts after the last item of the previous one,
 * and restarts when that item changes, so an insertion or a deletion leaves no gap.
 */
export class LivePages<Item extends { id: string }> {
  readonly store = createStore<PagesState<Item>>(() => ({
    pages: [],
    requestedPageCount: 1,
    error: null,
  }));
  private readonly listeners: { cursorId: string | null; unsubscribe: () => void }[] = [];
  private watchPage: WatchPage<Item> | null = null;

  constructor(private readonly pageSize: number) {}

  start(watchPage: WatchPage<Item>): void {
    this.watchPage = watchPage;
    this.store.setState({ error: null });
    this.updateListeners();
  }

  /** Detaches the listeners and keeps the pages. */
  stop(): void {
    this.watchPage = null;
    this.detachListenersFrom(0);
  }

  requestNextPage(): void {
    this.store.setState(({ pages }) => ({ requestedPageCount: pages.length + 1 }));
    this.updateListeners();
  }

  private updateListeners(): void {
    const { watchPage } = this;
    if (!watchPage) return;
    const { pages, requestedPageCount } = this.store.getState();
    const lastItems = pages.flatMap((page) => page.slice(this.pageSize - 1));
    const cursors = [null, ...lastItems].slice(0, requestedPageCount);
    this.detachListenersFrom(cursors.length);
    cursors.forEach((cursor, pageIndex) => {
      const cursorId = cursor?.id ?? null;
      if (this.listeners[pageIndex]?.cursorId === cursorId) return;
      this.listeners[pageIndex]?.unsubscribe();
      const unsubscribe = watchPage(cursor, {
        onData: (items) => this.setPage(pageIndex, items),
        onError: (error) => this.store.setState({ error }),
      });
      this.listeners[pageIndex] = { cursorId, unsubscribe };
    });
  }

  private setPage(pageIndex: number, items: Item[]): void {
    const { pages } = this.store.getState();
    const laterPages = items.length === this.pageSize ? pages.slice(pageIndex + 1) : [];
    this.store.setState({
      pages: [...pages.slice(0, pageIndex), items, ...laterPages],
      error: null,
    });
    this.updateListeners();
  }

  private detachListenersFrom(pageIndex: number): void {
    for (const { unsubscribe } of this.listeners.splice(pageIndex)) unsubscribe();
  }
}
