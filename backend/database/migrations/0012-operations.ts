export const operations = `
create table backup_state (
  one boolean primary key default true check (one),
  last_good_at timestamptz,
  failure text,
  missing_uploads text[] not null default '{}'
);
`;
