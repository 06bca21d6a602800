export const sessions = `
-- Lets a device learn that its session was ended on purpose, and why. It names nobody, and so outlasts the account.
create table revoked_sessions (
  family_digest text primary key,
  reason text not null check (reason in ('signed_out', 'password_changed', 'account_deleted')),
  revoked_at timestamptz not null
);
create index on revoked_sessions (revoked_at);

-- Guest orders that have their account through their address alone, and lose it when that address is corrected.
create table claimed_orders (
  order_id uuid primary key references orders on delete cascade
);
`;
