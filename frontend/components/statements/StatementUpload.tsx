import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Grid, Panel } from '@/components/common';
import { Figure, Notice } from '@/components/shared';
import { useFailureText } from '@/components/shared/use-failure-text';
import { useStatementUpload } from '@/hooks/statements';
import { useFormat } from '@/i18n/use-format';

export function StatementUpload(): ReactNode {
  const { t } = useTranslation();
  const { number } = useFormat();
  const { choose, isPending, data: outcome, error } = useStatementUpload();
  const failure = useFailureText(error);
  return (
    <Card title={t('statements.uploadTitle')} subtitle={t('statements.uploadHint')} icon="upload-file">
      {failure && <Notice tone="danger" message={failure} />}
      {outcome && (
        <Panel role="status">
          <Grid minWidth={90}>
            {(['matched', 'unmatched', 'repeated'] as const).map((count) => (
              <Figure key={count} caption={t(`statements.${count}`)} value={number(outcome[count])} />
            ))}
            {outcome.takenBack > 0 && (
              <Figure tone="danger" caption={t('statements.takenBack')} value={number(outcome.takenBack)} />
            )}
          </Grid>
        </Panel>
      )}
      <Button writes icon="upload" label={t('statements.choose')} busy={isPending} onPress={choose} />
    </Card>
  );
}
