import type { BankLayout, StatementPreview } from '@csm/contract/schemas/bank-layouts';
import type { ImportOutcome } from '@csm/contract/schemas/statements';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PickedFile } from '@/platform/pick-file';
import { upload } from '@/api/files';

import { ordersAndGalasKeys } from './orders';
import { useWrite, type Write } from './shared/use-write';

interface StatementFile {
  file: PickedFile;
  layout?: BankLayout;
}

const requestOf = ({ file, layout }: StatementFile) => ({ file, query: { layout: JSON.stringify(layout) } });

export const useImportStatement = (): Write<StatementFile, ImportOutcome> =>
  useWrite((input) => upload('POST /promoter/statements', requestOf(input)), {
    invalidates: ordersAndGalasKeys,
  });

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
