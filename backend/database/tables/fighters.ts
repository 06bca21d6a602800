import type {
  FightClass,
  FightResult,
  FightStyle,
  Gender,
  MedicalStatus,
  MemberState,
} from '@csm/contract/schemas/codes';
import type { RegistryKind } from '@csm/contract/schemas/registry';
import type { Generated, Selectable } from 'kysely';

import type { Day, Moment, Version } from './columns';

interface Person {
  firstName: string;
  lastName: string;
  birthDate: Day;
  gender: Gender;
}

interface Fight {
  id: Generated<string>;
  date: Day;
  opponentName: string;
  eventName: string;
  result: FightResult;
  method: string;
}

export interface FighterTables {
  registryUpdates: { one: Generated<boolean>; updatedAt: Moment };
  registryImports: {
    id: Generated<string>;
    kind: RegistryKind;
    state: 'checking' | 'accepted' | 'refused';
    slicesLeft: number;
    changedAt: Moment;
  };
  registryImportRows: { importId: string; key: string; slice: number; row: number; entry: string };
  passports: Person & { licenceNumber: string; licenceValidUntil: Day; medicalStatus: MedicalStatus };
  bans: { licenceNumber: string; startsOn: Day; endsOn: Day | null; reason: string };
  officialResults: Fight & { licenceNumber: string; opponentKey: string };
  undoneClaims: { userId: string; licenceNumber: string };
  fighters: Person & {
    id: Generated<string>;
    version: Version;
    userId: string | null;
    weightTenths: number | null;
    class: FightClass | null;
    style: FightStyle | null;
    licenceNumber: Generated<string>;
    vaNumber: Generated<string>;
    namedLicence: Generated<string>;
    passport: string | null;
    formerPassport: string | null;
    importedBy: string | null;
    createdAt: Moment;
  };
  ownRecords: Fight & { fighterId: string };
  gymMembers: { gymId: string; fighterId: string; state: MemberState; joinedAt: Moment };
  fighterPhotos: { upload: string; fighterId: string; position: number };
}

export type FighterRow = Selectable<FighterTables['fighters']>;
