import type { Subject } from '@csm/contract/schemas/codes';

import type { IconName } from '@/components/common';
import type { Tone } from '@/components/theme';

export const subjectStyles: Record<Subject, { icon: IconName; tone: Tone }> = {
  new_match: { icon: 'sports-mma', tone: 'info' },
  bout_cancelled: { icon: 'event-busy', tone: 'danger' },
  registration_confirmed: { icon: 'how-to-reg', tone: 'accent' },
  payment: { icon: 'payments', tone: 'accent' },
  event_reminder: { icon: 'alarm', tone: 'info' },
  fighter_joined: { icon: 'group-add', tone: 'accent' },
  suspension: { icon: 'gavel', tone: 'warning' },
};
