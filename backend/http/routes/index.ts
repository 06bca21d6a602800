import type { Routes } from '../api';
import { eventRoutes } from './events';
import { galaRoutes } from './galas';
import { pictureRoutes } from './pictures';
import { promoterRoutes } from './promoters';
import { serverRoutes } from './server';

export const routes: Routes[] = [
  // A line each, in alphabetical order.
  eventRoutes,
  galaRoutes,
  pictureRoutes,
  promoterRoutes,
  serverRoutes,
];
