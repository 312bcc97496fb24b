// A schema drops or replaces what it cannot read. In a personal record that may be damage, or the
// work of a later release, and saving must destroy neither.
type Fields = Record<string, unknown>;

const hasFields = (value: unknown): value is Fields =>
  typeof value === "object" && value !== null && !Array.isArray(value);

function leavesOf(value: unknown, name = ""): string[] {
  if (Array.isArray(value)) return value.flatMap((entry) => leavesOf(entry, name));
  if (!hasFields(value)) return [`${name}=${String(value)}`];
  return Object.entries(value).flatMap(([field, inner]) => leavesOf(inner, field));
}

/** How many of the stored values did not come through the schema. */
export function countUnknown(stored: unknown, parsed: unknown): number {
  const known = new Set(leavesOf(parsed));
  return leavesOf(stored).filter((leaf) => !known.has(leaf)).length;
}

/** What to store for `next`: the change from `parsed`, applied to what was `stored`. */
export function keepUnknown(
  stored: unknown,
  parsed: unknown,
  next: unknown,
  idField?: string,
): unknown {
  if (idField && Array.isArray(stored) && Array.isArray(parsed) && Array.isArray(next)) {
    const idOf = (entry: unknown): unknown => (hasFields(entry) ? entry[idField] : undefined);
    const byId = (list: unknown[]): Map<unknown, unknown> =>
      new Map(list.map((entry) => [idOf(entry), entry]));
    const [storedById, parsedById, nextById] = [stored, parsed, next].map(byId);
    return [
      ...next.map((entry) =>
        keepUnknown(storedById.get(idOf(entry)), parsedById.get(idOf(entry)), entry),
      ),
      ...stored.filter((entry) => !parsedById.has(idOf(entry)) && !nextById.has(idOf(entry))),
    ];
  }
  if (hasFields(stored) && hasFields(parsed) && hasFields(next)) {
    const fields = Object.keys({ ...next, ...stored });
    return Object.fromEntries(
      fields.map((field) => [field, keepUnknown(stored[field], parsed[field], next[field])]),
    );
  }
  return JSON.stringify(next) === JSON.stringify(parsed) ? (stored ?? next) : next;
}
