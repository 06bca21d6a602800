export const gyms = `
create table gyms (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  search_name text not null default '',
  logo text references uploads,
  address text not null,
  contact_phone text not null default '',
  contact_email text not null,
  certified_until date,
  created_at timestamptz not null
);
create index on gyms (search_name, id);

create table gym_managers (
  id uuid primary key default gen_random_uuid(),
  gym_id uuid not null references gyms on delete cascade,
  user_id uuid references users on delete cascade,
  invite_email text not null,
  state text not null check (state in ('invited', 'accepted', 'revoked')),
  mail_new_gala boolean not null default true,
  mail_fighters_wanted boolean not null default true,
  created_at timestamptz not null,
  check (state <> 'accepted' or user_id is not null)
);
create index on gym_managers (gym_id);
create index on gym_managers (user_id);
`;
