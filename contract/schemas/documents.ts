import { z } from 'zod';

import { line, optionalLine, paragraphs, says } from './common';

const MAX_ADDRESS_LINES = 8;

/** The company that an invoice is made out to. */
export const billingDetails = z.object({
  company: line(120),
  address: paragraphs(300)
    .min(1)
    .refine((address) => address.split(/\s*\n\s*/).length <= MAX_ADDRESS_LINES, says('addressLines')),
  vatNumber: optionalLine(30).optional(),
});
export type BillingDetails = z.infer<typeof billingDetails>;

export const orderBilling = z.object({
  details: z.object({ company: z.string(), address: z.string(), vatNumber: z.string() }).nullable(),
  /** The invoice has been issued, so the details can no longer change. */
  issued: z.boolean(),
});
export type OrderBilling = z.infer<typeof orderBilling>;
