function listWords(text: string): string[] {
  return (
    text
      .normalize('NFKC')
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/**
 * Returns the percentage of the words of `expectedText` that `actualText` has. It ignores case,
 * punctuation and order, and counts each occurrence once.
 */
export function measureWordRecall(expectedText: string, actualText: string): number {
  const unusedCounts = new Map<string, number>();
  for (const word of listWords(actualText))
    unusedCounts.set(word, (unusedCounts.get(word) ?? 0) + 1);
  const expectedWords = listWords(expectedText);
  const foundWords = expectedWords.filter((word) => {
    const unusedCount = unusedCounts.get(word) ?? 0;
    unusedCounts.set(word, unusedCount - 1);
    return unusedCount > 0;
  });
  return (100 * foundWords.length) / expectedWords.length;
}
