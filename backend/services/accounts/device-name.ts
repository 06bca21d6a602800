type Clues = [name: string, clue: RegExp][];

// In both tables the order matters: Edge also claims to be Chrome, and Android to be Linux.
const browsers: Clues = [
  ['Edge', /Edg(e|A|iOS)?\//],
  ['Opera', /OPR\//],
  ['Samsung Internet', /SamsungBrowser\//],
  ['Firefox', /Firefox\/|FxiOS\//],
  ['Chrome', /Chrome\/|CriOS\//],
  ['Safari', /Safari\//],
];

// The phone apps send the name of their system's network library.
const systems: Clues = [
  ['Android', /Android|^okhttp\//],
  ['iOS', /iPhone|iPad|CFNetwork\//],
  ['Windows', /Windows/],
  ['macOS', /Macintosh/],
  ['ChromeOS', /CrOS/],
  ['Linux', /Linux/],
];

/** Made of our own words only, so that a caller cannot put a message in someone's device list. */
export const deviceName = (userAgent: string): string =>
  [browsers, systems]
    .flatMap((clues) => clues.find(([, clue]) => clue.test(userAgent))?.[0] ?? [])
    .join(' · ');
