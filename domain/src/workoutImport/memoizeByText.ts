/** Every row of a workout repeats its date and names, so each distinct text is converted once. */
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
