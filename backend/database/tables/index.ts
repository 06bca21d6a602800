import type { AccountTables } from './accounts';
import type { BankLayoutTables } from './bank-layouts';
import type { BoardTables } from './board';
import type { BookTables } from './books';
import type { FighterTables } from './fighters';
import type { GalaTables } from './galas';
import type { GroundworkTables } from './groundwork';
import type { GymTables } from './gyms';
import type { InvoiceTables } from './invoices';
import type { MembershipTables } from './memberships';
import type { NotificationTables } from './messages';
import type { OrderTables } from './orders';
import type { StatementTables } from './statements';

export interface Tables
  extends
    GroundworkTables,
    AccountTables,
    GalaTables,
    GymTables,
    MembershipTables,
    FighterTables,
    BoardTables,
    OrderTables,
    StatementTables,
    BankLayoutTables,
    InvoiceTables,
    BookTables,
    NotificationTables {}
