/** Caches `compute` for as long as its argument is reachable. The argument must not be mutated. */
export function memoizeByReference<Key extends object, Value extends object>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key) => {
    const cachedValue = cache.get(key);
    if (cachedValue) return cachedValue;
    const value = compute(key);
    cache.set(key, value);
    return value;
  };
}

/** Like `memoizeByReference` with a further `variant` key, of which only the latest is cached. */
export function createLatestVariantCache<Value extends object>() {
  const cache = new WeakMap<object, { variant: string | number; value: Value }>();
  return (key: object, variant: string | number, compute: () => Value): Value => {
    const entry = cache.get(key);
    const value = entry?.variant === variant ? entry.value : compute();
    cache.set(key, { variant, value });
    return value;
  };
}
