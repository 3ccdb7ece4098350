import { splitPath } from './paths';

export type NonEmptyArray<Value> = [Value, ...Value[]];

/** Groups are in the order of their first values, and keep the order of `values`. */
export function groupBy<Value, Key>(
  values: Value[],
  getKey: (value: Value) => Key,
): Map<Key, NonEmptyArray<Value>> {
  const groups = new Map<Key, NonEmptyArray<Value>>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}

/** One group for each path depth, shallowest first. */
export function groupByDepth<Value>(values: Value[], getPath: (value: Value) => string): Value[][] {
  return [...groupBy(values, (value) => splitPath(getPath(value)).length)]
    .sort(([firstDepth], [secondDepth]) => firstDepth - secondDepth)
    .map(([, group]) => group);
}
