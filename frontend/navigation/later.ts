import { lazy, type ComponentType } from 'react';

import { onceOnline } from '@/lib/connection';

type Later = typeof import('./later-screens');

/** A screen that a browser fetches only when someone opens it, which keeps a ticket buyer's first load small. */
export const later = <Name extends keyof Later>(name: Name): Later[Name] =>
  lazy(async () => ({
    default: (await onceOnline(() => import('./later-screens')))[name] as ComponentType,
  })) as unknown as Later[Name];
