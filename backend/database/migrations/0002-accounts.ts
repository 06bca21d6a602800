export const accounts = `
create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null constraint email_taken unique,
  email_verified boolean not null default false,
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
  access_digest text not null unique,
  access_expires_at timestamptz not null,
  created_at timestamptz not null
);
create index on sessions (user_id);

create table uploads (
  name text primary key,
  owner_id uuid references users on delete set null,
  public boolean not null,
  created_at timestamptz not null
);
create index on uploads (owner_id);
`;
