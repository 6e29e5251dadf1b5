/**
 * Runs at most one computation per key at a time. Calls that arrive meanwhile share the next
 * computation, never the running one, whose snapshot may predate a write that they have seen.
 */
export function createCoalescer<Result>() {
  const running = new Map<string, Promise<Result>>();
  const queued = new Map<string, Promise<Result>>();

  return function coalesce(key: string, compute: () => Promise<Result>): Promise<Result> {
    function startComputation() {
      queued.delete(key);
      const result = compute().finally(() => running.delete(key));
      running.set(key, result);
      return result;
    }

    const next = queued.get(key) ?? running.get(key)?.then(startComputation, startComputation);
    if (!next) {
      return startComputation();
    }
    queued.set(key, next);
    return next;
  };
}
