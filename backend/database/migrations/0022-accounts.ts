export const endedLinks = `
-- A link that no longer works is kept for a while, so that whoever opens it can be told why.
alter table mailed_tokens add column ending text check (ending in ('used', 'replaced', 'cancelled', 'password_changed'));
`;
