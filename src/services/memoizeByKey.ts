/** Memoises `createValue` by `formatKey`, keeping the `maxSize` most recently used values. */
export function memoizeByKey<Input, Value extends object>(
  formatKey: (input: Input) => string,
  createValue: (input: Input) => Value,
  maxSize = Infinity,
): (input: Input) => Value {
  const values = new Map<string, Value>();
  return (input) => {
    const key = formatKey(input);
    const value = values.get(key) ?? createValue(input);
    values.delete(key);
    values.set(key, value);
    if (values.size > maxSize) {
      const [oldestKey] = values.keys();
      values.delete(oldestKey);
    }
    return value;
  };
}
