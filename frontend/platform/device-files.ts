import axios, { AxiosError, type AxiosAdapter, type AxiosRequestConfig } from 'axios';
import { Directory, File, Paths } from 'expo-file-system';
import { downloadAsync } from 'expo-file-system/legacy';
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

/** Streams to disk, since a gala's songs would not fit in memory. */
const intoFile =
  (name: string): AxiosAdapter =>
  async (config) => {
    const folder = new Directory(received(), newUuid());
    folder.create({ intermediates: true });
    const file = new File(folder, name);
    const headers = config.headers.toJSON(true) as Record<string, string>;
    const { status } = await downloadAsync(axios.getUri(config), file.uri, { headers }).catch(
      (cause: unknown) => Promise.reject(AxiosError.from(cause, AxiosError.ERR_NETWORK, config)),
    );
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
