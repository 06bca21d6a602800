export const bankLayouts = `
create table bank_layouts (
  promoter_id uuid not null references promoters on delete cascade,
  signature text not null,
  layout jsonb not null,
  saved_at timestamptz not null,
  primary key (promoter_id, signature)
);
`;
