import codes from './codes.json';
import documents from './documents.json';
import fields from './fields.json';
import notifications from './notifications.json';
import generalErrors from './errors/general.json';
import accountsErrors from './errors/accounts.json';
import galasErrors from './errors/galas.json';
import orderErrors from './errors/orders.json';
import statementsErrors from './errors/statements.json';
import filesErrors from './errors/files.json';
import doorErrors from './errors/door.json';
import notificationsErrors from './errors/notifications.json';
import fightersErrors from './errors/fighters.json';
import registryErrors from './errors/registry.json';
import gymsErrors from './errors/gyms.json';
import boardErrors from './errors/board.json';
import documentsErrors from './errors/documents.json';
import accountsMail from './mail/accounts.json';
import galasMail from './mail/galas.json';
import ordersMail from './mail/orders.json';
import notificationsMail from './mail/notifications.json';
import gymsMail from './mail/gyms.json';
import operatorsMail from './mail/operators.json';
import boardMail from './mail/board.json';

export default {
  codes,
  fields,
  notifications,
  documents,
  errors: {
    ...generalErrors,
    ...accountsErrors,
    ...galasErrors,
    ...orderErrors,
    ...statementsErrors,
    ...filesErrors,
    ...doorErrors,
    ...notificationsErrors,
    ...fightersErrors,
    ...registryErrors,
    ...gymsErrors,
    ...boardErrors,
    ...documentsErrors,
  },
  mail: {
    accounts: accountsMail,
    galas: galasMail,
    orders: ordersMail,
    notifications: notificationsMail,
    gyms: gymsMail,
    operators: operatorsMail,
    board: boardMail,
  },
};
