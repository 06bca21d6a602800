export const fighters = `
create table registry_updates (
  one boolean primary key default true check (one),
  updated_at timestamptz not null
);

-- Licence numbers in the registry are folded by licenceKey.
create table passports (
  licence_number text primary key,
  first_name text not null,
  last_name text not null,
  birth_date date not null,
  gender text not null check (gender in ('m', 'f', 'x')),
  licence_valid_until date not null,
  medical_status text not null check (medical_status in ('valid', 'expired', 'missing'))
);

create table bans (
  licence_number text not null references passports,
  starts_on date not null,
  ends_on date check (ends_on >= starts_on),
  reason text not null,
  primary key (licence_number, starts_on)
);

create table official_results (
  id uuid not null default gen_random_uuid(),
  licence_number text not null references passports,
  date date not null,
  opponent_key text not null,
  opponent_name text not null,
  event_name text not null,
  result text not null check (result in ('win', 'loss', 'draw', 'nc')),
  method text not null,
  primary key (licence_number, date, opponent_key)
);

create table undone_claims (
  user_id uuid not null references users on delete cascade,
  licence_number text not null references passports,
  primary key (user_id, licence_number)
);

create table fighters (
  id uuid primary key default gen_random_uuid(),
  user_id uuid unique references users on delete set null,
  first_name text not null,
  last_name text not null,
  birth_date date not null,
  gender text not null check (gender in ('m', 'f', 'x')),
  weight_tenths integer check (weight_tenths between 300 and 2000),
  class text,
  style text,
  licence_number text not null default '',
  va_number text not null default '',
  -- The licence that the profile names, and the passport that it has proved to be its own.
  named_licence text not null default '',
  passport text constraint passport_taken unique references passports,
  imported_by uuid references gyms on delete set null,
  created_at timestamptz not null
);
-- A fighters-wanted filter that few people fit starts from them, and not from every entry.
create index on fighters (gender, birth_date);
create index on fighters (birth_date);
create index on fighters (named_licence) where passport is null;
create index on fighters (imported_by) where imported_by is not null;

create table own_records (
  id uuid primary key default gen_random_uuid(),
  fighter_id uuid not null references fighters on delete cascade,
  date date not null,
  opponent_name text not null,
  event_name text not null,
  result text not null check (result in ('win', 'loss', 'draw', 'nc')),
  method text not null
);
create index on own_records (fighter_id);

create table gym_members (
  gym_id uuid not null references gyms on delete cascade,
  fighter_id uuid not null references fighters on delete cascade,
  state text not null check (state in ('pending', 'active', 'removed')),
  joined_at timestamptz not null,
  primary key (gym_id, fighter_id)
);
create index on gym_members (fighter_id);
create unique index one_gym_per_fighter on gym_members (fighter_id) where state <> 'removed';

create table fighter_photos (
  upload text primary key references uploads,
  fighter_id uuid not null references fighters on delete cascade,
  position integer not null
);
create index on fighter_photos (fighter_id);
`;
