import type { BankCredit } from '@csm/contract/schemas/statements';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Heading } from '@/components/common';
import { Page, PagedList } from '@/components/shared';
import { AssignSheet } from '@/components/statements/AssignSheet';
import { CreditCard } from '@/components/statements/CreditCard';
import { StatementUpload } from '@/components/statements/StatementUpload';
import { useOpenCredits } from '@/hooks/statements';

export function Statements(): ReactNode {
  const { t } = useTranslation();
  const credits = useOpenCredits();
  const [assigning, setAssigning] = useState<BankCredit>();
  return (
    <Page banner scroll={false} title={t('common.nav.statements')}>
      <PagedList
        query={credits}
        keyOf={(credit) => credit.id}
        renderItem={(credit) => <CreditCard credit={credit} onAssign={() => setAssigning(credit)} />}
        header={
          <>
            <StatementUpload />
            {credits.items.length > 0 && <Heading>{t('statements.review')}</Heading>}
          </>
        }
        empty={{ icon: 'task-alt', title: t('statements.none'), message: t('statements.noneHint') }}
      />
      {assigning && <AssignSheet credit={assigning} onClose={() => setAssigning(undefined)} />}
    </Page>
  );
}
