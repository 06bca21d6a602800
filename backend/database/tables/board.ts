import type { Category, FightClass, MatchStatus, RegistrationState } from '@csm/contract/schemas/codes';
import type { Generated, Selectable } from 'kysely';

import type { Json, Moment, Version } from './columns';
import type { Invited } from './gyms';

export interface BoardTables {
  galaMatchmakers: Invited & { eventId: string };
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
  };
  blockedNotices: { matchId: string; registrationId: string };
}

export type RegistrationRow = Selectable<BoardTables['registrations']>;
export type MatchRow = Selectable<BoardTables['matches']>;
