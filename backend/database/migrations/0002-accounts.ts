export const accounts = `
create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null constraint email_taken unique,
  email_verified boolean not null default false,
  pending_email text,
  password_hash text not null,
  display_name text not null default '',
  language text not null check (language in ('en', 'nl', 'de', 'fr', 'it')),
  roles text[] not null default '{}' check (roles <@ '{fighter,gym_manager,promoter,matchmaker}'),
  main_role text check (main_role is null or main_role = any (roles)),
  created_at timestamptz not null
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  device text not null,
  -- All refresh tokens of a session start alike, so an old one is recognised without being kept.
  family_digest text not null unique,
  refresh_digest text not null,
  previous_digest text,
  rotation_salt text,
  refreshed_at timestamptz not null,
  created_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (refreshed_at);

-- Several per session: each browser tab holds its own.
create table access_tokens (
  digest text primary key,
  session_id uuid not null references sessions on delete cascade,
  expires_at timestamptz not null
);
create index on access_tokens (session_id);
create index on access_tokens (expires_at);

create table mailed_tokens (
  digest text primary key,
  purpose text not null check (purpose in ('verify', 'reset', 'move')),
  user_id uuid not null references users on delete cascade,
  sent_to text not null,
  expires_at timestamptz not null
);
create index on mailed_tokens (user_id);
create index on mailed_tokens (expires_at);

-- By address, not by account, so that an unknown address is throttled like a known one.
create table wrong_passwords (
  email_digest text not null,
  source text not null,
  failures integer not null,
  wait_until timestamptz,
  last_at timestamptz not null,
  primary key (email_digest, source)
);
create index on wrong_passwords (last_at);

create table known_networks (
  user_id uuid not null references users on delete cascade,
  network text not null,
  last_at timestamptz not null,
  primary key (user_id, network)
);
create index on known_networks (last_at);

create table uploads (
  name text primary key,
  owner_id uuid references users on delete set null,
  public boolean not null,
  created_at timestamptz not null
);
create index on uploads (owner_id);
`;
