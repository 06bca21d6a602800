import type {
  BankCredit,
  CreditAssignment,
  CreditsQuery,
  ListedCredit,
} from '@csm/contract/schemas/statements';

import { call } from '@/api/client';
import type { AppText } from '@/i18n/i18n';

import { ordersAndGalasKeys, ordersKey } from './orders';
import { usePaged, type Paged } from './shared/use-paged';
import { useWrite, type Write } from './shared/use-write';

/** Among the orders, since their suggestions and payments change with every order. */
export const useCredits = (state: CreditsQuery['state']): Paged<ListedCredit> =>
  usePaged(
    [...ordersKey, 'credits', state],
    (cursor) => call('GET /promoter/credits', { query: { state, cursor } }),
    {
      meta: { stored: true },
    },
  );

/** Each input names its credit, because a list hands a card on to the next credit. */
const useReview = <Input>(
  send: (input: Input) => Promise<BankCredit>,
  done: AppText,
): Write<Input, BankCredit> => useWrite(send, { invalidates: ordersAndGalasKeys, done });

export const useAssignCredit = (): Write<CreditAssignment & { id: string }, BankCredit> =>
  useReview(
    ({ id, ...body }) => call('POST /promoter/credits/:id/assign', { params: { id }, body }),
    'statements.done.assigned',
  );

export const useDismissCredit = (): Write<string, BankCredit> =>
  useReview(
    (id) => call('POST /promoter/credits/:id/dismiss', { params: { id } }),
    'statements.done.dismissed',
  );

export const useKeepAsSeparate = (): Write<string, BankCredit> =>
  useReview(
    (id) => call('POST /promoter/credits/:id/separate', { params: { id } }),
    'statements.done.separate',
  );

export const useTakeBack = (): Write<{ id: string; creditId: string }, BankCredit> =>
  useReview(
    ({ id, ...body }) => call('POST /promoter/credits/:id/take-back', { params: { id }, body }),
    'statements.done.takenBack',
  );

export const useReopenCredit = (): Write<Pick<BankCredit, 'id' | 'settledAt'>, BankCredit> =>
  useReview(
    ({ id, settledAt }) =>
      call('POST /promoter/credits/:id/reopen', {
        params: { id },
        body: { settledAt: settledAt ?? undefined },
      }),
    'statements.done.reopened',
  );
