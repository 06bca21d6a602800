import codes from './codes.json';
import fields from './fields.json';
import account from './screens/account.json';
import auth from './screens/auth.json';
import bankFiles from './screens/bank-files.json';
import board from './screens/board.json';
import boxes from './screens/boxes.json';
import checkout from './screens/checkout.json';
import common from './screens/common.json';
import demo from './screens/demo.json';
import door from './screens/door.json';
import events from './screens/events.json';
import fighter from './screens/fighter.json';
import galas from './screens/galas.json';
import gym from './screens/gym.json';
import inbox from './screens/inbox.json';
import operator from './screens/operator.json';
import orders from './screens/orders.json';
import promoter from './screens/promoter.json';
import reports from './screens/reports.json';
import statements from './screens/statements.json';

export default {
  codes,
  fields,
  common,
  auth,
  account,
  events,
  checkout,
  galas,
  promoter,
  boxes,
  orders,
  statements,
  inbox,
  fighter,
  gym,
  board,
  bankFiles,
  operator,
  reports,
  door,
  demo,
};
