import type { BankLayout, StatementPreview } from '@csm/contract/schemas/bank-layouts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';
import { Loaded, Notice, Sheet } from '@/components/shared';
import { useStatementPreview } from '@/hooks/statements';
import type { PickedFile } from '@/platform/pick-file';

import { LayoutFields } from './LayoutFields';
import { PreviewedCredits } from './PreviewedCredits';

interface StatementPreviewSheetProps {
  file: PickedFile;
  /** Without a layout if the file is read as it would be anyway. */
  onImport: (layout: BankLayout | undefined) => Promise<unknown>;
  onClose: () => void;
}

/** Nothing in the file tells debits from credits, which is right only if it has no debits. */
const mayHideDebits = ({ known, layout, debits, creditCount }: StatementPreview): boolean =>
  !known && creditCount > 0 && debits === 0 && !layout?.debit && !layout?.direction;

export function StatementPreviewSheet({ file, onImport, onClose }: StatementPreviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const [corrected, setCorrected] = useState<BankLayout>();
  const [correcting, setCorrecting] = useState(false);
  const [failure, setFailure] = useState<Error>();
  const query = useStatementPreview(file, corrected);

  function draw(preview: StatementPreview): ReactNode {
    const { known, problem, columns } = preview;
    const layout = corrected ?? preview.layout ?? undefined;
    const hasQuestion = !known && columns.some(({ unknownMarks }) => unknownMarks.length > 0);
    const showsFields = correcting || !!corrected || !!problem || hasQuestion;
    return (
      <>
        {!known && <Notice message={t('bankFiles.newLayout')} />}
        {layout && showsFields && <LayoutFields layout={layout} columns={columns} onChange={setCorrected} />}
        {problem ? (
          <Notice tone="danger" message={problem.message} />
        ) : (
          <PreviewedCredits preview={preview} />
        )}
        {mayHideDebits(preview) && <Notice tone="warning" message={t('bankFiles.noDebits')} />}
        {failure && <Notice tone="danger" message={failure.message} />}
        {layout && !showsFields && (
          <Button
            variant="outline"
            icon="edit"
            label={t('bankFiles.correct')}
            onPress={() => setCorrecting(true)}
          />
        )}
        <Button
          writes
          icon="upload"
          label={t('bankFiles.import')}
          disabled={!!problem || query.isPlaceholderData}
          onPress={() => onImport(known ? corrected : layout).then(onClose, setFailure)}
        />
      </>
    );
  }

  return (
    <Sheet title={t('bankFiles.title')} onClose={onClose}>
      <Loaded query={query}>{draw}</Loaded>
    </Sheet>
  );
}
