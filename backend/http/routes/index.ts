import type { Routes } from '../api';
import { accountRoutes } from './account';
import { authRoutes } from './auth';
import { boardRoutes } from './board';
import { ownOrderRoutes } from './own-orders';
import { boxRoutes } from './boxes';
import { creditRoutes } from './credits';
import { documentRoutes } from './documents';
import { doorRoutes } from './door';
import { eventRoutes } from './events';
import { fighterRoutes } from './fighters';
import { galaRoutes } from './galas';
import { gymRoutes } from './gyms';
import { matchRoutes } from './matches';
import { holdRoutes } from './holds';
import { invitationRoutes } from './invitations';
import { liveRoutes } from './live';
import { notificationRoutes } from './notifications';
import { orderRoutes } from './orders';
import { pictureRoutes } from './pictures';
import { promoterRoutes } from './promoters';
import { registrationRoutes } from './registrations';
import { registryRoutes } from './registry';
import { reportRoutes } from './reports';
import { rosterRoutes } from './roster';
import { serverRoutes } from './server';
import { statementRoutes } from './statements';
import { unsubscribeRoutes } from './unsubscribe';

export const routes: Routes[] = [
  // A line each, in alphabetical order.
  accountRoutes,
  authRoutes,
  boardRoutes,
  boxRoutes,
  creditRoutes,
  documentRoutes,
  doorRoutes,
  eventRoutes,
  fighterRoutes,
  galaRoutes,
  gymRoutes,
  holdRoutes,
  matchRoutes,
  invitationRoutes,
  liveRoutes,
  notificationRoutes,
  orderRoutes,
  ownOrderRoutes,
  pictureRoutes,
  promoterRoutes,
  registrationRoutes,
  registryRoutes,
  reportRoutes,
  rosterRoutes,
  serverRoutes,
  statementRoutes,
  unsubscribeRoutes,
];
