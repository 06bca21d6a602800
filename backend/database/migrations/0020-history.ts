export const history = `
-- What each corner was entered as when the bout was called off.
alter table matches add column red_as_cancelled jsonb, add column blue_as_cancelled jsonb;

-- A registration stays with the gym that made it, so a fighter can have several at a gala, of which one is open.
alter table registrations drop constraint one_entry_per_gala,
  -- Marks the second of two entries that one person had at a gala which was over when their profiles were merged.
  add column duplicate boolean not null default false;
create unique index one_open_entry_per_gala on registrations (event_id, fighter_id)
  where state in ('entered', 'matched', 'confirmed') and not duplicate;

-- Registrations used to pass to a fighter's next gym. Only an order proves which gym had one before: the roster keeps
-- just the last day of joining, so a fighter who left and came back looks like one who moved.
create temporary table former_entries as
select gen_random_uuid() as id, former.*, (
    select jsonb_agg(step order by place) from jsonb_array_elements(entry.history) with ordinality steps (step, place)
    where place < reentry.place) as history
from registrations entry
left join gym_members present using (fighter_id, gym_id)
cross join lateral (
  -- The present gym's first step, since a restore is an 'entered' too.
  select coalesce(min(place) filter (where (step ->> 'at')::timestamptz >= present.joined_at), max(place)) as place
  from jsonb_array_elements(entry.history) with ordinality steps (step, place)
  where step ->> 'state' = 'entered' and place > 1) reentry
join (select distinct fighter_link_id as entry_id, gym_id from orders where fighter_link_id is not null) former
  on former.entry_id = entry.id and former.gym_id <> entry.gym_id
where entry.fighter_id is not null and reentry.place is not null;

insert into registrations (id, event_id, fighter_id, gym_id, category, class, weight_tenths, state, history, link_code, created_at)
select former.id, event_id, fighter_id, former.gym_id, category, class, weight_tenths,
       case former.history -> -1 ->> 'state' when 'withdrawn' then 'withdrawn' else 'cancelled' end,
       former.history, upper(left(former.id::text, 8)), created_at
from former_entries former join registrations entry on entry.id = former.entry_id;

update orders set fighter_link_id = former.id
from former_entries former where fighter_link_id = former.entry_id and orders.gym_id = former.gym_id;
update sales_by_link set fighter_link_id = former.id
from former_entries former where fighter_link_id = former.entry_id and sales_by_link.gym_id = former.gym_id;

-- A cancelled bout goes to the gym that the fighter had joined last when it was made.
create function pg_temp.entry_of_bout(corner uuid, made timestamptz) returns uuid language sql as $$
  select coalesce((
    select own.id
    from (select id, gym_id from former_entries where entry_id = corner
          union all select id, gym_id from registrations where id = corner) own
    join gym_members member on member.gym_id = own.gym_id and member.joined_at <= made
      and member.fighter_id = (select fighter_id from registrations where id = corner)
    order by member.joined_at desc limit 1), corner) $$;
update matches
set red_reg_id = pg_temp.entry_of_bout(red_reg_id, created_at), blue_reg_id = pg_temp.entry_of_bout(blue_reg_id, created_at)
where status = 'cancelled' and exists (select from former_entries where entry_id in (red_reg_id, blue_reg_id));

create function pg_temp.as_cancelled(corner uuid) returns jsonb language sql as $$
  select jsonb_build_object('category', category, 'class', class, 'weightKg', weight_tenths / 10.0,
                            'state', case state when 'withdrawn' then state else 'cancelled' end)
  from registrations where id = corner $$;
update matches
set red_as_cancelled = pg_temp.as_cancelled(red_reg_id), blue_as_cancelled = pg_temp.as_cancelled(blue_reg_id)
where status = 'cancelled';

drop function pg_temp.entry_of_bout, pg_temp.as_cancelled;
drop table former_entries;

-- The passport that a profile let go of, while it holds no other.
alter table fighters add column former_passport text references passports;
create index on fighters (former_passport) where former_passport is not null;

-- Nobody is entered without a passport, so an unlinked profile with entries once held the one that fits it.
update fighters set former_passport = (
  select min(licence_number) from passports
  where (birth_date, lower(last_name), lower(first_name))
      = (fighters.birth_date, lower(fighters.last_name), lower(fighters.first_name))
    and not exists (select from undone_claims undone
                    where undone.user_id = fighters.user_id and undone.licence_number = passports.licence_number)
    and not exists (select from fighters holder where holder.passport = passports.licence_number and holder.user_id is not null)
  having count(*) = 1)
where passport is null and exists (select from registrations where fighter_id = fighters.id);
`;
