import type { BankCredit } from '@csm/contract/schemas/statements';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Segments } from '@/components/common';
import { Page, PagedList } from '@/components/shared';
import { AssignSheet } from '@/components/statements/AssignSheet';
import { CreditCard } from '@/components/statements/CreditCard';
import { SettledCard } from '@/components/statements/SettledCard';
import { StatementUpload } from '@/components/statements/StatementUpload';
import { useCredits } from '@/hooks/credits';

export function Statements(): ReactNode {
  const { t } = useTranslation();
  const [state, setState] = useState<'open' | 'settled'>('open');
  const credits = useCredits(state);
  const [assigning, setAssigning] = useState<BankCredit>();
  return (
    <Page banner scroll={false} title={t('common.nav.statements')}>
      <PagedList
        query={credits}
        keyOf={(credit) => credit.id}
        renderItem={(credit) =>
          credit.state === 'open' ? (
            <CreditCard credit={credit} onAssign={() => setAssigning(credit)} />
          ) : (
            <SettledCard credit={credit} />
          )
        }
        header={
          <>
            <StatementUpload />
            <Segments
              label={t('statements.lists')}
              value={state}
              onChange={setState}
              options={[
                { value: 'open', label: t('statements.review') },
                { value: 'settled', label: t('statements.settledList') },
              ]}
            />
          </>
        }
        empty={
          state === 'open'
            ? { icon: 'task-alt', title: t('statements.none'), message: t('statements.noneHint') }
            : {
                icon: 'history',
                title: t('statements.noneSettled'),
                message: t('statements.noneSettledHint'),
              }
        }
      />
      {assigning && <AssignSheet credit={assigning} onClose={() => setAssigning(undefined)} />}
    </Page>
  );
}
