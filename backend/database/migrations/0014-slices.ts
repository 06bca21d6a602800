export const slices = `
alter table events add column follow_up jsonb;
create index on events (id) where follow_up is not null;
`;
