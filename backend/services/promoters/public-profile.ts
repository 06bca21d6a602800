import type { EventDetail } from '@csm/contract/schemas/events';

import type { PromoterRow } from '../../database/tables/galas';
import { pictureUrl } from '../uploads/public-pictures';

export const publicProfileColumns = ['accountHolder', 'federation', 'terms', 'ticketLogo'] as const;
export type PublicProfile = Pick<PromoterRow, (typeof publicProfileColumns)[number]>;

/** What buyers see of a promoter. */
export const publicProfileOf = (promoter: PublicProfile): EventDetail['promoter'] => ({
  name: promoter.accountHolder,
  federation: promoter.federation,
  terms: promoter.terms,
  ticketLogoUrl: pictureUrl(promoter.ticketLogo),
});
