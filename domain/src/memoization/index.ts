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

/** Returns a function that calls `convertObject` once for each object, which must not be mutated. */
export function memoizeByIdentity<Input extends object, Result>(
  convertObject: (input: Input) => Result,
): (input: Input) => Result {
  const resultByInput = new WeakMap<Input, Result>();
  return (input) => {
    const result = resultByInput.get(input) ?? convertObject(input);
    resultByInput.set(input, result);
    return result;
  };
}
