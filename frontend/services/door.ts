import type { Page } from '@csm/contract/schemas/common';
import type { ScanInput, ScanOutcome } from '@csm/contract/schemas/door';
import type { EventFacts } from '@csm/contract/schemas/events';

import { api } from '@/api/http';

export const readDoorGalas = (scannerCode: string, cursor?: string): Promise<Page<EventFacts>> =>
  api.post('/door/galas', { scannerCode }, { params: { cursor } });

export const sendScan = (scan: ScanInput): Promise<ScanOutcome> => api.post('/door/scans', scan);
