/** Raises a row's version when one of these columns changes, unless the statement raises it itself. */
const versionRisesWith = (table: string, columns: string[]): string => `
alter table ${table} add column version integer not null default 1;
create trigger raise_version before update on ${table} for each row
  when (new.version = old.version
    and (${columns.map((name) => `new.${name}`).join()}) is distinct from (${columns.map((name) => `old.${name}`).join()}))
  execute function raise_version();`;

// prettier-ignore
export const versions = `
alter table promoters add column refusal_reason text check (refusal_reason is null or approved_at is null);

create function raise_version() returns trigger language plpgsql as $$
begin
  new.version := old.version + 1;
  return new;
end $$;

${versionRisesWith('promoters', ['federation', 'iban', 'account_holder', 'address', 'vat_number', 'terms', 'ticket_logo', 'approved_at', 'refusal_reason'])}
${versionRisesWith('gyms', ['name', 'logo', 'address', 'contact_phone', 'contact_email', 'certified_until'])}
${versionRisesWith('fighters', ['user_id', 'first_name', 'last_name', 'birth_date', 'gender', 'weight_tenths', 'class', 'style', 'licence_number', 'va_number', 'passport'])}
${versionRisesWith('registrations', ['fighter_id', 'gym_id', 'category', 'class', 'weight_tenths', 'state', 'match_id'])}
${versionRisesWith('matches', ['red_reg_id', 'blue_reg_id', 'category', 'class', 'max_weight_on', 'match_weight_tenths', 'rounds', 'status'])}

-- A fighter's profile shows their gym.
create function raise_fighter_version() returns trigger language plpgsql as $$
begin
  update fighters set version = version + 1 where id = coalesce(new.fighter_id, old.fighter_id);
  return null;
end $$;
create trigger joined after insert on gym_members for each row execute function raise_fighter_version();
create trigger moved after update on gym_members for each row when (new.state <> old.state)
  execute function raise_fighter_version();
create trigger closed after delete on gym_members for each row when (old.state <> 'removed')
  execute function raise_fighter_version();

-- A bout is agreed on what its corners are entered as.
create function raise_match_version() returns trigger language plpgsql as $$
begin
  update matches set version = version + 1 where id = new.match_id;
  return null;
end $$;
create trigger corner_changed after update on registrations for each row
  when (new.match_id is not null
    and (new.category, new.class, new.weight_tenths) <> (old.category, old.class, old.weight_tenths))
  execute function raise_match_version();
`;
