import { namedLicenceOf } from '@csm/contract/rules/folding';
import { toTenths } from '@csm/contract/rules/weight';
import type { Seen } from '@csm/contract/schemas/common';
import type { FighterInput, FighterProfile } from '@csm/contract/schemas/fighters';

import { inTransaction, type Context } from '../../context';
import { isRepeat } from '../../database/journal';
import type { FighterRow } from '../../database/tables/fighters';
import type { Actor } from '../../policies/actor';
import { fighterOf } from '../../policies/fighters';
import { notFound } from '../../support/refusal';
import { mustBeAsSeen } from '../../support/versions';
import { flagBlockedFighters } from '../board/flag-blocked';
import { chooseGym } from '../roster/choose-gym';
import { countGuess } from '../registry/count-guess';
import { holdRegistry } from '../registry/registry-lock';
import { discardUploads } from '../uploads/discard-uploads';
import { claimPassport, mergeInto, sameClaim } from './claim-passport';
import { setPhotos } from './photos';
import { readProfile } from './read-profile';

function columnsOf(input: FighterInput, own: FighterRow | undefined) {
  const { firstName, lastName, birthDate, gender, style = own?.style } = input;
  const { licenceNumber = own?.licenceNumber ?? '', vaNumber = own?.vaNumber ?? '' } = input;
  return {
    ...{ firstName, lastName, birthDate, gender, style, licenceNumber, vaNumber },
    class: input.class,
    weightTenths: toTenths(input.weightKg),
    namedLicence: namedLicenceOf({ licenceNumber, vaNumber }),
  };
}

/** Answers the photo files that the profile may have let go of. */
async function writeProfile(
  tx: Context,
  actor: Pick<Actor, 'id'>,
  input: FighterInput & Seen,
): Promise<string[]> {
  const userId = actor.id;
  await holdRegistry(tx);
  // Two first saves at once would otherwise both insert.
  await tx.db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
  const own = await tx.db
    .selectFrom('fighters')
    .selectAll()
    .where('userId', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  mustBeAsSeen(own, input);
  const fields = columnsOf(input, own);
  const { passport, registered, imported } = await claimPassport(tx, userId, fields, own);
  if (imported && own) await mergeInto(tx, imported, own);

  // The gym imported a passport, so the profile is no longer its import once it holds another.
  const importedBy = imported?.importedBy ?? (own?.passport === passport ? own.importedBy : null);
  const formerPassport = passport ? null : (own?.passport ?? own?.formerPassport);
  // Raised here, since a save may change only the photos, or go on in the imported profile's row.
  const version = Math.max(own?.version ?? 0, imported?.version ?? 0) + 1;
  const columns = { ...fields, ...registered, userId, passport, formerPassport, importedBy, version };
  const { id } = await tx.db
    .insertInto('fighters')
    .values({ ...columns, id: (imported ?? own)?.id, createdAt: tx.clock.now() })
    .onConflict((known) => known.column('id').doUpdateSet(columns))
    .returning('id')
    .executeTakeFirstOrThrow();

  // Someone who claims an imported profile has not seen its gym yet, so "no gym" is no wish to leave it.
  if (input.gymId || (input.gymId === null && !imported)) await chooseGym(tx, id, input.gymId);
  if (own && own.passport !== passport) await flagBlockedFighters(tx, [id]);
  return input.photos ? setPhotos(tx, userId, id, input.photos) : [];
}

export async function saveProfile(
  ctx: Context,
  actor: Pick<Actor, 'id'>,
  input: FighterInput & Seen,
): Promise<FighterProfile> {
  const before = await fighterOf(ctx, actor);
  // Early too, so that an old form uses up no guess.
  if (!isRepeat()) mustBeAsSeen(before, input);
  const claim = columnsOf(input, before);
  const isGuess = claim.namedLicence !== '' && !sameClaim(claim, before);
  const forgiveGuess = isGuess ? await countGuess(ctx, actor.id, claim.namedLicence) : undefined;

  const formerPhotos = await inTransaction(ctx, (tx) => writeProfile(tx, actor, input));
  if (formerPhotos.length > 0) await discardUploads(ctx, formerPhotos);
  const profile = await readProfile(ctx, actor.id);
  if (!profile) throw notFound();
  if (profile.passportLinked) await forgiveGuess?.();
  return profile;
}
