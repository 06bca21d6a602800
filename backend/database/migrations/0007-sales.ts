export const sales = `
create table orders (
  id uuid primary key,
  number text not null unique,
  event_id uuid not null references events,
  promoter_id uuid not null,
  user_id uuid references users on delete set null,
  channel text not null check (channel in ('online', 'box_office')),
  status text not null
    check (status in ('pending', 'paid', 'failed', 'cancelled', 'refunded', 'partially_refunded')),
  failure_reason text check ((failure_reason is not null) = (status = 'failed')),
  buyer_name text not null,
  buyer_email text not null,
  language text not null,
  secret text not null,
  search text not null,
  network text,
  lines jsonb not null,
  seats integer not null,
  total_cents bigint not null,
  received_cents bigint not null,
  refunded_cents bigint not null check (refunded_cents between 0 and total_cents),
  repaid_cents bigint not null,
  owed_cents bigint not null check (owed_cents between 0 and received_cents - repaid_cents),
  fighter_link_id uuid references registrations,
  gym_id uuid references gyms,
  iban text,
  account_holder text not null,
  due_at timestamptz not null,
  expires_at timestamptz not null,
  history jsonb not null,
  created_at timestamptz not null,
  paid_at timestamptz
);
create index on orders (event_id, created_at, id);
create index on orders (promoter_id, created_at, id);
create index on orders (promoter_id, status, created_at, id) where status <> 'paid';
create index on orders (promoter_id, created_at, id) where owed_cents > 0;
create index on orders (user_id, created_at, id) where user_id is not null;
create index on orders (buyer_email);
create index on orders (buyer_email) where status = 'pending' or total_cents = 0;
create index on orders (network) where network is not null;
create index on orders (expires_at) where status = 'pending';
-- Every search reads the whole list of entries that are not merged yet, so it is kept short.
create index on orders using gin (search gin_trgm_ops) with (gin_pending_list_limit = 2048);

create table tickets (
  id uuid primary key,
  order_id uuid not null references orders,
  event_id uuid not null,
  ticket_type_id uuid not null references ticket_types,
  position integer not null,
  code text not null,
  short_code text not null unique check (starts_with(code, short_code)),
  void boolean not null default false,
  scanned_at timestamptz,
  scan_id text,
  unique (order_id, position)
);

create table payments (
  id uuid primary key,
  order_id uuid not null references orders,
  amount_cents bigint not null check (amount_cents >= 0),
  method text not null check (method in ('transfer', 'cash', 'card', 'complimentary', 'simulated')),
  payer_name text,
  payer_iban text,
  created_at timestamptz not null
);
create index on payments (order_id);

create table refunds (
  id uuid primary key,
  order_id uuid not null references orders,
  amount_cents bigint not null check (amount_cents > 0),
  lines jsonb not null,
  created_at timestamptz not null,
  sent_at timestamptz
);
create index on refunds (order_id);

create table idempotency_keys (
  key text constraint key_taken primary key,
  fingerprint text not null,
  order_id uuid not null,
  created_at timestamptz not null
);
create index on idempotency_keys (created_at);

alter table ticket_types add column refunded_cents bigint not null default 0;

create table sales_by_minute (
  event_id uuid not null references events,
  minute timestamptz not null,
  tickets integer not null,
  revenue_cents bigint not null,
  primary key (event_id, minute)
);

create table sales_by_day (
  event_id uuid not null references events,
  day date not null,
  tickets integer not null,
  revenue_cents bigint not null,
  primary key (event_id, day)
);

create table sales_by_link (
  event_id uuid not null references events,
  fighter_link_id uuid not null references registrations,
  gym_id uuid not null references gyms,
  tickets integer not null,
  revenue_cents bigint not null,
  primary key (event_id, fighter_link_id, gym_id)
);
create index on sales_by_link (gym_id);
`;
