import { z } from 'zod';

import { foldCode } from '../rules/folding';
import { id, instant, line, optionalLine, venueTime } from './common';

export const doorSignIn = z.object({ scannerCode: line(100).overwrite(foldCode) });
export type DoorSignIn = z.infer<typeof doorSignIn>;

export const scanInput = doorSignIn.extend({
  eventId: id,
  /** A ticket's code or short code. Any other QR code that the camera sees is `unknown`, not bad input. */
  ticketCode: optionalLine(8000).overwrite(foldCode),
  /** Made by the device for each scan, and sent again with a retry, which then gets the same answer. */
  scanId: line(100),
});
export type ScanInput = z.infer<typeof scanInput>;

export const scanOutcome = z.object({
  result: z.enum(['ok', 'used', 'void', 'wrong_event', 'unknown']),
  /** Only for a ticket of this gala. */
  typeName: z.string().optional(),
  /** When the ticket came in. */
  scannedAt: instant.optional(),
  scannedAtLocal: venueTime.optional(),
});
export type ScanOutcome = z.infer<typeof scanOutcome>;

export const orderTicketParams = z.object({ id, ticketId: id });
