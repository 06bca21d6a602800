export const credits = `
alter table bank_credits
  add column position integer,
  add column format text not null default 'camt.053',
  add column iban text not null default '',
  add column bank_reference text,
  add column end_to_end_id text not null default '',
  add column balance_cents bigint,
  add column file_key text not null default '',
  add column from_day_start boolean not null default true,
  add column to_day_end boolean not null default true,
  add column doubt text,
  add column related_id uuid,
  add column marked_ids uuid[] not null default '{}',
  add column settled_at timestamptz,
  drop constraint bank_credits_state_check,
  drop constraint bank_credits_check,
  drop constraint bank_credits_check1;

update bank_credits
set position = numbered.position,
    doubt = case when reason in ('returned', 'taken_back', 'batch') then reason end,
    settled_at = case when state <> 'open' then created_at end
from (select id, row_number() over (partition by promoter_id order by created_at, id) as position from bank_credits) numbered
where bank_credits.id = numbered.id;

-- Money that was marked by hand and that a statement then showed.
with linked as (
  update payments
  set credit_id = credit.id, payer_name = nullif(credit.payer_name, ''), payer_iban = nullif(credit.payer_iban, '')
  from (select id, order_id, amount_cents, row_number() over (partition by order_id, amount_cents order by position) as copy
        from payments where method = 'transfer' and credit_id is null and reversed_at is null) mark
  join (select *, row_number() over (partition by order_id, amount_cents order by position) as copy
        from bank_credits where reason = 'marked_paid' and state <> 'recorded') credit using (order_id, amount_cents, copy)
  where payments.id = mark.id
  returning payments.id, payments.credit_id
)
update bank_credits set marked_ids = array[linked.id] from linked where bank_credits.id = linked.credit_id;

alter table bank_credits
  alter column position set not null,
  add unique (promoter_id, position),
  add check (state in ('open', 'recorded', 'dismissed', 'taken_back', 'duplicate')),
  add check (reason is not null or state <> 'open'),
  add check (related_id is not null or state <> 'duplicate');

drop index bank_credits_promoter_id_created_at_id_idx, bank_credits_order_id_idx;
create index on bank_credits (promoter_id, position) where state = 'open';
create index on bank_credits (promoter_id, settled_at, position) where settled_at is not null;
create index on bank_credits (order_id) where reason = 'marked_paid';

-- Money that the bank shows is on an order or under review, whichever call reverses its payment.
create function review_credit() returns trigger language plpgsql as $$
begin
  update bank_credits set state = 'open', reason = 'reversed', settled_at = null
  where id = new.credit_id and state <> 'taken_back';
  return null;
end $$;
create trigger review_credit after update of reversed_at on payments for each row
  when (new.credit_id is not null and old.reversed_at is null and new.reversed_at is not null)
  execute function review_credit();

create table last_statements (
  promoter_id uuid primary key references promoters on delete cascade,
  imported_at timestamptz not null
);
insert into last_statements select promoter_id, max(created_at) from bank_credits group by promoter_id;

create table payment_reminders (
  about_id uuid not null,
  expires_at timestamptz not null,
  primary key (about_id, expires_at)
);
`;
