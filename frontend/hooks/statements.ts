import { STATEMENT_MEGABYTES, type BankCredit, type ImportOutcome } from '@csm/contract/schemas/statements';

import { toast } from '@/components/shared';
import { i18n } from '@/i18n/i18n';
import { pickFile } from '@/platform/pick-file';
import { assignCredit, dismissCredit, readOpenCredits, uploadStatement } from '@/services/statements';

import { salesKeys } from './sales';
import { usePaged, type Paged } from './usePaged';
import { useWrite, type Write } from './useWrite';

const creditsKey = ['credits'];
const invalidates = [creditsKey, ...salesKeys];

export const useOpenCredits = (): Paged<BankCredit> => usePaged(creditsKey, readOpenCredits);

/** `choose` opens the file picker and sends the file. A refusal stays in `error`, since it takes reading. */
export function useStatementUpload(): Write<string, ImportOutcome> & { choose: () => Promise<void> } {
  const write = useWrite(uploadStatement, { invalidates });
  async function choose(): Promise<void> {
    const file = await pickFile(['application/xml', 'text/xml'], STATEMENT_MEGABYTES).catch(toast);
    if (file) await write.mutateAsync(file.uri).catch(() => undefined);
  }
  return { ...write, choose };
}

export const useAssignCredit = (creditId: string): Write<string, BankCredit> =>
  useWrite((orderId) => assignCredit(creditId, orderId), { invalidates, done: i18n.t('orders.pay.done') });

export const useDismissCredit = (): Write<string, BankCredit> =>
  useWrite(dismissCredit, { invalidates: [creditsKey] });
