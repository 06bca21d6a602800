export const payments = `
-- Accounts have no foreign key here: deleting one must not wait for a sale, and its id then names nobody.
alter table payments
  add column position integer not null default 0,
  add column credit_id uuid references bank_credits on delete set null,
  add column recorded_by uuid,
  add column reversed_at timestamptz,
  add column reversed_by uuid,
  add column reversal_reason text;

update payments set position = numbered.position
from (select id, row_number() over (partition by order_id order by created_at, ctid) - 1 as position from payments) numbered
where payments.id = numbered.id and numbered.position > 0;

-- A recorded credit made a payment with its amount and payer.
update payments set credit_id = credit.id
from (select *, row_number() over (partition by order_id, amount_cents, payer_name, payer_iban order by position desc) as copy
      from payments where method = 'transfer') payment
join (select *, row_number() over (partition by order_id, amount_cents, payer_name, payer_iban order by created_at desc, id) as copy
      from bank_credits where state = 'recorded') credit
  on (credit.order_id, credit.amount_cents, credit.payer_name, credit.payer_iban, credit.copy)
   = (payment.order_id, payment.amount_cents, coalesce(payment.payer_name, ''), coalesce(payment.payer_iban, ''), payment.copy)
where payments.id = payment.id;

create index on payments (credit_id) where credit_id is not null;

-- After a reversal, more may have been sent back than came in.
alter table orders
  drop constraint orders_check2,
  add constraint owes_only_what_is_held check (owed_cents between 0 and greatest(0, received_cents - repaid_cents));

alter table tickets add column superseded boolean not null default false;

alter table invoices add column sale integer not null default 1, drop constraint invoices_pkey, add primary key (order_id, sale);

alter table credit_notes drop constraint credit_notes_pkey;
alter table credit_notes
  alter column refund_id drop not null,
  add unique (refund_id),
  add column invoice_number integer,
  add unique (promoter_id, invoice_number),
  add column order_id uuid references orders,
  add column lines jsonb,
  add check (num_nonnulls(refund_id, invoice_number, order_id) = 1),
  add check ((order_id is null) = (lines is null)),
  drop constraint credit_notes_promoter_id_number_key,
  add primary key (promoter_id, number);
create index on credit_notes (order_id) where order_id is not null;
`;
