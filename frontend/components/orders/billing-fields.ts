import type { BillingDetails } from '@csm/contract/schemas/documents';

export const NO_COMPANY: BillingDetails = { company: '', address: '', vatNumber: '' };

/** For the checkout and for the sheet on an order. */
export const billingFields = [
  { name: 'company', autoComplete: 'organization' },
  { name: 'address', autoComplete: 'street-address', multiline: true },
  { name: 'vatNumber', kind: 'code' },
] as const;
