import type { EndpointWith, ReplyOf, RequestOf } from '@csm/contract/endpoints/types';

import { deviceFiles } from '@/platform/device-files';

import { axiosRequest, sendOnce, takesNoKey } from './client';
import { send } from './http';

// Fifteen seconds do not carry a song over a hall's Wi-Fi.
const timeout = 10 * 60 * 1000;

/** Sends a picked file as the raw body of a call. */
export async function upload<Name extends EndpointWith<{ uploadBytes: number }>>(
  name: Name,
  request: RequestOf<Name> & { file: { uri: string; type: string } },
): Promise<ReplyOf<Name>> {
  const { uri, type } = request.file;
  const data = await deviceFiles.read(uri);
  const config = { ...axiosRequest(name, request), data, timeout, headers: { 'Content-Type': type } };
  if (name in takesNoKey) return send(config);
  // A browser may give the whole file as its address, so only the end is stored.
  return sendOnce(config, [config.params, uri.length, uri.slice(-100)]);
}

type FileEndpoint = EndpointWith<{ reply: 'file' }>;
type FileRequest<Name extends FileEndpoint> = RequestOf<Name> & { fileName: string };

/** Fetches a file with the bearer token, and resolves with the URI of a local copy. */
export const fetchFile = <Name extends FileEndpoint>(
  name: Name,
  request: FileRequest<Name>,
): Promise<string> =>
  send({ ...axiosRequest(name, request), ...deviceFiles.receiveAs(request.fileName), timeout });

/** Opens the share sheet for a file of the API on a phone, and saves it in a browser. */
export async function download<Name extends FileEndpoint>(
  name: Name,
  request: FileRequest<Name>,
): Promise<void> {
  // Besides what a disk refuses: on Android the path goes through Java's URI, which throws at [, ] and ^.
  const fileName = request.fileName.replace(/[\\/:*?"<>|#%[\]^]/g, '-');
  await deviceFiles.handOver(await fetchFile(name, { ...request, fileName }), fileName);
}
