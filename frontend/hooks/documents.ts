import type { ArchiveSizes, DownloadName } from '@csm/contract/schemas/downloads';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  downloadGalaFile,
  downloadOrderDocument,
  readArchiveSizes,
  type OrderDocument,
} from '@/services/documents';
import { useWallet } from '@/store/wallet';

import { useWrite, type Write } from './shared/use-write';

export type { OrderDocument };

const secretOf = (orderId: string): string | undefined => useWallet.getState()[orderId]?.secret;

/** Takes the name to save the file under, as does `useGalaFile`. A guest's secret comes from the wallet. */
export const useOrderDocument = (orderId: string, kind: OrderDocument): Write<string, void> =>
  useWrite((fileName) => downloadOrderDocument(orderId, kind, fileName, secretOf(orderId)));

export const useGalaFile = (eventId: string, name: DownloadName): Write<string, void> =>
  useWrite((fileName) => downloadGalaFile(eventId, name, fileName));

export const useArchiveSizes = (eventId: string): UseQueryResult<ArchiveSizes> =>
  useQuery({ queryKey: ['downloads', eventId], queryFn: () => readArchiveSizes(eventId) });
