import { onlineManager } from '@tanstack/react-query';
import { FileSystemSessionType } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';

import { signIn } from '@/test/accounts';
import { server } from '@/test/server';

import { download, upload } from './files';

const mockDisk = new Map<string, string>();
const mockDownload = jest.fn();
const mockCancel = jest.fn();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system/legacy', () => ({
  FileSystemSessionType: jest.requireActual('expo-file-system/legacy').FileSystemSessionType,
  createDownloadResumable: (...request: unknown[]) => ({
    downloadAsync: () => mockDownload(...request),
    cancelAsync: mockCancel,
  }),
}));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts: any[]) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    create() {}
    text = async () => mockDisk.get(this.uri);
    arrayBuffer = async () => new ArrayBuffer(mockDisk.get(this.uri)!.length);
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'file:///cache' } };
});

const answerDownload = (status: number, content: string) =>
  mockDownload.mockImplementationOnce(async (_, uri) => {
    mockDisk.set(uri, content);
    return { status };
  });

const downloadInvoice = () =>
  download('GET /orders/:id/invoice', { params: { id: '1' }, fileName: 'invoice.pdf' });

beforeEach(async () => {
  jest.clearAllMocks();
  await signIn();
});

test('a download with an expired token is refreshed, and shared under a safe name', async () => {
  server.on('POST /auth/refresh', { accessToken: 'access-2', refreshToken: 'refresh-2' });
  answerDownload(401, JSON.stringify({ code: 'not_signed_in', message: 'Sign in.' }));
  answerDownload(200, 'name;gym');
  await download('GET /galas/:id/downloads/:name', {
    params: { id: '1', name: 'fighters.csv' },
    fileName: 'Night 1/2 [final].csv',
  });
  expect(mockDownload).toHaveBeenLastCalledWith(
    expect.stringMatching(/\/api\/galas\/1\/downloads\/fighters.csv$/),
    expect.any(String),
    {
      headers: expect.objectContaining({ Authorization: 'Bearer access-2' }),
      sessionType: FileSystemSessionType.FOREGROUND,
    },
  );
  const [uri] = jest.mocked(shareAsync).mock.calls[0];
  expect(uri).toMatch(/\/Night 1-2 -final-.csv$/);
  expect(mockDisk.get(uri)).toBe('name;gym');
});

test("a refused download gives the server's reason, and shares nothing", async () => {
  answerDownload(409, JSON.stringify({ code: 'unpaid', message: 'Not paid yet.' }));
  await expect(downloadInvoice()).rejects.toMatchObject({
    message: 'Not paid yet.',
  });
  expect(shareAsync).not.toHaveBeenCalled();
});

test('a download that breaks off means offline', async () => {
  mockDownload.mockRejectedValueOnce(new Error('connection lost'));
  await expect(downloadInvoice()).rejects.toMatchObject({ kind: 'offline' });
});

test('a download that hangs is given up and stopped, and the app stays online', async () => {
  jest.useFakeTimers();
  mockDownload.mockReturnValueOnce(new Promise(() => undefined));
  const outcome = downloadInvoice().catch((error) => error);
  await jest.advanceTimersByTimeAsync(10 * 60 * 1000);
  jest.useRealTimers();
  expect(await outcome).toMatchObject({ kind: 'timeout' });
  expect(mockCancel).toHaveBeenCalledTimes(1);
  expect(onlineManager.isOnline()).toBe(true);
});

test("an upload's body is the file itself", async () => {
  mockDisk.set('file:///song.mp3', 'walk-out');
  server.on('POST /registrations/1/song', {});
  await upload('POST /registrations/:id/song', {
    params: { id: '1' },
    file: { uri: 'file:///song.mp3', type: 'audio/mpeg' },
  });
  expect(server.calls[0].headers['Content-Type']).toBe('audio/mpeg');
  expect(server.calls[0].body.byteLength).toBe(8);
});
