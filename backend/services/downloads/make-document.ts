import { open, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';

import type { Context } from '../../context';
import { requireRoom } from '../../support/disk-space';
import { heavyWork, SMALL_JOB_BYTES } from '../../support/heavy-work';
import { withScratchFolder } from '../../support/scratch-folder';

/** Writes a document to disk in its reader's turn, so that a slow reader holds neither memory nor the turn. */
export const makeDocument = (
  ctx: Context,
  reader: string,
  content: AsyncIterable<string | Uint8Array>,
  memoryBytes = SMALL_JOB_BYTES,
): Promise<Readable> =>
  heavyWork(reader, memoryBytes, () =>
    withScratchFolder(ctx.settings, async (folder) => {
      requireRoom(folder);
      const path = join(folder, 'document');
      await writeFile(path, content);
      // An open file stays readable after its folder is removed.
      return (await open(path)).createReadStream();
    }),
  );
