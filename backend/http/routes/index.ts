import type { Routes } from '../api';
import { accountRoutes } from './account';
import { authRoutes } from './auth';
import { boardRoutes } from './board';
import { eventRoutes } from './events';
import { galaRoutes } from './galas';
import { matchRoutes } from './matches';
import { liveRoutes } from './live';
import { notificationRoutes } from './notifications';
import { pictureRoutes } from './pictures';
import { promoterRoutes } from './promoters';
import { registrationRoutes } from './registrations';
import { serverRoutes } from './server';
import { unsubscribeRoutes } from './unsubscribe';

export const routes: Routes[] = [
  // A line each, in alphabetical order.
  accountRoutes,
  authRoutes,
  boardRoutes,
  eventRoutes,
  galaRoutes,
  matchRoutes,
  liveRoutes,
  notificationRoutes,
  pictureRoutes,
  promoterRoutes,
  registrationRoutes,
  serverRoutes,
  unsubscribeRoutes,
];
