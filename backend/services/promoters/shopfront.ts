import type { EventDetail } from '@csm/contract/schemas/events';

import type { PromoterRow } from '../../database/tables/galas';
import { pictureUrl } from '../uploads/public-pictures';

export const shopfrontColumns = ['accountHolder', 'federation', 'terms', 'ticketLogo'] as const;
export type Shopfront = Pick<PromoterRow, (typeof shopfrontColumns)[number]>;

/** What buyers see of a promoter. */
export const shopfrontOf = (promoter: Shopfront): EventDetail['promoter'] => ({
  name: promoter.accountHolder,
  federation: promoter.federation,
  terms: promoter.terms,
  ticketLogoUrl: pictureUrl(promoter.ticketLogo),
});
