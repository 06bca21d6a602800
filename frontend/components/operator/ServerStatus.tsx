import { formatBytes } from '@csm/contract/rules/bytes';
import type { Language } from '@csm/contract/schemas/codes';
import type { ServerStatus } from '@csm/contract/schemas/server';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Panel } from '@/components/common';
import { Fact, Loaded, Notice } from '@/components/shared';
import { useServerStatus } from '@/hooks/operator';
import { useFormat } from '@/i18n/use-format';

const UPLOADS_NAMED = 3;

/** What the operators are also mailed about. Nothing while all is well. */
export function ServerProblems(): ReactNode {
  const { t } = useTranslation();
  const { number } = useFormat();
  const { data } = useServerStatus();
  if (!data) return null;
  const { problems, disk, backup, mail } = data;
  const missing = backup.missingUploads;
  const space = disk.full ? 'diskFull' : 'diskLow';
  return (
    <>
      {problems.includes('disk') && (
        <Notice
          tone={disk.full ? 'danger' : 'warning'}
          title={t(`operator.server.${space}`)}
          message={t(`operator.server.${space}Hint`)}
        />
      )}
      {problems.includes('database_disk') && (
        <Notice
          tone="danger"
          title={t('operator.server.databaseFull')}
          message={t('operator.server.databaseFullHint')}
        />
      )}
      {backup.failure !== null && (
        <Notice tone="danger" title={t('operator.server.backupFailed')} message={backup.failure} />
      )}
      {missing.length > 0 && (
        <Notice
          tone="warning"
          title={t('operator.server.uploadsMissing', { total: number(missing.length) })}
          message={t('operator.server.uploadsMissingHint', {
            names: missing.slice(0, UPLOADS_NAMED).join(', ') + (missing.length > UPLOADS_NAMED ? ', …' : ''),
          })}
        />
      )}
      {problems.includes('mail') && (
        <Notice
          tone="danger"
          title={t('operator.server.mailFailing', { total: number(mail.stuck) })}
          message={t('operator.server.mailFailingHint')}
        />
      )}
    </>
  );
}

function StatusCard({ problems, disk, backup, mail }: ServerStatus): ReactNode {
  const { t, i18n } = useTranslation();
  const { deviceTime, number } = useFormat();
  return (
    <Card icon="dns" title={t('operator.tab.server')} subtitle={t('operator.server.hint')}>
      {problems.length === 0 && <Badge tone="accent" icon="check-circle" label={t('operator.server.fine')} />}
      <Panel>
        <Fact
          label={t('operator.server.freeSpace')}
          value={formatBytes(disk.freeBytes, i18n.language as Language)}
        />
        <Fact
          label={t('operator.server.lastBackup')}
          value={backup.lastGoodAt ? deviceTime(backup.lastGoodAt) : t('operator.server.noBackup')}
        />
        <Fact label={t('operator.server.mailWaiting')} value={number(mail.waiting)} />
        <Fact label={t('operator.server.mailFailed')} value={number(mail.failed)} />
      </Panel>
    </Card>
  );
}

export function ServerCard(): ReactNode {
  return <Loaded query={useServerStatus()}>{(status) => <StatusCard {...status} />}</Loaded>;
}
