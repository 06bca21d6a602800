import { lazy, type ComponentType } from 'react';

type Later = typeof import('./later-screens');

/** A screen that a browser fetches only when someone opens it, which keeps a ticket buyer's first load small. */
export const later = <Name extends keyof Later>(name: Name): Later[Name] =>
  lazy(async () => ({
    default: (await import('./later-screens'))[name] as ComponentType,
  })) as unknown as Later[Name];
