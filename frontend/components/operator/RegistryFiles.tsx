import {
  REGISTRY_FILE_MB,
  registryColumns,
  registryKinds,
  type RegistryKind,
} from '@csm/contract/schemas/registry';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Divider } from '@/components/common';
import { ListRow, Notice, type NoticeProps } from '@/components/shared';
import { useImportRegistry, useRegistryStatus } from '@/hooks/operator';
import { useFormat } from '@/i18n/use-format';
import { pickFile } from '@/platform/pick-file';

// Windows calls a CSV file an Excel sheet, and Android comma-separated values.
const TABLE_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

function FileRow({ kind }: { kind: RegistryKind }): ReactNode {
  const { t } = useTranslation();
  const { number } = useFormat();
  const { mutateAsync, isPending } = useImportRegistry(kind);
  const [outcome, setOutcome] = useState<NoticeProps>();
  const title = t(`operator.files.${kind}`);
  const label = t('operator.files.upload');

  async function send(): Promise<void> {
    const file = await pickFile(TABLE_TYPES, REGISTRY_FILE_MB);
    if (!file) return;
    setOutcome(undefined);
    const { imported } = await mutateAsync(file);
    setOutcome({
      tone: 'accent',
      title: file.name,
      message: t('operator.files.imported', { count: imported, rows: number(imported) }),
    });
  }

  const showFailure = ({ message }: Error): void =>
    setOutcome({ tone: 'danger', title: t('operator.files.failed'), message });

  return (
    <>
      <ListRow
        title={title}
        subtitle={registryColumns[kind].join(', ')}
        trailing={
          <Button
            small
            writes
            variant="outline"
            icon="upload-file"
            label={label}
            aria-label={`${label}: ${title}`}
            busy={isPending}
            onPress={() => send().catch(showFailure)}
          />
        }
      />
      {outcome && <Notice {...outcome} />}
    </>
  );
}

export function RegistryFiles(): ReactNode {
  const { t } = useTranslation();
  const { deviceTime } = useFormat();
  const updatedAt = useRegistryStatus().data?.updatedAt;
  return (
    <Card
      icon="table-chart"
      title={t('operator.files.title')}
      subtitle={
        updatedAt ? t('fighter.passport.registryUpdated', { time: deviceTime(updatedAt) }) : undefined
      }
    >
      {registryKinds.map((kind) => (
        <Fragment key={kind}>
          <Divider />
          <FileRow kind={kind} />
        </Fragment>
      ))}
    </Card>
  );
}
