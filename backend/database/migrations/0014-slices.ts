export const slices = `
alter table events add column follow_up jsonb;
create index on events (id) where follow_up is not null;

create table releases (
  id uuid primary key,
  event_id uuid not null references events,
  kind text not null check (kind in ('cancel_unpaid', 'cancel_origin', 'expire_unpaid')),
  order_ids uuid[] not null,
  created_at timestamptz not null
);
`;
