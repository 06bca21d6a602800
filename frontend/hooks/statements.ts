import { STATEMENT_MEGABYTES, type BankCredit, type ImportOutcome } from '@csm/contract/schemas/statements';

import { toast } from '@/store/toast';
import { pickFile } from '@/platform/pick-file';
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

/** `choose` opens the file picker and sends the file. A refusal stays in `error`, since it takes reading. */
export function useStatementUpload(): Write<string, ImportOutcome> & { choose: () => Promise<void> } {
  const write = useWrite(
    (uri: string) => upload('POST /promoter/statements', { file: { uri, type: 'application/xml' } }),
    { invalidates },
  );
  async function choose(): Promise<void> {
    const file = await pickFile(['application/xml', 'text/xml'], STATEMENT_MEGABYTES).catch(toast);
    if (file) await write.mutateAsync(file.uri).catch(() => undefined);
  }
  return { ...write, choose };
}

export const useAssignCredit = (creditId: string): Write<string, BankCredit> =>
  useWrite(
    (orderId) => call('POST /promoter/credits/:id/assign', { params: { id: creditId }, body: { orderId } }),
    { invalidates, done: 'orders.pay.done' },
  );

export const useDismissCredit = (): Write<string, BankCredit> =>
  useWrite((id) => call('POST /promoter/credits/:id/dismiss', { params: { id } }), {
    invalidates: [creditsKey],
  });
