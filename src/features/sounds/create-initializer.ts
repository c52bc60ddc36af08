/** Returns a function that runs `initialize` once, or again after it has rejected. The returned promise never rejects. */
export function createInitializer(initialize: () => Promise<void>, onError: (error: unknown) => void): () => Promise<void> {
  let result: Promise<void> | undefined;
  return () => {
    result ??= initialize().catch((error: unknown) => {
      result = undefined;
      onError(error);
    });
    return result;
  };
}
