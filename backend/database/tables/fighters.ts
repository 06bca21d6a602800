import type { FightClass, FightStyle, Gender } from '@csm/contract/schemas/codes';
import type { Generated } from 'kysely';

import type { Day, Moment } from './columns';

interface Person {
  firstName: string;
  lastName: string;
  birthDate: Day;
  gender: Gender;
}

export interface FighterTables {
  passports: Person & {
    licenceNumber: string;
    licenceValidUntil: Day;
    medicalStatus: 'valid' | 'expired' | 'missing';
    updatedAt: Moment;
  };
  bans: { licenceNumber: string; startsOn: Day; endsOn: Day | null; reason: string };
  fighters: Person & {
    id: Generated<string>;
    userId: string | null;
    weightTenths: number | null;
    class: FightClass | null;
    style: FightStyle | null;
    licenceNumber: Generated<string>;
    vaNumber: Generated<string>;
    passport: string | null;
    createdAt: Moment;
  };
  gymMembers: { gymId: string; fighterId: string; state: 'pending' | 'active' | 'removed'; joinedAt: Moment };
  fighterPhotos: { upload: string; fighterId: string; position: number };
}
