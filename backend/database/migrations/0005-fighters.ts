export const fighters = `
create table passports (
  licence_number text primary key,
  first_name text not null,
  last_name text not null,
  birth_date date not null,
  gender text not null check (gender in ('m', 'f', 'x')),
  licence_valid_until date not null,
  medical_status text not null check (medical_status in ('valid', 'expired', 'missing')),
  updated_at timestamptz not null
);

create table bans (
  licence_number text not null references passports,
  starts_on date not null,
  ends_on date check (ends_on >= starts_on),
  reason text not null,
  primary key (licence_number, starts_on)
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
  -- The passport that the profile has proved to be its own.
  passport text constraint passport_taken unique references passports,
  created_at timestamptz not null
);

create table gym_members (
  gym_id uuid not null references gyms on delete cascade,
  fighter_id uuid not null references fighters on delete cascade,
  state text not null check (state in ('pending', 'active', 'removed')),
  joined_at timestamptz not null,
  primary key (gym_id, fighter_id)
);
create unique index one_gym_per_fighter on gym_members (fighter_id) where state <> 'removed';

create table fighter_photos (
  upload text primary key references uploads,
  fighter_id uuid not null references fighters on delete cascade,
  position integer not null
);
create index on fighter_photos (fighter_id);
`;
