import { STATEMENT_MEGABYTES } from '@csm/contract/schemas/statements';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiError } from '@/api/api-error';
import { Button, Card } from '@/components/common';
import { Notice } from '@/components/shared';
import { useFailureText } from '@/components/shared/use-failure-text';
import { useImportStatement } from '@/hooks/statements';
import { pickFile, type PickedFile } from '@/platform/pick-file';
import { toast } from '@/store/toast';

import { ImportResult } from './ImportResult';
import { StatementPreviewSheet } from './StatementPreviewSheet';

// Banks' files end in .tab and more, for which devices know no type. The server goes by the bytes.
const pickStatement = () => pickFile(['*/*'], STATEMENT_MEGABYTES).catch(toast);

const LAYOUT_MAY_HELP = /^statement_(layout_unknown|bad_day|bad_currency|\w+_figure)$/;

export function StatementUpload(): ReactNode {
  const { t } = useTranslation();
  const { mutateAsync: send, reset, isPending, data: outcome, error, variables } = useImportStatement();
  const failure = useFailureText(error);
  const [previewed, setPreviewed] = useState<PickedFile>();

  async function choose(): Promise<void> {
    const file = await pickStatement();
    if (!file) return;
    await send({ file }).catch(
      ({ code }: ApiError) => code === 'statement_layout_unknown' && setPreviewed(file),
    );
  }

  async function previewFirst(): Promise<void> {
    const file = await pickStatement();
    if (!file) return;
    reset();
    setPreviewed(file);
  }

  return (
    <Card title={t('statements.uploadTitle')} subtitle={t('statements.uploadHint')} icon="upload-file">
      {error && failure && !previewed && (
        <Notice
          tone="danger"
          message={failure}
          action={
            LAYOUT_MAY_HELP.test(error.code)
              ? { label: t('bankFiles.preview'), onPress: () => setPreviewed(variables.file) }
              : undefined
          }
        />
      )}
      {outcome && <ImportResult outcome={outcome} />}
      <Button writes icon="upload" label={t('statements.choose')} busy={isPending} onPress={choose} />
      <Button
        small
        variant="quiet"
        label={t('bankFiles.previewFirst')}
        disabled={isPending}
        onPress={previewFirst}
      />
      {previewed && (
        <StatementPreviewSheet
          file={previewed}
          onImport={(layout) => send({ file: previewed, layout })}
          onClose={() => setPreviewed(undefined)}
        />
      )}
    </Card>
  );
}
