export const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/** The fields that differ from any earlier version: the one that a form opened with, or one that it may have saved. */
export const changesSince = <Fields extends object>(earlier: readonly Partial<Fields>[], latest: Fields) =>
  Object.fromEntries(
    Object.entries(latest).filter(([field, value]) =>
      earlier.some((version) => !isSame(version[field as keyof Fields], value)),
    ),
  ) as Partial<Fields>;
