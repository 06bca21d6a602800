import type { ArchiveSizes, DownloadName } from '@csm/contract/schemas/downloads';

import { download } from '@/api/files';
import { api } from '@/api/http';

export type OrderDocument = 'invoice' | 'credit-note';

export const downloadOrderDocument = (
  orderId: string,
  kind: OrderDocument,
  fileName: string,
  secret?: string,
): Promise<void> => download(`/orders/${orderId}/${kind}`, fileName, { 'Order-Secret': secret });

export const downloadGalaFile = (eventId: string, name: DownloadName, fileName: string): Promise<void> =>
  download(`/galas/${eventId}/downloads/${name}`, fileName);

export const readArchiveSizes = (eventId: string): Promise<ArchiveSizes> =>
  api.get(`/galas/${eventId}/downloads`);
