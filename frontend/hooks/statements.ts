import type { BankLayout, StatementPreview } from '@csm/contract/schemas/bank-layouts';
import type { BankCredit, ImportOutcome } from '@csm/contract/schemas/statements';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PickedFile } from '@/platform/pick-file';
import { call } from '@/api/client';
import { upload } from '@/api/files';

import { ordersAndGalasKeys } from './orders';
import { refetchOn } from './shared/refetch-on';
import { usePaged, type Paged } from './shared/use-paged';
import { useWrite, type Write } from './shared/use-write';

const creditsKey = ['credits'];
refetchOn(['payment'], creditsKey);
const invalidates = [creditsKey, ...ordersAndGalasKeys];

export const useOpenCredits = (): Paged<BankCredit> =>
  usePaged(creditsKey, (cursor) => call('GET /promoter/credits', { query: { cursor } }), {
    meta: { stored: true },
  });

interface StatementFile {
  file: PickedFile;
  layout?: BankLayout;
}

const requestOf = ({ file, layout }: StatementFile) => ({ file, query: { layout: JSON.stringify(layout) } });

export const useImportStatement = (): Write<StatementFile, ImportOutcome> =>
  useWrite((input) => upload('POST /promoter/statements', requestOf(input)), { invalidates });

/** Lasts only while it is on screen. The last reading stays there until that of a changed layout comes. */
export const useStatementPreview = (
  file: PickedFile,
  layout?: BankLayout,
): UseQueryResult<StatementPreview> =>
  useQuery({
    queryKey: ['statement-preview', file.name, layout],
    queryFn: () => upload('POST /promoter/statements/preview', requestOf({ file, layout })),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });

export const useAssignCredit = (creditId: string): Write<string, BankCredit> =>
  useWrite(
    (orderId) => call('POST /promoter/credits/:id/assign', { params: { id: creditId }, body: { orderId } }),
    { invalidates, done: 'orders.pay.done' },
  );

export const useDismissCredit = (): Write<string, BankCredit> =>
  useWrite((id) => call('POST /promoter/credits/:id/dismiss', { params: { id } }), {
    invalidates: [creditsKey],
  });
