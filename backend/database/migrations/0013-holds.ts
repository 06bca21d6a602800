export const holds = String.raw`
alter table orders
  add column mailbox text,
  add column needs_confirmation boolean not null default false check (not needs_confirmation or paid_at is null),
  add column cancelled_unpaid boolean not null default false check (not cancelled_unpaid or status = 'cancelled');

drop index orders_network_idx, orders_buyer_email_idx1;

-- Orders that already count get their mailbox's digest in base64url, and their IPv6 /64 becomes its /48.
update orders set
  mailbox = translate(encode(sha256(convert_to(case
    when buyer_email ~ '@(gmail|googlemail)\.com$'
      then replace(substring(buyer_email from '^[^+@]*'), '.', '') || '@gmail.com'
    else regexp_replace(buyer_email, '\+[^@]*@', '@') end, 'utf8')), 'base64'), '+/=', '-_'),
  network = case
    when network ~ '^([0-9a-f]{1,4}(:[0-9a-f]{1,4}){0,3})?::/64$' then set_masklen(network::cidr, 48)::text
    else network end
where network is not null;

create index on orders (mailbox) where mailbox is not null;
create index on orders (network) where network is not null and not needs_confirmation;
create index on orders (network, created_at) where network is not null and needs_confirmation;

alter table events add column confirm_by_mail boolean not null default false;

-- It has no foreign key, so that writing it waits for no sale.
create table held_seat_warnings (
  ticket_type_id uuid primary key,
  sent_at timestamptz not null
);
`;
