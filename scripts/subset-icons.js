// Usage: subset-icons.js FOLDER. Writes the icon font and its glyph map with only the icons that the app names.
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const icons = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const app = fileURLToPath(new URL('../frontend', import.meta.url));
const output = process.argv[2];

/** Any string literal may be an icon's name. A few strays cost far less than one missing icon. */
const literals = new Set();
for (const folder of ['components', 'hooks', 'navigation', 'screens']) {
  const files = await readdir(join(app, folder), { recursive: true });
  for (const file of files.filter((name) => /\.tsx?$/.test(name))) {
    const source = await readFile(join(app, folder, file), 'utf8');
    for (const [, literal] of source.matchAll(/['"`]([a-z\d-]+)['"`]/g)) literals.add(literal);
  }
}

const used = Object.entries(require(`${icons}/glyphmaps/MaterialIcons.json`)).filter(([name]) =>
  literals.has(name),
);
const font = await readFile(require.resolve(`${icons}/Fonts/MaterialIcons.ttf`));
const characters = String.fromCodePoint(...used.map(([, point]) => point));

await mkdir(output, { recursive: true });
await writeFile(join(output, 'MaterialIcons.json'), JSON.stringify(Object.fromEntries(used)));
await writeFile(
  join(output, 'MaterialIcons.ttf'),
  await subsetFont(font, characters, { targetFormat: 'sfnt' }),
);
