import { links } from '@csm/contract/rules/links';
import type { Registration } from '@csm/contract/schemas/registrations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Stack, Text } from '@/components/common';
import { CopyButton, RecordCard } from '@/components/shared';
import { toast } from '@/store/toast';
import { absoluteUrl } from '@/api/api-address';
import { shareLink } from '@/platform/share-link';

export function LinkCard({ entry }: { entry: Registration }): ReactNode {
  const { t } = useTranslation();
  const url = absoluteUrl(links.fighterLink(entry.eventId, entry.linkCode));
  const forSale = entry.event.status === 'published' && !entry.event.past;
  const message = t('board.link.message', { gala: entry.event.name, url });
  return (
    <RecordCard
      icon="confirmation-number"
      title={t('board.link.title')}
      subtitle={t('board.link.hint')}
      facts={[
        { caption: t('board.link.code'), value: entry.linkCode },
        { caption: t('board.link.sold'), value: entry.ticketsSold ?? 0 },
      ]}
      actions={[
        forSale &&
          !!shareLink && {
            label: t('board.link.share'),
            icon: 'share',
            variant: 'outline',
            onPress: () => shareLink?.(message).catch(toast),
          },
      ]}
    >
      {forSale && (
        <Row>
          <Stack grow>
            <Text selectable variant="small" tone="muted">
              {url}
            </Text>
          </Stack>
          <CopyButton label={t('board.link.address')} text={url} />
        </Row>
      )}
    </RecordCard>
  );
}
