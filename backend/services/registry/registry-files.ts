import { fold } from '@csm/contract/rules/folding';
import {
  banInput,
  passportInput,
  registryColumns,
  resultInput,
  type BanInput,
  type RegistryKind,
  type ResultInput,
} from '@csm/contract/schemas/registry';
import type { ZodType } from 'zod';

import type { Context } from '../../context';
import { saveBans, savePassports, saveResults } from './write-registry';

export interface Licensed {
  licenceNumber: string;
}

export interface RegistryFile<Entry extends Licensed = Licensed> {
  columns: readonly string[];
  schema: ZodType<Entry>;
  needsPassport: boolean;
  /** What makes two rows the same passport, ban or result. Keys of different kinds are never equal. */
  keyOf(entry: Entry): string;
  save(ctx: Context, entries: Entry[]): Promise<void>;
}

export const passportKey = ({ licenceNumber }: Licensed): string => licenceNumber;

export const banKey = ({ licenceNumber, from }: Pick<BanInput, 'licenceNumber' | 'from'>): string =>
  `${licenceNumber} ${from}`;

export const resultKey = ({
  licenceNumber,
  date,
  opponent,
}: Pick<ResultInput, 'licenceNumber' | 'date' | 'opponent'>): string =>
  `${licenceNumber} ${date} ${fold(opponent)}`;

const file = <Entry extends Licensed>(kind: RegistryFile<Entry>): RegistryFile => kind;

export const registryFiles: Record<RegistryKind, RegistryFile> = {
  passports: file({
    columns: registryColumns.passports,
    schema: passportInput,
    needsPassport: false,
    keyOf: passportKey,
    save: savePassports,
  }),
  bans: file({
    columns: registryColumns.bans,
    schema: banInput,
    needsPassport: true,
    keyOf: banKey,
    save: saveBans,
  }),
  results: file({
    columns: registryColumns.results,
    schema: resultInput,
    needsPassport: true,
    keyOf: resultKey,
    save: saveResults,
  }),
};
