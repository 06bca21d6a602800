import type { Category, FightClass, MatchStatus, RegistrationState } from '@csm/contract/schemas/codes';
import type { Entrant } from '@csm/contract/schemas/registrations';
import type { ColumnType, Generated, Selectable } from 'kysely';

import type { Json, Moment, Version } from './columns';

/** What a corner of a cancelled bout keeps, whatever becomes of its registration. */
type CancelledCorner = Pick<Entrant, 'category' | 'class' | 'weightKg' | 'state'>;

export interface BoardTables {
  registrations: {
    id: Generated<string>;
    version: Version;
    eventId: string;
    fighterId: string | null;
    gymId: string;
    category: Category;
    class: FightClass;
    weightTenths: number;
    state: RegistrationState;
    history: Json<{ state: RegistrationState; at: string }[]>;
    linkCode: string;
    song: string | null;
    matchId: string | null;
    duplicate: Generated<boolean>;
    listingKey: Generated<string>;
    createdAt: Moment;
  };
  matches: {
    id: Generated<string>;
    version: Version;
    eventId: string;
    redRegId: string;
    blueRegId: string;
    category: Category;
    class: FightClass;
    maxWeightOn: boolean;
    matchWeightTenths: number;
    rounds: number;
    status: MatchStatus;
    createdAt: Moment;
    liveId: string | null;
    redAsCancelled: ColumnType<CancelledCorner | null, never, string>;
    blueAsCancelled: ColumnType<CancelledCorner | null, never, string>;
  };
  blockedNotices: { matchId: string; registrationId: string };
}

export type RegistrationRow = Selectable<BoardTables['registrations']>;
export type MatchRow = Selectable<BoardTables['matches']>;
