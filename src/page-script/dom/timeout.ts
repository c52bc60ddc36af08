/** Resolves with the result of `promise`, or with undefined after `timeoutMs`. */
export function waitWithTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result | undefined> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
