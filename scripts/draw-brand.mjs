// Draws the app icon, the splash emblem and Android's notification icon. Run it after changing the drawing.
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

const folder = new URL('../frontend/assets/brand/', import.meta.url);
const { ground, mark } = JSON.parse(await readFile(new URL('colors.json', folder), 'utf8'));

const cage = Array.from({ length: 8 }, (_, corner) => {
  const angle = ((corner + 0.5) * Math.PI) / 4;
  return `${46 * Math.cos(angle)},${46 * Math.sin(angle)}`;
}).join(' ');

/** A glove in an octagon, 100 units wide around the origin. */
const emblem = (color) => `
  <mask id="knuckles">
    <rect x="-50" y="-50" width="100" height="100" fill="white"/>
    <rect x="-13" y="-15" width="18" height="8" rx="2" fill="black"/>
  </mask>
  <polygon points="${cage}" fill="none" stroke="${color}" stroke-width="5" stroke-linejoin="round"/>
  <g fill="${color}" mask="url(#knuckles)">
    <path d="M-14-25h21a7 7 0 0 1 7 7v8h3a5 5 0 0 1 5 5v3l-3 12a4 4 0 0 1-4 3h-29a4 4 0 0 1-4-3l-3-12v-16a7 7 0 0 1 7-7z"/>
    <rect x="-14" y="17" width="29" height="9" rx="2.5"/>
  </g>`;

async function draw(name, { pixels, field, color, background }) {
  const half = field / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${-half} ${-half} ${field} ${field}">${emblem(color)}</svg>`;
  const picture = sharp(Buffer.from(svg));
  // The App Store refuses an icon with an alpha channel.
  await (background ? picture.flatten({ background }) : picture)
    .png()
    .toFile(fileURLToPath(new URL(name, folder)));
}

await draw('icon.png', { pixels: 1024, field: 124, color: mark, background: ground });
// Android crops an adaptive icon to its middle three fifths.
await draw('emblem.png', { pixels: 1024, field: 166, color: mark });
await draw('notification.png', { pixels: 96, field: 100, color: 'white' });
