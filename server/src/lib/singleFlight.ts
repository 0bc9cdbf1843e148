/** Returns a function that gives concurrent callers with the same `key` the result of one `task`. */
export function createSingleFlight<Result>() {
  const pendingByKey = new Map<string, Promise<Result>>();

  return (key: string, task: () => Promise<Result>): Promise<Result> => {
    const pending = pendingByKey.get(key) ?? task().finally(() => pendingByKey.delete(key));
    pendingByKey.set(key, pending);
    return pending;
  };
}
