export const statements = `
create table bank_credits (
  id uuid primary key default gen_random_uuid(),
  promoter_id uuid not null references promoters on delete cascade,
  fingerprint text not null unique,
  booked_on date,
  amount_cents bigint not null check (amount_cents > 0),
  currency text not null,
  payer_name text not null,
  payer_iban text not null,
  description text not null,
  state text not null check (state in ('open', 'recorded', 'dismissed')),
  reason text check (reason is not null or state = 'recorded'),
  order_id uuid references orders check (order_id is not null or state <> 'recorded'),
  created_at timestamptz not null
);
create index on bank_credits (promoter_id, created_at, id) where state = 'open';
create index on bank_credits (order_id);
`;
