export const notifications = `
-- Written with the change that causes a message. It has no foreign key, so that writing it waits for nobody.
create table outbox (
  -- Only sorts the rows. It is no key, so a restored backup needs no sequence.
  id bigserial,
  user_id uuid not null,
  subject text not null,
  message jsonb not null,
  link text not null,
  only_by text check (only_by in ('push', 'email')),
  created_at timestamptz not null
);
-- A hall full of reminders goes last, so that it holds up no cancelled bout.
create index on outbox ((subject = 'event_reminder'), id);
create index on outbox (user_id);

create table notifications (
  user_id uuid not null references users on delete cascade,
  seq integer not null,
  subject text not null,
  message jsonb not null,
  link text not null,
  created_at timestamptz not null,
  read_at timestamptz,
  primary key (user_id, seq)
);
create index on notifications (user_id) where read_at is null;
create index on notifications (created_at);

create table notification_prefs (
  user_id uuid not null references users on delete cascade,
  subject text not null,
  push boolean not null,
  email boolean not null,
  primary key (user_id, subject)
);

-- Paid orders that a promoter has not heard of yet. A row is raised under its gala's lock.
create table payment_tallies (
  event_id uuid not null,
  channel text not null check (channel in ('push', 'email')),
  user_id uuid not null,
  orders integer not null,
  cents bigint not null,
  primary key (event_id, channel)
);

create table payment_pauses (
  user_id uuid not null,
  channel text not null check (channel in ('push', 'email')),
  ends_at timestamptz not null,
  primary key (user_id, channel)
);

create table reminded (
  event_id uuid not null,
  gala_day date not null,
  user_id uuid not null,
  primary key (event_id, user_id, gala_day)
);

-- Signs unsubscribe links. They must outlive every session, and work in every process.
alter table installation add column link_key text not null default gen_random_uuid()::text || gen_random_uuid()::text;
`;
