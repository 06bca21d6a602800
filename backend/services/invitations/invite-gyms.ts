import type { Context } from '../../context';
import { queueMail } from '../../mail/queue-mail';
import { managersWhoWant, type GymMail } from './email-prefs';

/** One mail per person, however many gyms they manage. Answers how many. */
export async function inviteGymsToGala(tx: Context, mail: GymMail, eventId: string): Promise<number> {
  const readers = await managersWhoWant(tx, mail);
  await queueMail(
    tx,
    mail,
    readers.map(({ id }) => ({ userId: id, eventId })),
  );
  return readers.length;
}
