import axios, {
  AxiosError,
  type AxiosAdapter,
  type AxiosRequestConfig,
  type InternalAxiosRequestConfig,
} from 'axios';
import { Directory, File, Paths } from 'expo-file-system';
import { createDownloadResumable, FileSystemSessionType } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';

import { newUuid } from './uuid';

export interface DeviceFiles {
  /** The content of a picked file, as a request's body. */
  read: (uri: string) => Promise<ArrayBuffer | Blob>;
  /** Settings by which a request's reply becomes the URI of a local copy, and a refusal stays JSON. */
  receiveAs: (name: string) => AxiosRequestConfig;
  /** Gives a local copy to the user. */
  handOver: (uri: string, name: string) => Promise<void>;
  forget: () => void;
}

const received = (): Directory => new Directory(Paths.cache, 'received');

/** Resolves with the reply's status, and fails as axios's own adapters do. */
async function downloadTo(file: File, config: InternalAxiosRequestConfig): Promise<number> {
  const download = createDownloadResumable(axios.getUri(config), file.uri, {
    headers: config.headers.toJSON(true) as Record<string, string>,
    // A background session, the default on iOS, never fails for lack of a network: it waits for one.
    sessionType: FileSystemSessionType.FOREGROUND,
  });
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeUp = new Promise<undefined>((resolve) => {
    if (config.timeout) timer = setTimeout(() => resolve(undefined), config.timeout);
  });
  const reply = await Promise.race([download.downloadAsync(), timeUp])
    .catch((cause: unknown) => Promise.reject(AxiosError.from(cause, AxiosError.ERR_NETWORK, config)))
    .finally(() => clearTimeout(timer));
  if (reply) return reply.status;
  await download.cancelAsync();
  throw new AxiosError('The download ran out of time.', AxiosError.ETIMEDOUT, config);
}

/** Streams to disk, since a gala's songs would not fit in memory. */
const intoFile =
  (name: string): AxiosAdapter =>
  async (config) => {
    const folder = new Directory(received(), newUuid());
    folder.create({ intermediates: true });
    const file = new File(folder, name);
    const status = await downloadTo(file, config);
    const data = status < 300 ? file.uri : await file.text();
    return { status, statusText: '', headers: {}, config, data };
  };

export const deviceFiles: DeviceFiles = {
  read: (uri) => new File(uri).arrayBuffer(),
  receiveAs: (name) => ({ adapter: intoFile(name) }),
  handOver: (uri, name) => shareAsync(uri, { dialogTitle: name }),
  forget() {
    if (received().exists) received().delete();
  },
};
