export const idempotency = `
-- A key now names an order, or holds what one transaction of its call answered. user_id has no foreign key, whose lock
-- on the account would deadlock with calls that lock the account themselves.
alter table idempotency_keys alter order_id drop not null, add user_id uuid, add result text;
create index on idempotency_keys (user_id) where user_id is not null;
`;
