/** Returns a function that calls `buildValue` on its first call and then returns that value. */
export function createLazyGetter<Value extends object>(buildValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= buildValue());
}
