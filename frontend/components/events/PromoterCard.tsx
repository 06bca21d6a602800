import type { EventDetail } from '@csm/contract/schemas/events';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, Picture, Text } from '@/components/common';
import { ListRow, Sheet } from '@/components/shared';
import { webLink } from '@/components/shared/web-link';

/** A web address, without the punctuation of the sentence around it. */
const WEB_ADDRESS = /(https?:\/\/\S*[^\s.,;:!?)'"])/;

function Terms({ terms }: { terms: string }): ReactNode {
  return (
    <Text selectable>
      {terms.split(WEB_ADDRESS).map((part, place) =>
        place % 2 === 0 ? (
          part
        ) : (
          <Text key={place} {...webLink(part)} tone="accent" style={{ textDecorationLine: 'underline' }}>
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}

/** Who sells the tickets, and on which terms. */
export function PromoterCard({ promoter }: Pick<EventDetail, 'promoter'>): ReactNode {
  const { t } = useTranslation();
  const [reading, setReading] = useState(false);
  return (
    <Card>
      <ListRow
        leading={<Picture uri={promoter.ticketLogoUrl} icon="business" size={48} fit="contain" />}
        title={promoter.name}
        subtitle={[t('codes.role.promoter'), promoter.federation].filter(Boolean).join(' · ')}
      />
      {!!promoter.terms && (
        <>
          <Divider />
          <ListRow title={t('events.terms')} onPress={() => setReading(true)} />
        </>
      )}
      {reading && (
        <Sheet title={t('events.terms')} onClose={() => setReading(false)}>
          <Terms terms={promoter.terms} />
        </Sheet>
      )}
    </Card>
  );
}
