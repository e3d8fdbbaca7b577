/** The list with `record` in place of the one that has its id, or added at the end. */
export function upsert<T extends { id: string }>(list: readonly T[], record: T): T[] {
  const index = list.findIndex(({ id }) => id === record.id);
  return index < 0 ? [...list, record] : list.map((each, at) => (at === index ? record : each));
}

export function sortBy<T>(
  list: readonly T[],
  key: (item: T) => string | number,
  order: 'asc' | 'desc' = 'asc',
): T[] {
  const sign = order === 'asc' ? 1 : -1;
  return list
    .map((item) => ({ item, rank: key(item) }))
    .sort((a, b) => (a.rank < b.rank ? -sign : a.rank > b.rank ? sign : 0))
    .map(({ item }) => item);
}

export function groupBy<T>(list: readonly T[], key: (item: T) => string): Map<string, [T, ...T[]]> {
  const groups = new Map<string, [T, ...T[]]>();
  for (const item of list) {
    const group = groups.get(key(item));
    if (group) group.push(item);
    else groups.set(key(item), [item]);
  }
  return groups;
}

export const indexById = <T extends { id: string }>(list: readonly T[]) =>
  new Map(list.map((each) => [each.id, each]));

export const withoutId = <T extends { id: string }>(list: readonly T[], id?: string) =>
  list.filter((each) => each.id !== id);

export const sumOf = <T>(list: readonly T[], value: (item: T) => number) =>
  list.reduce((sum, item) => sum + value(item), 0);

export const idsOf = (items: readonly { id: string }[]) => items.map(({ id }) => id);

export const inGroupsOf = <T>(size: number, list: readonly T[]) =>
  Array.from({ length: Math.ceil(list.length / size) }, (_, at) => list.slice(at * size, (at + 1) * size));
