export const memberships = `
create table memberships (
  id uuid primary key default gen_random_uuid(),
  role text not null check (role in ('gym_manager', 'matchmaker', 'manager', 'cashier')),
  gym_id uuid references gyms on delete cascade,
  event_id uuid references events on delete cascade,
  promoter_id uuid references promoters on delete cascade,
  user_id uuid references users on delete cascade,
  invite_email text not null,
  state text not null check (state in ('invited', 'accepted', 'revoked')),
  mail_new_gala boolean not null default true,
  mail_fighters_wanted boolean not null default true,
  -- A team member's own, so that it ends with the membership.
  scanner_code text unique,
  created_at timestamptz not null,
  check (state <> 'accepted' or user_id is not null),
  check ((gym_id is not null) = (role = 'gym_manager')),
  check ((event_id is not null) = (role = 'matchmaker')),
  check ((promoter_id is not null) = (role in ('manager', 'cashier'))),
  check ((scanner_code is not null) = (promoter_id is not null and state = 'accepted'))
);

-- The ids stay, since mailed links and queued mails name them.
insert into memberships (id, role, gym_id, user_id, invite_email, state, mail_new_gala, mail_fighters_wanted, created_at)
select id, 'gym_manager', gym_id, user_id, invite_email, state, mail_new_gala, mail_fighters_wanted, created_at
from gym_managers;
insert into memberships (id, role, event_id, user_id, invite_email, state, created_at)
select id, 'matchmaker', event_id, user_id, invite_email, state, created_at from gala_matchmakers;
drop table gym_managers, gala_matchmakers;

create index on memberships (gym_id);
create index on memberships (event_id);
create index on memberships (promoter_id);
create index on memberships (user_id);
create unique index one_invitation on memberships (coalesce(gym_id, event_id, promoter_id), invite_email)
  where state = 'invited';
create unique index one_membership on memberships (coalesce(gym_id, event_id, promoter_id), user_id)
  where state = 'accepted';

alter table invitation_tokens drop column role;
`;
