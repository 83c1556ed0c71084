/** Settles like `promise`, or resolves with null once `timeoutMs` has passed. */
export function raceWithTimeout<T>(promise: Promise<T>, timeoutMs: number): Promise<T | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
