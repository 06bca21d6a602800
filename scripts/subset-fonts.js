// Cuts Plus Jakarta Sans down to the Latin scripts. The result is committed; run this after changing a weight.
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import subsetFont from 'subset-font';

const { resolve } = createRequire(import.meta.url);
const source = (file) => resolve(`@expo-google-fonts/plus-jakarta-sans/${file}`);
const target = (file) => new URL(`../frontend/assets/fonts/${file}`, import.meta.url);

const blocks = {
  basicLatin: [0x20, 0x7e],
  latinSupplementAndExtended: [0xa0, 0x24f],
  punctuation: [0x2010, 0x203a],
  currencies: [0x20a0, 0x20bf],
  minus: [0x2212, 0x2212],
};
const characters = Object.values(blocks)
  .flatMap(([first, last]) => Array.from({ length: last - first + 1 }, (_, offset) => first + offset))
  .map((point) => String.fromCodePoint(point))
  .join('');

// Kerning, and figures of equal width. The alternate letters of the other features are a third of the file.
const keepFeatures = ['kern', 'tnum'];

for (const weight of ['400Regular', '700Bold', '800ExtraBold']) {
  const file = `PlusJakartaSans_${weight}.ttf`;
  const font = await readFile(source(`${weight}/${file}`));
  await writeFile(target(file), await subsetFont(font, characters, { targetFormat: 'sfnt', keepFeatures }));
}
await copyFile(source('LICENSE_FONT'), target('OFL.txt'));
