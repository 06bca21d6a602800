/** A field that someone else saved while the form was open. */
export interface Change {
  /** Its path in the form. */
  name: string;
  mine: unknown;
  theirs: unknown;
  /** Both changed it, each in their own way. The merged values hold `mine`. */
  clash: boolean;
}

/** Joins my edits of `base` with what someone else saved meanwhile, losing neither. */
export type Merge<Values> = (
  base: Values,
  mine: Values,
  theirs: Values,
) => { merged: Values; changes: Change[] };

export const same = (a: unknown, b: unknown): boolean =>
  JSON.stringify(a ?? null) === JSON.stringify(b ?? null);

export function mergeFields<Values extends object>(
  base: Values,
  mine: Values,
  theirs: Values,
): ReturnType<Merge<Values>> {
  const merged = { ...mine };
  const changes: Change[] = [];
  for (const name of Object.keys(theirs) as (keyof Values & string)[]) {
    const edited = !same(mine[name], base[name]);
    if (!edited) merged[name] = theirs[name];
    if (same(theirs[name], base[name])) continue;
    changes.push({
      name,
      mine: mine[name],
      theirs: theirs[name],
      clash: edited && !same(mine[name], theirs[name]),
    });
  }
  return { merged, changes };
}

/** Keeps what either side added, and drops what either side removed. */
export const mergeLists = <Item>(base: Item[], mine: Item[], theirs: Item[]): Item[] =>
  [...new Set([...theirs, ...mine])].filter(
    (item) => !base.includes(item) || (mine.includes(item) && theirs.includes(item)),
  );
