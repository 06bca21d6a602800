export const board = `
create table gala_matchmakers (
  id uuid primary key default gen_random_uuid(),
  event_id uuid not null references events on delete cascade,
  user_id uuid references users on delete cascade,
  invite_email text not null,
  state text not null check (state in ('invited', 'accepted', 'revoked')),
  created_at timestamptz not null,
  check (state <> 'accepted' or user_id is not null)
);
create index on gala_matchmakers (event_id);
create index on gala_matchmakers (user_id);

create table registrations (
  id uuid primary key default gen_random_uuid(),
  event_id uuid not null references events,
  -- Null once the fighter has deleted their account; orders still count for the gym.
  fighter_id uuid references fighters on delete set null,
  gym_id uuid not null references gyms,
  category text not null,
  class text not null,
  weight_tenths integer not null check (weight_tenths between 300 and 2000),
  state text not null check (state in ('entered', 'withdrawn', 'matched', 'confirmed', 'cancelled')),
  history jsonb not null,
  link_code text not null,
  song text references uploads,
  -- The one live bout that the fighter is in.
  match_id uuid check ((match_id is not null) = (state in ('matched', 'confirmed'))),
  -- Orders the fighters-wanted list, whose cursor must say nothing about the registration.
  listing_key text not null default md5(gen_random_uuid()::text),
  created_at timestamptz not null,
  constraint one_entry_per_gala unique (event_id, fighter_id),
  unique (event_id, link_code),
  unique (id, event_id, match_id)
);
create index on registrations (fighter_id);
create index on registrations (gym_id, event_id);
-- Answers the fighters-wanted filters without a visit to the table, over which a gala's entries lie scattered.
create index on registrations (event_id, category, class, weight_tenths) include (fighter_id, gym_id, listing_key)
  where state = 'entered';

create table matches (
  id uuid primary key default gen_random_uuid(),
  event_id uuid not null references events,
  red_reg_id uuid not null references registrations,
  blue_reg_id uuid not null references registrations check (blue_reg_id <> red_reg_id),
  category text not null,
  class text not null,
  max_weight_on boolean not null,
  match_weight_tenths integer not null,
  rounds integer not null,
  status text not null check (status in ('proposed', 'confirmed', 'cancelled')),
  created_at timestamptz not null,
  -- Both corners of a live bout must point back at it. A registration points at one bout, so no fighter is in two.
  live_id uuid check (live_id is not distinct from case when status <> 'cancelled' then id end),
  foreign key (red_reg_id, event_id, live_id) references registrations (id, event_id, match_id),
  foreign key (blue_reg_id, event_id, live_id) references registrations (id, event_id, match_id)
);
create index on matches (event_id);
create index on matches (red_reg_id);
create index on matches (blue_reg_id);

-- The paired fighters of whose block the promoter has been told.
create table blocked_notices (
  match_id uuid not null references matches,
  registration_id uuid not null,
  primary key (match_id, registration_id)
);
`;
