/** Returns a function that calls `buildValue` on its first call and then returns that value. */
export function createLazyGetter<Value extends object>(buildValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= buildValue());
}

/** Returns a function that calls `convertText` once for each distinct text. */
export function memoizeByText<Result>(
  convertText: (text: string) => Result,
): (text: string) => Result {
  const resultByText = new Map<string, Result>();
  return (text) => {
    const result = resultByText.get(text) ?? convertText(text);
    resultByText.set(text, result);
    return result;
  };
}
