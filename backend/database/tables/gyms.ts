import type { Generated } from 'kysely';

import type { Day, Moment, Version } from './columns';

export interface GymTables {
  gyms: {
    id: Generated<string>;
    version: Version;
    name: string;
    searchName: Generated<string>;
    logo: string | null;
    address: string;
    contactPhone: Generated<string>;
    contactEmail: string;
    certifiedUntil: Day | null;
    createdAt: Moment;
  };
}
