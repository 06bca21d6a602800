export const galas = `
create table promoters (
  id uuid primary key default gen_random_uuid(),
  user_id uuid unique references users on delete set null,
  federation text not null,
  iban text,
  account_holder text not null,
  address text not null default '',
  vat_number text not null default '',
  terms text not null default '',
  ticket_logo text references uploads,
  scanner_code text not null unique,
  approved_at timestamptz,
  created_at timestamptz not null
);

-- Every IBAN that a promoter ever saved: orders made with an earlier one are still paid to it.
create table promoter_ibans (
  promoter_id uuid not null references promoters on delete cascade,
  iban text not null,
  primary key (promoter_id, iban)
);

create table events (
  id uuid primary key default gen_random_uuid(),
  promoter_id uuid not null references promoters,
  name text not null,
  poster text references uploads,
  starts_at timestamptz not null,
  time_zone text not null,
  venue_name text not null,
  city text not null,
  country text not null,
  categories text[] not null,
  currency text not null,
  commission_percent numeric(4, 2) not null check (commission_percent between 0 and 50),
  vat_percent numeric(4, 2) not null check (vat_percent between 0 and 50),
  status text not null check (status in ('draft', 'published', 'cancelled')),
  tickets_on_sale boolean not null,
  version integer not null default 1,
  figures_version bigint not null default 1,
  first_published_at timestamptz,
  created_at timestamptz not null
);
create index on events (starts_at, id) where status = 'published';
create index on events (promoter_id, starts_at, id);

create table ticket_types (
  id uuid primary key default gen_random_uuid(),
  event_id uuid not null references events on delete cascade,
  position integer not null,
  name text not null,
  price_cents integer not null check (price_cents >= 0),
  capacity integer not null,
  hidden boolean not null default false,
  paused boolean not null default false,
  ordered boolean not null default false,
  sold integer not null default 0 check (sold >= 0),
  held integer not null default 0 check (held >= 0),
  scanned integer not null default 0 check (scanned >= 0),
  revenue_cents bigint not null default 0,
  constraint within_capacity check (sold + held <= capacity)
);
create index on ticket_types (event_id);
`;
