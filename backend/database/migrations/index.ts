import { groundwork } from './0001-groundwork';
import { accounts } from './0002-accounts';
import { galas } from './0003-galas';
import { gyms } from './0004-gyms';
import { fighters } from './0005-fighters';
import { board } from './0006-board';
import { sales } from './0007-sales';
import { notifications } from './0008-notifications';
import { statements } from './0009-statements';
import { invitations } from './0010-invitations';
import { invoices } from './0011-invoices';
import { operations } from './0012-operations';
import { holds } from './0013-holds';
import { slices } from './0014-slices';
import { registryImports } from './0015-registry-imports';
import { mail } from './0016-mail';
import { sessions } from './0017-sessions';
import { idempotency } from './0018-idempotency';
import { versions } from './0019-versions';
import { history } from './0020-history';
import { endedLinks } from './0022-accounts';
import { payments } from './0023-payments';
import { memberships } from './0024-memberships';
import { bankLayouts } from './0025-bank-layouts';
import { credits } from './0026-credits';
import { books } from './0027-books';

/** Applied in the order of their names. A released one never changes: add the next. */
export const migrations: Record<string, string> = {
  '0001-groundwork': groundwork,
  '0002-accounts': accounts,
  '0003-galas': galas,
  '0004-gyms': gyms,
  '0005-fighters': fighters,
  '0006-board': board,
  '0007-sales': sales,
  '0008-notifications': notifications,
  '0009-statements': statements,
  '0010-invitations': invitations,
  '0011-invoices': invoices,
  '0012-operations': operations,
  '0013-holds': holds,
  '0014-slices': slices,
  '0015-registry-imports': registryImports,
  '0016-mail': mail,
  '0017-sessions': sessions,
  '0018-idempotency': idempotency,
  '0019-versions': versions,
  '0020-history': history,
  '0022-accounts': endedLinks,
  '0023-payments': payments,
  '0024-memberships': memberships,
  '0025-bank-layouts': bankLayouts,
  '0026-credits': credits,
  '0027-books': books,
};
