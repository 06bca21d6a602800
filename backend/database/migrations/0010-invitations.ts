export const invitations = `
create unique index one_manager_invitation on gym_managers (gym_id, invite_email) where state = 'invited';
create unique index one_manager_seat on gym_managers (gym_id, user_id) where state = 'accepted';
create unique index one_matchmaker_invitation on gala_matchmakers (event_id, invite_email) where state = 'invited';
create unique index one_matchmaker_seat on gala_matchmakers (event_id, user_id) where state = 'accepted';

-- The role says whether the seat is a row of gym_managers or of gala_matchmakers.
create table invitation_tokens (
  digest text primary key,
  role text not null check (role in ('gym_manager', 'matchmaker')),
  seat_id uuid not null,
  expires_at timestamptz not null
);
create index on invitation_tokens (expires_at);
`;
