import type { EventFacts } from '@csm/contract/schemas/events';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Card } from '@/components/common';
import { EventStrip } from '@/components/events/EventParts';

/** Opens the gala's public page. */
export function GalaCard({ event }: { event: EventFacts }): ReactNode {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}>
      <EventStrip event={event} />
    </Card>
  );
}
