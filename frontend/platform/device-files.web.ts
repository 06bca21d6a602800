import { getAdapter, type AxiosAdapter } from 'axios';

import type { DeviceFiles } from './device-files';

const received = new Set<string>();

function release(uri: string): void {
  URL.revokeObjectURL(uri);
  received.delete(uri);
}

const intoBlob: AxiosAdapter = async (config) => {
  const response = await getAdapter('xhr')({ ...config, responseType: 'blob' });
  const blob = response.data as Blob;
  if (response.status >= 300) return { ...response, data: await blob.text() };
  const uri = URL.createObjectURL(blob);
  received.add(uri);
  return { ...response, data: uri };
};

export const deviceFiles: DeviceFiles = {
  read: async (uri) => (await fetch(uri)).blob(),
  receiveAs: () => ({ adapter: intoBlob }),
  async handOver(uri, name) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
    // Safari reads the address some time after the click.
    setTimeout(release, 60_000, uri);
  },
  forget: () => received.forEach(release),
};
