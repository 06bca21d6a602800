import { isOpen } from '@csm/contract/rules/registration-states';
import { fileTypeFromBuffer } from 'file-type';

import { inTransaction, type Context } from '../../context';
import type { RegistrationRow } from '../../database/tables/board';
import type { Actor } from '../../policies/actor';
import { conflict, invalid } from '../../support/refusal';
import { enforceRateLimit } from '../rate-limits/rate-limit';
import { discardUploads } from '../uploads/discard-uploads';
import { storeUpload } from '../uploads/store-upload';
import { lockBoard } from './gala-guards';
import { registrationRow } from './move-registrations';

/** An MP4 names the kind of each track in a handler box, after eight empty bytes. */
const hasTrack = (file: Buffer, kind: 'soun' | 'vide'): boolean =>
  file.includes(`hdlr${'\0'.repeat(8)}${kind}`);

const ID3_HEADER = 10;

/** What follows an ID3 tag and its padding. file-type takes anything for an MP3 whose tag claims to outrun it. */
function afterTag(file: Buffer): Buffer {
  if (file.toString('latin1', 0, 3) !== 'ID3') return file;
  const size = file.subarray(6, ID3_HEADER).reduce((sum, sevenBits) => sum * 128 + sevenBits, 0);
  const rest = file.subarray(ID3_HEADER + size);
  return rest.subarray(rest.findIndex((byte) => byte !== 0));
}

async function extensionOf(file: Buffer): Promise<string> {
  const type = await fileTypeFromBuffer(afterTag(file)).catch(() => undefined);
  if (type?.ext === 'mp3' || type?.ext === 'm4a') return type.ext;
  // Android's recorder and many downloads label an M4A as plain MP4.
  if (type?.ext === 'mp4' && hasTrack(file, 'soun') && !hasTrack(file, 'vide')) return 'm4a';
  throw invalid('not_a_song');
}

async function setSong(
  ctx: Context,
  { id, eventId, gymId }: RegistrationRow,
  song: string | null,
): Promise<void> {
  const replaced = await inTransaction(ctx, async (tx) => {
    await lockBoard(tx, eventId);
    const entry = await registrationRow(tx, { id, gymId });
    if (song && !isOpen(entry.state)) throw conflict(`entry_${entry.state}`);
    await tx.db.updateTable('registrations').set({ song }).where('id', '=', id).execute();
    return entry.song;
  });
  if (replaced) await discardUploads(ctx, [replaced]);
}

export async function saveSong(
  ctx: Context,
  actor: Actor,
  entry: RegistrationRow,
  bytes: Buffer,
): Promise<void> {
  const extension = await extensionOf(bytes);
  await enforceRateLimit(ctx, { key: `songs ${actor.id}`, limit: 100, perSeconds: 86_400 });
  await setSong(ctx, entry, await storeUpload(ctx, { bytes, extension, ownerId: actor.id, public: false }));
}

export const removeSong = (ctx: Context, entry: RegistrationRow): Promise<void> => setSong(ctx, entry, null);
