import { fold } from '@csm/contract/rules/folding';
import type { Board } from '@csm/contract/schemas/board';
import type { Bout } from '@csm/contract/schemas/matches';
import type { Entrant } from '@csm/contract/schemas/registrations';

export type BoardView = 'fighters' | 'unpaired' | 'bouts';

export type BoardRow = { key: string } & (
  | { kind: 'division'; first: Entrant; count: number }
  | { kind: 'fighter'; entrant: Entrant; opponent?: Entrant }
  | { kind: 'bout'; bout: Bout }
);

/** The board as one flat list, with a heading before each category and class. */
export function boardRows({ registrations, matches }: Board, view: BoardView, search = ''): BoardRow[] {
  const searchText = fold(search);
  const found = ({ name, gymName }: Entrant): boolean =>
    !searchText || fold(`${name ?? ''} ${gymName}`).includes(searchText);
  if (view === 'bouts') {
    return matches
      .filter(({ red, blue }) => found(red) || found(blue))
      .map((bout) => ({ kind: 'bout', key: bout.id, bout }));
  }

  const opponents = new Map(
    matches.flatMap(({ red, blue }) => [[red.id, blue] as const, [blue.id, red] as const]),
  );
  const rows: BoardRow[] = [];
  let heading: Extract<BoardRow, { kind: 'division' }> | undefined;
  for (const entrant of registrations) {
    if (!found(entrant) || (view === 'unpaired' && entrant.matchId)) continue;
    const key = `${entrant.category} ${entrant.class}`;
    if (heading?.key !== key) {
      heading = { kind: 'division', key, first: entrant, count: 0 };
      rows.push(heading);
    }
    heading.count += 1;
    rows.push({ kind: 'fighter', key: entrant.id, entrant, opponent: opponents.get(entrant.id) });
  }
  return rows;
}
