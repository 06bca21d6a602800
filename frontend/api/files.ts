import { deviceFiles } from '@/platform/device-files';
import { send } from './http';

// Fifteen seconds do not carry a song over a hall's Wi-Fi.
const timeout = 10 * 60 * 1000;

/** Sends a picked file as the raw body of a call. */
export async function upload<Reply = void>(url: string, file: { uri: string; type: string }): Promise<Reply> {
  const data = await deviceFiles.read(file.uri);
  return send({ method: 'POST', url, data, timeout, headers: { 'Content-Type': file.type } });
}

type Headers = Record<string, string | undefined>;

/** Fetches a file with the bearer token, and resolves with the URI of a local copy. */
export const fetchFile = (url: string, name: string, headers?: Headers): Promise<string> =>
  send({ ...deviceFiles.receiveAs(name), url, headers, timeout });

/** Opens the share sheet for a file of the API on a phone, and saves it in a browser. */
export async function download(url: string, name: string, headers?: Headers): Promise<void> {
  // Besides what a disk refuses: on Android the path goes through Java's URI, which throws at [, ] and ^.
  const safeName = name.replace(/[\\/:*?"<>|#%[\]^]/g, '-');
  await deviceFiles.handOver(await fetchFile(url, safeName, headers), safeName);
}
