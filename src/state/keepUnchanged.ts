import isEqual from 'fast-deep-equal';

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

const idOf = (item: unknown): unknown => (isObject(item) ? item.id : item);

/**
 * Plain data equal to `fresh`, made of `old`'s parts wherever they are the same, so that memoized
 * rows don't redraw. Records in a list are matched by id, since a new one moves the rest down.
 */
export function keepUnchanged<T>(old: unknown, fresh: T): T {
  if (isEqual(old, fresh)) return old as T;
  if (Array.isArray(fresh)) {
    if (!Array.isArray(old)) return fresh;
    const known = new Map(old.map((item) => [idOf(item), item]));
    return fresh.map((item) => keepUnchanged(known.get(idOf(item)), item)) as T;
  }
  if (!isObject(old) || !isObject(fresh)) return fresh;
  return Object.fromEntries(
    Object.entries(fresh).map(([name, part]) => [name, keepUnchanged(old[name], part)]),
  ) as T;
}
