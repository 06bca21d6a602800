import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { languages } from '../schemas/codes';

const folder = import.meta.dirname;

const flatten = (texts, path = ''): [string, string][] =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );

async function textsOf(language: string) {
  const [app, backOffice, server] = await Promise.all(
    ['app', 'back-office', 'server'].map(async (side) => (await import(`./${language}/${side}.ts`)).default),
  );
  return new Map([...flatten({ ...app, ...backOffice }, 'app '), ...flatten(server, 'server ')]);
}

const english = await textsOf('en');
const placeholders = (text: string) =>
  [...new Set(text.match(/{{\w+}}/g))].filter((name) => name !== '{{count}}').sort();

describe.each(languages)('the texts in %s', (language) => {
  it('have every key that English has, and no other', async () => {
    expect([...(await textsOf(language)).keys()].sort()).toEqual([...english.keys()].sort());
  });

  it('are filled in, with the same placeholders', async () => {
    const faulty = [...(await textsOf(language))].filter(
      ([key, text]) =>
        !text.trim() || String(placeholders(text)) !== String(placeholders(english.get(key) ?? '')),
    );
    expect(faulty).toEqual([]);
  });
});

it('gives each refusal code one text', () => {
  const codes = readdirSync(join(folder, 'en/errors')).flatMap((file) =>
    Object.keys(JSON.parse(readFileSync(join(folder, 'en/errors', file), 'utf8'))),
  );
  expect(codes.filter((code, place) => codes.indexOf(code) !== place)).toEqual([]);
});
