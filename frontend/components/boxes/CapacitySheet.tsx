import { boxChange, type TicketBox } from '@csm/contract/schemas/boxes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '@/components/common';
import { FormSheet, NumberField, useForm } from '@/components/forms';
import { useChangeBox } from '@/hooks/boxes';

const schema = boxChange.pick({ capacity: true }).required();

export function CapacitySheet({
  eventId,
  box,
  onClose,
}: {
  eventId: string;
  box: TicketBox;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const change = useChangeBox(eventId, box.ticketTypeId);
  const form = useForm({
    schema,
    defaultValues: { capacity: box.capacity },
    onSubmit: (values) => change.mutateAsync(values).then(onClose),
  });
  const add = (seats: number): void =>
    form.setValue('capacity', (form.getValues('capacity') || box.capacity) + seats, { shouldDirty: true });

  return (
    <FormSheet form={form} title={box.name} submit={{ label: t('common.save') }} onClose={onClose}>
      <NumberField
        control={form.control}
        name="capacity"
        label={t('boxes.capacity')}
        hint={t('boxes.capacityHint', { taken: box.sold + box.held })}
      />
      <Row wrap>
        {[10, 50, 100].map((seats) => (
          <Button key={seats} small variant="outline" label={`+${seats}`} onPress={() => add(seats)} />
        ))}
      </Row>
    </FormSheet>
  );
}
