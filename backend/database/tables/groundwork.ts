import type { Generated } from 'kysely';

import type { Mode } from '../../support/settings';
import type { Moment } from './columns';

export interface GroundworkTables {
  installation: { one: Generated<true>; mode: Mode; sampled: Generated<boolean>; linkKey: Generated<string> };
  throttles: { key: string; used: number; resetsAt: Moment };
  backupState: {
    one: Generated<true>;
    lastGoodAt: Moment | null;
    failure: string | null;
    missingUploads: Generated<string[]>;
  };
}
