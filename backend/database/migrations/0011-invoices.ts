export const invoices = `
create table invoices (
  order_id uuid primary key references orders,
  promoter_id uuid not null references promoters,
  number integer not null check (number > 0),
  logo text references uploads,
  facts jsonb not null,
  issued_at timestamptz not null,
  unique (promoter_id, number)
);
create index on invoices (logo) where logo is not null;

create table credit_notes (
  refund_id uuid primary key references refunds,
  promoter_id uuid not null references promoters,
  number integer not null check (number > 0),
  vat_cents bigint not null,
  issued_at timestamptz not null,
  unique (promoter_id, number)
);
`;
