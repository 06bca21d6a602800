import type { BillingDetails, OrderBilling } from '@csm/contract/schemas/documents';
import type { ArchiveSizes, DownloadName } from '@csm/contract/schemas/downloads';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { call } from '@/api/client';
import { download } from '@/api/files';
import { useWallet } from '@/store/wallet';

import { useWrite, type Write } from './shared/use-write';

export type OrderDocument = 'invoice' | 'credit-note';

/** A guest's secret comes from the wallet. */
const ofOrder = (id: string) => ({
  params: { id },
  headers: { 'order-secret': useWallet.getState()[id]?.secret },
});

/** Takes the name to save the file under, as does `useGalaFile`. */
export const useOrderDocument = (
  orderId: string,
  kind: OrderDocument,
  number?: number,
): Write<string, void> =>
  useWrite((fileName) => {
    const request = { ...ofOrder(orderId), fileName };
    return kind === 'invoice'
      ? download('GET /orders/:id/invoice', { ...request, query: { number } })
      : download('GET /orders/:id/credit-note', request);
  });

/** Read once for each opening of its form, so that no later read takes the form away from under what is typed. */
export const useBilling = (orderId: string): UseQueryResult<OrderBilling> =>
  useQuery({
    queryKey: ['billing', orderId],
    queryFn: () => call('GET /orders/:id/billing', ofOrder(orderId)),
    staleTime: Infinity,
    gcTime: 0,
  });

/** Null removes the company. */
export const useSaveBilling = (orderId: string): Write<BillingDetails | null, OrderBilling> =>
  useWrite(
    (body) =>
      body
        ? call('PUT /orders/:id/billing', { ...ofOrder(orderId), body })
        : call('DELETE /orders/:id/billing', ofOrder(orderId)),
    { done: 'reports.billing.saved' },
  );

export const useGalaFile = (eventId: string, name: DownloadName): Write<string, void> =>
  useWrite((fileName) =>
    download('GET /galas/:id/downloads/:name', { params: { id: eventId, name }, fileName }),
  );

export const useArchiveSizes = (eventId: string): UseQueryResult<ArchiveSizes> =>
  useQuery({
    queryKey: ['downloads', eventId],
    queryFn: () => call('GET /galas/:id/downloads', { params: { id: eventId } }),
    meta: { stored: true },
  });
