export const books = `
create table sales_by_amount (
  event_id uuid not null references events,
  total_cents bigint not null,
  revenue_cents bigint not null,
  orders integer not null,
  primary key (event_id, total_cents, revenue_cents)
);

insert into sales_by_amount
select event_id, total_cents, revenue_cents, count(*)
from orders, least(total_cents - refunded_cents, received_cents - repaid_cents) revenue_cents
where paid_at is not null and revenue_cents > 0
group by 1, 2, 3;

create table money_totals (
  event_id uuid not null references events,
  kind text not null check (kind in ('transfer', 'cash', 'card', 'complimentary', 'simulated', 'repaid', 'owed')),
  cents bigint not null,
  primary key (event_id, kind)
);

insert into money_totals
select event_id, method, sum(amount_cents) from payments join orders on orders.id = order_id
where reversed_at is null group by 1, 2
union all
select event_id, 'repaid', sum(repaid_cents) from orders where repaid_cents > 0 group by 1
union all
select event_id, 'owed', sum(owed_cents) from orders where owed_cents > 0 group by 1;

-- Finds the invoices that were issued at another rate than their gala has now.
alter table invoices add column event_id uuid references events, add column vat_percent numeric(4, 2);
update invoices set event_id = orders.event_id, vat_percent = (facts -> 'gala' ->> 'vatPercent')::numeric
from orders where orders.id = order_id;
alter table invoices alter column event_id set not null, alter column vat_percent set not null;
create index on invoices (event_id, vat_percent);

create table billing_details (
  order_id uuid primary key references orders,
  company text not null,
  address text not null,
  vat_number text not null
);

create table commission_payouts (
  id uuid primary key default gen_random_uuid(),
  event_id uuid not null references events,
  gym_id uuid not null references gyms,
  position integer not null,
  amount_cents bigint not null check (amount_cents <> 0),
  recorded_by uuid references users on delete set null,
  created_at timestamptz not null,
  undone_by uuid references users on delete set null,
  undone_at timestamptz,
  unique (event_id, gym_id, position)
);
`;
