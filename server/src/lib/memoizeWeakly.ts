/** Memoises `compute` by the identity of its argument. A result is released with its argument. */
export function memoizeWeakly<Key extends object, Result extends object | string>(
  compute: (key: Key) => Result,
): (key: Key) => Result {
  const resultByKey = new WeakMap<Key, Result>();
  return key => {
    let result = resultByKey.get(key);
    if (result === undefined) {
      result = compute(key);
      resultByKey.set(key, result);
    }
    return result;
  };
}
