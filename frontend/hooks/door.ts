import { foldCode } from '@csm/contract/rules/folding';
import type { Page } from '@csm/contract/schemas/common';
import type { ScanOutcome } from '@csm/contract/schemas/door';
import type { EventFacts } from '@csm/contract/schemas/events';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { ApiError } from '@/api/api-error';
import { call } from '@/api/client';
import { haptics } from '@/platform/haptics';
import { newUuid } from '@/platform/uuid';
import { leaveDoor, useDoorPost, type DoorPost } from '@/store/door';
import { reloadStore } from '@/store/persisted';
import { toast } from '@/store/toast';

import { usePaged, type Paged } from './shared/use-paged';
import type { Write } from './shared/use-write';

/** After this, a green answer would vouch for the next visitor, whose code may not have been read. */
const ADMISSION_SHOWN_MS = 5000;

const readDoorGalas = (scannerCode: string, cursor?: string): Promise<Page<EventFacts>> =>
  call('POST /door/galas', { body: { scannerCode }, query: { cursor } });

/** Takes the code as typed, or the whole link that its QR code holds. Throws if the server does not know it. */
export async function openDoor(codeOrLink: string): Promise<void> {
  const scannerCode = foldCode(codeOrLink.slice(codeOrLink.indexOf('#') + 1));
  const { items } = await readDoorGalas(scannerCode);
  const [only, another] = items;
  useDoorPost.setState({ scannerCode, gala: only && !another ? { id: only.id, name: only.name } : null });
}

/** Undefined until the stored door has been read, and the code in the link tried. */
export function useDoor(linkedCode: string | undefined): DoorPost | undefined {
  const post = useDoorPost();
  const [ready, setReady] = useState(false);
  useEffect(() => {
    void reloadStore('door')
      .then(() => (linkedCode ? openDoor(linkedCode) : undefined))
      .catch(toast)
      .then(() => setReady(true));
  }, [linkedCode]);
  return ready ? post : undefined;
}

/** A code that the promoter has replaced signs this door out. */
function leaveIfReplaced(error: unknown): never {
  if (error instanceof ApiError && error.code === 'wrong_scanner_code') {
    toast(error);
    leaveDoor();
  }
  throw error;
}

export const useDoorGalas = (scannerCode: string): Paged<EventFacts> =>
  usePaged(['door', scannerCode], (cursor) => readDoorGalas(scannerCode, cursor).catch(leaveIfReplaced));

/** A scan that got no answer may have counted. Scanning that ticket again repeats it, and does not call it used. */
const unanswered = new Map<string, { scanId: string; at: number }>();
/** After this, the ticket may be in someone else's hand. */
const REPEATS_FOR_MS = 120_000;

export function useScan(scannerCode: string, eventId: string): Write<string, ScanOutcome> {
  const scan = useMutation<ScanOutcome, ApiError, string>({
    async mutationFn(code) {
      const ticketCode = foldCode(code);
      const earlier = unanswered.get(ticketCode);
      const { scanId, at } =
        earlier && Date.now() - earlier.at < REPEATS_FOR_MS ? earlier : { scanId: newUuid(), at: Date.now() };
      unanswered.set(ticketCode, { scanId, at });
      const outcome = await call('POST /door/scans', {
        keyless: true,
        body: { scannerCode, eventId, ticketCode, scanId },
      }).catch(leaveIfReplaced);
      unanswered.delete(ticketCode);
      return outcome;
    },
    onSettled: (outcome) => (outcome?.result === 'ok' ? haptics.success() : haptics.error()),
  });
  const { data, reset } = scan;
  useEffect(() => {
    if (data?.result !== 'ok') return;
    const timer = setTimeout(reset, ADMISSION_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [data, reset]);
  return scan;
}
