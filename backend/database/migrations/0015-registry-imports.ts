export const registryImports = `
-- A registry file from its upload until its last row is written or dropped.
create table registry_imports (
  id uuid primary key default gen_random_uuid(),
  kind text not null check (kind in ('passports', 'bans', 'results')),
  state text not null check (state in ('checking', 'accepted', 'refused')),
  slices_left integer not null check (slices_left > 0),
  changed_at timestamptz not null
);

create table registry_import_rows (
  import_id uuid not null references registry_imports,
  key text not null,
  slice integer not null,
  row integer not null,
  -- JSON, kept as text so that two rows compare cheaply.
  entry text not null,
  primary key (key, import_id)
);
create index on registry_import_rows (import_id, slice);
`;
