import { join } from 'node:path';

import { sql } from 'kysely';
import ts from 'typescript';
import { expect, it } from 'vitest';

import { useServer } from './support/server';

const server = useServer();

const TABLES = join(import.meta.dirname, '../database/tables/index.ts');

/** What `database/value-parsers.ts` and the driver make of each type. */
const READ_AS: Record<string, RegExp> = {
  string: /^(text|uuid|date|timestamptz|bpchar|varchar)$/,
  number: /^(int[248]|numeric|float[48])$/,
  boolean: /^bool$/,
  object: /^(jsonb?|bytea)$/,
};

function readAs(sqlType: string): string {
  if (sqlType.startsWith('_')) return `${readAs(sqlType.slice(1))}[]`;
  return Object.keys(READ_AS).find((kind) => READ_AS[kind].test(sqlType)) ?? sqlType;
}

const camelCase = (name: string) => name.replace(/_(.)/g, (_match, letter) => letter.toUpperCase());

/** One line for each column, such as `orders.paidAt: string | null`. `?` marks one that an insert may leave out. */
const describeColumn = (name: string, kind: string, nullable: boolean, optional: boolean) =>
  `${name}${optional && !nullable ? '?' : ''}: ${kind}${nullable ? ' | null' : ''}`;

async function migratedColumns() {
  const { rows } = await sql<{
    table: string;
    column: string;
    type: string;
    nullable: boolean;
    filled: boolean;
  }>`
    select table_name as table, column_name as column, udt_name as type, is_nullable = 'YES' as nullable,
           column_default is not null or is_identity = 'YES' or is_generated = 'ALWAYS' as filled
    from information_schema.columns
    where table_schema = 'public' and table_name not like 'kysely%'`.execute(server.ctx.db);
  return rows.map((row) => ({
    ...row,
    name: camelCase(`${row.table}.${row.column}`),
    kind: readAs(row.type),
  }));
}

function declaredColumns(jsonColumns: Set<string>) {
  const { config } = ts.readConfigFile('tsconfig.base.json', ts.sys.readFile);
  const { options } = ts.convertCompilerOptionsFromJson(config.compilerOptions, '.');
  const program = ts.createProgram([TABLES], { ...options, types: [] });
  const checker = program.getTypeChecker();
  const exported = checker.getExportsOfModule(checker.getSymbolAtLocation(program.getSourceFile(TABLES)!)!);
  const tables = checker.getDeclaredTypeOfSymbol(exported.find(({ name }) => name === 'Tables')!);

  const partsOf = (type: ts.Type) => (type.isUnion() ? type.types : [type]);
  /** Looks through Kysely's `ColumnType`, which has a type for each use. */
  const forUse = (type: ts.Type, use: '__select__' | '__insert__') =>
    partsOf(type).flatMap((part) => {
      const inner = part.getProperty(use);
      return partsOf(inner ? checker.getTypeOfSymbol(inner) : part);
    });
  function kindOf(types: ts.Type[]): string {
    const kinds = types.map((type) => {
      if (checker.isArrayType(type)) return `${kindOf(partsOf(type.getNumberIndexType()!))}[]`;
      if (type.flags & ts.TypeFlags.Object || type.isIntersection()) return 'object';
      return checker.typeToString(checker.getBaseTypeOfLiteralType(type));
    });
    return [...new Set(kinds)].join(' | ');
  }

  return tables.getProperties().flatMap((table) =>
    checker
      .getTypeOfSymbol(table)
      .getProperties()
      .map((column) => {
        const name = `${table.name}.${column.name}`;
        const type = checker.getTypeOfSymbol(column);
        const read = forUse(type, '__select__');
        const values = read.filter(({ flags }) => !(flags & ts.TypeFlags.Null));
        const optional = forUse(type, '__insert__').some(
          ({ flags }) => flags & (ts.TypeFlags.Undefined | ts.TypeFlags.Never),
        );
        const kind = kindOf(values);
        // JSON may hold a list as well as an object.
        const isJson = jsonColumns.has(name) && (kind.endsWith('[]') || kind === 'unknown');
        return describeColumn(name, isJson ? 'object' : kind, values.length < read.length, optional);
      }),
  );
}

it('the table types name every column of the migrated database, with its type, nulls and default', async () => {
  const migrated = await migratedColumns();
  const declared = declaredColumns(
    new Set(migrated.filter(({ type }) => /^json/.test(type)).map(({ name }) => name)),
  );
  // A type may ask for a value although the column has a default.
  const allowed = migrated.map(({ name, kind, nullable, filled }) =>
    [filled, false].map((optional) => describeColumn(name, kind, nullable, optional)),
  );
  expect(declared).toContain('orders.paidAt: string | null');
  expect({
    onlyInTypes: declared.filter((line) => !allowed.flat().includes(line)),
    onlyInDatabase: allowed
      .filter((lines) => !lines.some((line) => declared.includes(line)))
      .map(([line]) => line),
  }).toEqual({ onlyInTypes: [], onlyInDatabase: [] });
});
