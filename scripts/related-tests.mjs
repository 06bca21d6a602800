import { readFileSync } from 'node:fs';
import { posix } from 'node:path';

const IMPORT = /\b(?:from|import|require)\s*\(?'([^']+)'/g;
const ROUTE = /\broute\(\s*\w+,\s*'[A-Z]+ (\/[^']*)'/g;
const ENDINGS = ['', '.ts', '.tsx', '.web.ts', '.web.tsx', '.js', '/index.ts'];
const COMMON_WORDS = new Set('backend frontend contract test t tsx service component screen hook'.split(' '));

const isTest = (file) => /\.test\.tsx?$/.test(file);

const pathOf = (specifier, importer) =>
  specifier.startsWith('.')
    ? posix.join(posix.dirname(importer), specifier)
    : specifier.replace(/^@\//, 'frontend/').replace(/^@csm\//, '');

/** For each file, those that use it. An API test uses the route files whose paths it calls. */
function usersOf(files, read) {
  const users = new Map(files.map((file) => [file, []]));
  const texts = files.filter((file) => /\.(tsx?|m?js)$/.test(file)).map((file) => [file, read(file)]);
  const apiTests = texts.filter(([file]) => file.startsWith('backend/test/'));
  for (const [file, text] of texts) {
    for (const [, specifier] of text.matchAll(IMPORT)) {
      for (const ending of ENDINGS) users.get(pathOf(specifier, file) + ending)?.push(file);
    }
    for (const [, path] of text.matchAll(ROUTE)) {
      const call = new RegExp(`['\`]${path.replace(/:\w+/g, '[^/]+')}['\`?]`);
      users.get(file).push(...apiTests.filter(([, test]) => call.test(test)).map(([test]) => test));
    }
  }
  return users;
}

function distancesFrom(start, users) {
  const distances = new Map([[start, 0]]);
  for (const [file, distance] of distances) {
    for (const user of users.get(file) ?? []) if (!distances.has(user)) distances.set(user, distance + 1);
  }
  return distances;
}

const wordsOf = (file) =>
  file
    .split(/\W+|(?=[A-Z])/)
    .map((word) => word.toLowerCase().replace(/s$/, ''))
    .filter((word) => !COMMON_WORDS.has(word));

/**
 * The test files among `files` that the changed ones reach, nearest first. Nearly every test starts the whole server or
 * app, so reach alone selects too many. Near is few imports away, and a path that shares words with the changed one.
 */
export function relatedTests(changed, files, read = (file) => readFileSync(file, 'utf8')) {
  const users = usersOf(files, read);
  const nearest = new Map();
  for (const file of changed) {
    const distances = distancesFrom(file, users);
    for (const test of files.filter(isTest)) {
      // A test may read the files below it without importing them, as that of the locales does.
      const folder = posix.dirname(test);
      const above = folder.includes('/') && file.startsWith(`${folder}/`) && !isTest(file);
      const distance = distances.get(test) ?? (above ? 1 : undefined);
      if (distance === undefined) continue;
      const shared = new Set(wordsOf(test).filter((word) => wordsOf(file).includes(word))).size;
      nearest.set(test, Math.min(distance - 1.5 * shared, nearest.get(test) ?? Infinity));
    }
  }
  return [...nearest.keys()].sort((one, other) => nearest.get(one) - nearest.get(other));
}
