export const mail = `
alter table orders add column mail_refused_at timestamptz;
create index on orders (promoter_id, created_at, id) where mail_refused_at is not null;

alter table invitation_tokens rename column seat_id to membership_id;
alter index one_manager_seat rename to one_manager_membership;
alter index one_matchmaker_seat rename to one_matchmaker_membership;

-- Invitations that wait to be mailed, also those of a restored backup. A new database has no queue yet.
do $$ begin
  if to_regclass('pgboss.job') is not null then
    update pgboss.job
    set data = jsonb_set(data #- '{data,seatId}', '{data,membershipId}', data #> '{data,seatId}')
    where data ->> 'name' = 'invitation' and data #> '{data,seatId}' is not null;
  end if;
end $$;
`;
