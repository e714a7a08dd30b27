/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Raise it when a stored shape changes, and migrate the older versions in decodeValue. */
const FORMAT_VERSION = 1;

export function encodeValue(value: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value });
}

export function decodeValue<Value>(text: string): Value {
  const { formatVersion, value } = JSON.parse(text) as { formatVersion: number; value: Value };
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(`Stored formatVersion=${formatVersion}; expected ${FORMAT_VERSION}.`);
  }
  return value;
}
