import type { Context } from '../../context';
import { uploadedPhotos } from './photos';

/**
 * Removes an account's profile with its own records and place on a roster; the registry keeps the official ones.
 * Answers the photo files, to discard after the commit.
 */
export async function eraseFighter(tx: Context, userId: string): Promise<string[]> {
  await tx.db.deleteFrom('fighters').where('userId', '=', userId).execute();
  return uploadedPhotos(tx, userId);
}
