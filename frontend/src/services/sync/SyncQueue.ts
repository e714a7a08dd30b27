import { MINUTE_MS, SECOND_MS } from '@fuelmark/domain/dates';
import { AppError, type ErrorReason } from '@fuelmark/domain/errors';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AccountStorage } from '../storage/AccountStorage';
import { createTaskSerializer } from '../storage/createTaskSerializer';
import type { QueuedChange, QueueItem } from './queueItem';

const STORAGE_PREFIX = 'queue/';
const MAX_RETRY_DELAY_MS = MINUTE_MS;

/** Failures that repeating the same request cannot fix. */
const REFUSAL_REASONS: readonly ErrorReason[] = [
  'permissionDenied',
  'invalidInput',
  'photoMissing',
];

interface QueueState {
  items: readonly QueueItem[];
}

/** One account's unsent changes. Each is stored before it is sent, and removed after the reply. */
export class SyncQueue {
  readonly store: StoreApi<QueueState>;
  private readonly runUpdate = createTaskSerializer();
  private readonly runFlush = createTaskSerializer();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isStopped = false;

  constructor(
    private readonly storage: AccountStorage,
    private readonly sendChange: (change: QueuedChange) => Promise<void>,
  ) {
    const items = storage
      .readValues<QueueItem>(STORAGE_PREFIX)
      .sort((first, second) => first.sequence - second.sequence);
    this.store = createStore<QueueState>(() => ({ items }));
  }

  findItem(key: string): QueueItem | undefined {
    return this.store.getState().items.find((item) => item.key === key);
  }

  /** Resolves once the change is stored. `buildChange` receives the item that it replaces. */
  async enqueueChange(
    key: string,
    buildChange: (replaced?: QueueItem) => QueuedChange,
  ): Promise<void> {
    await this.runUpdate(() => this.appendItem(key, buildChange(this.findItem(key)), null));
    void this.flush();
  }

  async retryItem(item: QueueItem): Promise<void> {
    await this.updateIfCurrent(item, () => this.appendItem(item.key, item, null));
    await this.flush();
  }

  removeItem(item: QueueItem): Promise<void> {
    return this.updateIfCurrent(item, async () => {
      await this.storage.removeValue(STORAGE_PREFIX + item.key);
      this.store.setState(({ items }) => ({ items: items.filter((other) => other !== item) }));
    });
  }

  /** Sends the pending items. Never rejects: after a transient failure it retries with backoff. */
  flush(): Promise<void> {
    return this.runFlush(async () => {
      clearTimeout(this.retryTimer);
      try {
        for (let item = this.findNextItem(); item; item = this.findNextItem()) {
          await this.sendItem(item);
        }
        this.failureCount = 0;
      } catch {
        this.scheduleRetry();
      }
    });
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  /** Records go first, so that a slow or failing photo upload does not hold back a log. */
  private findNextItem(): QueueItem | undefined {
    if (this.isStopped) return undefined;
    const pendingItems = this.store.getState().items.filter((item) => item.refusal === null);
    return pendingItems.find((item) => item.kind === 'record') ?? pendingItems[0];
  }

  private async sendItem(item: QueueItem): Promise<void> {
    try {
      await this.sendChange(item);
    } catch (error) {
      // After sign-out, a request in flight is denied for lack of a token, not for its content.
      if (this.isStopped || !(error instanceof AppError) || !REFUSAL_REASONS.includes(error.reason))
        throw error;
      return this.updateIfCurrent(item, () => this.appendItem(item.key, item, error.reason));
    }
    await this.removeItem(item);
  }

  private scheduleRetry(): void {
    if (this.isStopped) return;
    const delayMs = Math.min(MAX_RETRY_DELAY_MS, SECOND_MS * 2 ** this.failureCount);
    this.failureCount += 1;
    this.retryTimer = setTimeout(() => this.flush(), delayMs);
  }

  /** Skips `update` when a newer change replaced `item` while it was in flight. */
  private updateIfCurrent(item: QueueItem, update: () => Promise<void>): Promise<void> {
    return this.runUpdate(async () => {
      if (this.findItem(item.key) === item) await update();
    });
  }

  private async appendItem(
    key: string,
    change: QueuedChange,
    refusal: ErrorReason | null,
  ): Promise<void> {
    const { items } = this.store.getState();
    const item = { ...change, key, refusal, sequence: (items.at(-1)?.sequence ?? 0) + 1 };
    await this.storage.writeValue(STORAGE_PREFIX + key, item);
    this.store.setState({ items: [...items.filter((other) => other.key !== key), item] });
  }
}
