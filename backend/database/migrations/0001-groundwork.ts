export const groundwork = `
create extension if not exists pg_trgm;

create table installation (
  one boolean primary key default true check (one),
  mode text not null check (mode in ('demo', 'serve')),
  sampled boolean not null default false
);

create table throttles (
  key text primary key,
  used integer not null,
  resets_at timestamptz not null
);
create index on throttles (resets_at);
`;
