import { inFours } from '@csm/contract/rules/grouping';
import { links } from '@csm/contract/rules/links';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Grid, Panel, QrCode } from '@/components/common';
import { confirm, Fact, Loaded, Page } from '@/components/shared';
import { useReplaceScannerCode, useScannerCode } from '@/hooks/promoter';
import { absoluteUrl } from '@/api/api-address';
import type { ScreenProps } from '@/routing/types';
import { useMay, usePromoterRole } from '@/store/workplace';

export function ScannerCode({ navigation }: ScreenProps<'ScannerCode'>): ReactNode {
  const { t } = useTranslation();
  const code = useScannerCode();
  const owner = usePromoterRole() === 'owner';
  const mayReplace = useMay('door.manage');
  const replace = useReplaceScannerCode();

  async function askToReplace(): Promise<void> {
    const question = { title: t('door.code.replaceTitle'), message: t('door.code.replaceMessage') };
    if (await confirm({ ...question, confirmLabel: t('door.code.replaceConfirm'), danger: true }))
      replace.mutate();
  }

  return (
    <Page banner width="narrow" title={t('door.code.title')} onRefresh={code.refetch}>
      <Loaded query={code}>
        {(scannerCode) => (
          <Card
            icon="qr-code-2"
            title={t(owner ? 'door.code.forStaff' : 'account.team.yourCode')}
            subtitle={t(owner ? 'door.code.hint' : 'account.team.yourCodeHint')}
          >
            <QrCode size={240} value={absoluteUrl(links.door(scannerCode))} label={t('door.code.qr')} />
            <Panel>
              <Fact copy={scannerCode} label={t('door.code.title')} value={inFours(scannerCode)} />
            </Panel>
            <Grid gap="sm">
              <Button
                icon="qr-code-scanner"
                label={t('door.code.scanHere')}
                onPress={() => navigation.navigate('Door', { secret: scannerCode })}
              />
              {mayReplace && (
                <Button
                  writes
                  variant="outline"
                  icon="autorenew"
                  label={t('door.code.replace')}
                  busy={replace.isPending}
                  onPress={askToReplace}
                />
              )}
            </Grid>
          </Card>
        )}
      </Loaded>
    </Page>
  );
}
