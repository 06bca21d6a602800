import codes from './codes.json';
import fields from './fields.json';
import account from './screens/account.json';
import auth from './screens/auth.json';
import boxes from './screens/boxes.json';
import checkout from './screens/checkout.json';
import common from './screens/common.json';
import events from './screens/events.json';
import inbox from './screens/inbox.json';
import orders from './screens/orders.json';
import promoter from './screens/promoter.json';
import reports from './screens/reports.json';

export default {
  codes,
  fields,
  common,
  auth,
  account,
  events,
  checkout,
  promoter,
  boxes,
  orders,
  inbox,
  reports,
};
