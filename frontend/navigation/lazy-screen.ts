import { lazy, type ComponentType } from 'react';

import { onceOnline } from '@/api/connection';
import { loadBackOfficeTexts } from '@/i18n/i18n';

type LazyScreens = typeof import('./lazy-screens');

/** A screen that a browser fetches only when someone opens it, which keeps a ticket buyer's first load small. */
export const lazyScreen = <Name extends keyof LazyScreens>(name: Name): LazyScreens[Name] =>
  lazy(async () => {
    const [screens] = await onceOnline(() => Promise.all([import('./lazy-screens'), loadBackOfficeTexts()]));
    return { default: screens[name] as ComponentType };
  }) as unknown as LazyScreens[Name];
