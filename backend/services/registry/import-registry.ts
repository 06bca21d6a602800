import { fold } from '@csm/contract/rules/folding';
import {
  banInput,
  passportInput,
  registryColumns,
  resultInput,
  type BanInput,
  type RegistryImport,
  type RegistryKind,
} from '@csm/contract/schemas/registry';
import { sql } from 'kysely';

import type { Context } from '../../context';
import { invalid } from '../../support/refusal';
import { readRegistryFile, type FileFormat } from './read-registry-file';
import { batchesOf } from './upsert-rows';
import { saveBans, savePassports, saveResults } from './write-registry';

/** Passports are never deleted, so the answer still holds when the transaction starts. */
async function firstUnknown(ctx: Context, licences: string[]): Promise<string | undefined> {
  for (const batch of batchesOf([...new Set(licences)])) {
    const { rows } = await sql<{ licence: string }>`
      select licence from unnest(${batch}::text[]) with ordinality given (licence, position)
      where (select true from passports where licence_number = licence) is null
      order by position limit 1`.execute(ctx.db);
    if (rows[0]) return rows[0].licence;
  }
  return undefined;
}

interface Kind<Entry> extends FileFormat<Entry> {
  needsPassport: boolean;
  save: (ctx: Context, entries: Entry[]) => Promise<void>;
}

const importer =
  <Entry extends { licenceNumber: string }>(kind: Kind<Entry>) =>
  async (ctx: Context, file: Buffer): Promise<RegistryImport> => {
    const rows = await readRegistryFile(file, kind);
    const entries = rows.map(({ entry }) => entry);
    const value =
      kind.needsPassport &&
      (await firstUnknown(
        ctx,
        entries.map(({ licenceNumber }) => licenceNumber),
      ));
    const orphan = value && rows.find(({ entry }) => entry.licenceNumber === value);
    if (orphan) throw invalid('sheet_licence_unknown', { values: { row: orphan.row, value } });
    await kind.save(ctx, entries);
    return { imported: entries.length };
  };

/** The whole file is read and checked before anything is written. */
export const importRegistry: Record<RegistryKind, ReturnType<typeof importer>> = {
  passports: importer({
    columns: registryColumns.passports,
    schema: passportInput,
    keyOf: ({ licenceNumber }) => licenceNumber,
    needsPassport: false,
    save: savePassports,
  }),
  bans: importer({
    columns: registryColumns.bans,
    schema: banInput,
    keyOf: ({ licenceNumber, from }) => `${licenceNumber} ${from}`,
    needsPassport: true,
    save: saveBans,
  }),
  results: importer({
    columns: registryColumns.results,
    schema: resultInput,
    keyOf: ({ licenceNumber, date, opponent }) => `${licenceNumber} ${date} ${fold(opponent)}`,
    needsPassport: true,
    save: saveResults,
  }),
};

export async function enterBan(ctx: Context, ban: BanInput): Promise<void> {
  if (await firstUnknown(ctx, [ban.licenceNumber]))
    throw invalid('licence_unknown', { field: 'licenceNumber' });
  await saveBans(ctx, [ban]);
}
