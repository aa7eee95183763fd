export function isJsonObject(value: unknown): value is Readonly<Record<string, unknown>> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function listChildren(expected: object, path: string): [key: string, path: string][] {
  return Object.keys(expected).map((key) => {
    if (Array.isArray(expected)) return [key, `${path}[${key}]`];
    return [key, path ? `${path}.${key}` : key];
  });
}

/**
 * Returns the path of the first value of `expected` that `actual` lacks, such as "hands[2].action",
 * or null if there is none. Key order and extra keys are ignored, and a missing key equals null.
 */
export function findDifferingPath(expected: unknown, actual: unknown, path = ''): string | null {
  if (typeof expected !== 'object' || expected === null) {
    return (expected ?? null) === (actual ?? null) ? null : path;
  }
  const hasSameShape = Array.isArray(expected)
    ? Array.isArray(actual) && actual.length === expected.length
    : isJsonObject(actual);
  if (!hasSameShape) return path;

  for (const [key, childPath] of listChildren(expected, path)) {
    const actualChild = Reflect.get(actual as object, key);
    const differingPath = findDifferingPath(Reflect.get(expected, key), actualChild, childPath);
    if (differingPath !== null) return differingPath;
  }
  return null;
}
