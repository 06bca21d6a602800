import { createReadStream, type ReadStream } from 'node:fs';
import { extname } from 'node:path';
import type { Readable } from 'node:stream';

import { fold } from '@csm/contract/rules/folding';
import { ZipFile } from 'yazl';

export interface ArchivedFile {
  path: string;
  /** Any text. The file is named after it. */
  label: string;
}

/** Sixty of the widest characters, a count and an extension still fit a file system's 255 bytes. */
const LONGEST_STEM = 60;

/** Without points too, so that no name is hidden, climbs a folder or starts like a Windows device, as `CON.` does. */
function stemOf(label: string): string {
  const safe = label.normalize().replace(/[\p{C}\s\\/:*?"<>|.]+/gu, ' ');
  return [...safe.replace(/^[ -]+/, '')].slice(0, LONGEST_STEM).join('').trim() || '_';
}

/** Names differ by more than case or accents, which some file systems do not tell apart. */
function distinctNames(): (label: string) => string {
  const taken = new Set<string>();
  return (label) => {
    const stem = stemOf(label);
    let name = stem;
    for (let count = 2; taken.has(fold(name)); count++) name = `${stem} (${count})`;
    taken.add(fold(name));
    return name;
  };
}

/** Opens one file at a time, at the pace of the reader. */
export function writeZip(files: ArchivedFile[]): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const nameFor = distinctNames();
  const fail = (error: Error): void => void output.destroy(error);
  let open: ReadStream | undefined;
  zip.on('error', fail);
  output.on('close', () => open?.destroy());

  for (const { path, label } of files) {
    // These files hardly shrink, but unpackers that read a stream cannot find the end of an uncompressed entry.
    zip.addReadStreamLazy(nameFor(label) + extname(path), { compressionLevel: 1 }, (give) => {
      if (!output.destroyed) give(null, (open = createReadStream(path).on('error', fail)));
    });
  }
  zip.end();
  return output;
}
