const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === "object" && value !== null && !Array.isArray(value);

/** In a longer list there is no telling which item became which. */
const isLone = (value: unknown): value is [unknown] => Array.isArray(value) && value.length === 1;

const keysOf = (...objects: object[]) => [...new Set(objects.flatMap(Object.keys))];

/** Deep equality in which a field that is empty is the same as one that is absent. */
export function same(a: unknown, b: unknown): boolean {
  if (isObject(a) && isObject(b)) return keysOf(a, b).every((key) => same(a[key], b[key]));
  if (Array.isArray(a) && Array.isArray(b)) return a.length === b.length && a.every((item, at) => same(item, b[at]));
  return (a ?? "") === (b ?? "");
}

/** Lays my edits over the record as somebody else left it: what I did not touch takes their value. */
export function mergeEdits<T>(base: T, mine: T, theirs: T): T {
  if (same(base, mine)) return theirs;
  if (isLone(base) && isLone(mine) && isLone(theirs)) return [mergeEdits(base[0], mine[0], theirs[0])] as T;
  if (!isObject(base) || !isObject(mine) || !isObject(theirs)) return mine;
  return Object.fromEntries(
    keysOf(mine, theirs).map((key) => [key, mergeEdits(base[key], mine[key], theirs[key])]),
  ) as T;
}
