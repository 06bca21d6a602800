import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';

import { onTestFinished, vi } from 'vitest';

/** Until the test ends, a server in this process finds so many megabytes free. Mounting a small disk would need root. */
export function leaveFreeSpace(megabytes: number) {
  const statfs = vi.spyOn(fs, 'statfsSync').mockReturnValue({ bsize: 1_000_000, bavail: megabytes } as never);
  syncBuiltinESMExports();
  onTestFinished(() => {
    statfs.mockRestore();
    syncBuiltinESMExports();
  });
}
