import { accountEndpoints } from './account';
import { authEndpoints } from './auth';
import { boardEndpoints } from './board';
import { boxEndpoints } from './boxes';
import { creditEndpoints } from './credits';
import { demoEndpoints } from './demo';
import { documentEndpoints } from './documents';
import { doorEndpoints } from './door';
import { eventEndpoints } from './events';
import { fighterEndpoints } from './fighters';
import { galaEndpoints } from './galas';
import { gymEndpoints } from './gyms';
import { holdEndpoints } from './holds';
import { invitationEndpoints } from './invitations';
import { liveEndpoints } from './live';
import { matchEndpoints } from './matches';
import { notificationEndpoints } from './notifications';
import { orderEndpoints } from './orders';
import { pictureEndpoints } from './pictures';
import { promoterEndpoints } from './promoters';
import { registrationEndpoints } from './registrations';
import { registryEndpoints } from './registry';
import { reportEndpoints } from './reports';
import { rosterEndpoints } from './roster';
import { serverEndpoints } from './server';
import { statementEndpoints } from './statements';

/** Every call of the API, by its method and its path under `/api`. The app takes only types from it. */
export const endpoints = {
  ...accountEndpoints,
  ...authEndpoints,
  ...boardEndpoints,
  ...boxEndpoints,
  ...creditEndpoints,
  ...demoEndpoints,
  ...documentEndpoints,
  ...doorEndpoints,
  ...eventEndpoints,
  ...fighterEndpoints,
  ...galaEndpoints,
  ...gymEndpoints,
  ...holdEndpoints,
  ...invitationEndpoints,
  ...liveEndpoints,
  ...matchEndpoints,
  ...notificationEndpoints,
  ...orderEndpoints,
  ...pictureEndpoints,
  ...promoterEndpoints,
  ...registrationEndpoints,
  ...registryEndpoints,
  ...reportEndpoints,
  ...rosterEndpoints,
  ...serverEndpoints,
  ...statementEndpoints,
};
