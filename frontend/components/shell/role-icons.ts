import type { Role } from '@csm/contract/schemas/codes';

import type { IconName } from '@/components/common';

export const roleIcons: Record<Role, IconName> = {
  fighter: 'sports-mma',
  gym_manager: 'fitness-center',
  promoter: 'stadium',
  matchmaker: 'view-kanban',
};
