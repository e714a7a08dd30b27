import { AppError } from '@fuelmark/domain/errors';
import { createTaskSerializer } from './createTaskSerializer';
import { decodeValue, encodeValue, type KeyValueStorage } from './keyValueStorage';

const CACHE_PREFIX = 'cache/';

/** Removes every account's copies of server data. Unsent changes and drafts stay. */
export async function clearAccountCaches(storage: KeyValueStorage): Promise<void> {
  const cacheKeys = (await storage.getAllKeys()).filter((key) => key.includes(`/${CACHE_PREFIX}`));
  await Promise.all(cacheKeys.map((key) => storage.removeItem(key)));
}

/** One account's stored values. They are loaded once, so reads are synchronous. */
export class AccountStorage {
  private readonly runSerially = createTaskSerializer();
  private isClosed = false;

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
    private readonly textByKey: Map<string, string>,
  ) {}

  /** Rejects if any read fails: an unreadable queue must not be taken for an empty one. */
  static async open(storage: KeyValueStorage, userId: string): Promise<AccountStorage> {
    const prefix = `accounts/${userId}/`;
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
    const textByKey = new Map<string, string>();
    await Promise.all(
      keys.map(async (key) => {
        const text = await storage.getItem(key);
        if (text !== null) textByKey.set(key.slice(prefix.length), text);
      }),
    );
    return new AccountStorage(storage, prefix, textByKey);
  }

  readValue<Value>(key: string): Value | undefined {
    const text = this.textByKey.get(key);
    return text === undefined ? undefined : decodeValue<Value>(text);
  }

  readValues<Value>(keyPrefix: string): Value[] {
    return [...this.textByKey]
      .filter(([key]) => key.startsWith(keyPrefix))
      .map(([, text]) => decodeValue<Value>(text));
  }

  writeValue(key: string, value: unknown): Promise<void> {
    if (this.isClosed) return Promise.resolve();
    const text = encodeValue(value);
    return this.runWrite(async () => {
      if (this.textByKey.get(key) === text) return;
      await this.storage.setItem(this.prefix + key, text);
      this.textByKey.set(key, text);
    });
  }

  removeValue(key: string): Promise<void> {
    return this.removeValues((storedKey) => storedKey === key);
  }

  removeValues(shouldRemove: (key: string) => boolean): Promise<void> {
    return this.runWrite(async () => {
      for (const key of [...this.textByKey.keys()].filter(shouldRemove)) {
        await this.storage.removeItem(this.prefix + key);
        this.textByKey.delete(key);
      }
    });
  }

  readCache<Item>(name: string): Item[] {
    return this.readValue<Item[]>(CACHE_PREFIX + name) ?? [];
  }

  /** Stores the leading `items` that fit in `maxBytes`. A failure is ignored: the server has them. */
  async writeCache(name: string, items: readonly unknown[], maxBytes = Infinity): Promise<void> {
    const keptItems = [];
    let byteCount = 0;
    for (const item of items) {
      byteCount += JSON.stringify(item).length;
      if (byteCount > maxBytes) break;
      keptItems.push(item);
    }
    await this.writeValue(CACHE_PREFIX + name, keptItems).catch(() => {});
  }

  /** Ignores further writes, so that a late reply cannot restore what sign-out removed. */
  close(): void {
    this.isClosed = true;
  }

  private runWrite(write: () => Promise<void>): Promise<void> {
    return this.runSerially(write).catch((error: unknown) => {
      throw new AppError('storageFailed', String(error));
    });
  }
}
