import type { Routes } from '../api';
import { boardRoutes } from './board';
import { eventRoutes } from './events';
import { galaRoutes } from './galas';
import { matchRoutes } from './matches';
import { pictureRoutes } from './pictures';
import { promoterRoutes } from './promoters';
import { registrationRoutes } from './registrations';
import { serverRoutes } from './server';

export const routes: Routes[] = [
  // A line each, in alphabetical order.
  boardRoutes,
  eventRoutes,
  galaRoutes,
  matchRoutes,
  pictureRoutes,
  promoterRoutes,
  registrationRoutes,
  serverRoutes,
];
