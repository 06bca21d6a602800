import type { ArchiveSizes, DownloadName } from '@csm/contract/schemas/downloads';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { call } from '@/api/client';
import { download } from '@/api/files';
import { useWallet } from '@/store/wallet';

import { useWrite, type Write } from './shared/use-write';

export type OrderDocument = 'invoice' | 'credit-note';

const secretOf = (orderId: string): string | undefined => useWallet.getState()[orderId]?.secret;

/** Takes the name to save the file under, as does `useGalaFile`. A guest's secret comes from the wallet. */
export const useOrderDocument = (
  orderId: string,
  kind: OrderDocument,
  number?: number,
): Write<string, void> =>
  useWrite((fileName) => {
    const request = { params: { id: orderId }, headers: { 'order-secret': secretOf(orderId) }, fileName };
    return kind === 'invoice'
      ? download('GET /orders/:id/invoice', { ...request, query: { number } })
      : download('GET /orders/:id/credit-note', request);
  });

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
