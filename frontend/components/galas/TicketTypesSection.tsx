import { minorDigits } from '@csm/contract/rules/money';
import { type Gala, MAX_TICKET_TYPES } from '@csm/contract/schemas/galas';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Card, Grid, IconButton, Panel, Row, Stack, Text } from '@/components/common';
import { useListShift } from '@/components/common/list-shift';
import { NumberField, SelectField, TextField, ToggleField } from '@/components/forms';

import { blankTicketType } from './gala-draft';
import { type SectionProps, useGalaField } from './GalaSections';
import type { TypeField } from './merge-gala';
import { currencies } from './places';

interface TypeEditorProps extends Pick<SectionProps, 'form'> {
  place: number;
  saved?: Gala['ticketTypes'][number];
  currency: string;
  /** It has only just taken another's place, so a tap on Remove was meant for that one. */
  shifted: boolean;
  onMoveUp: () => void;
  onRemove: () => void;
}

function TypeEditor({
  form,
  place,
  saved,
  currency,
  shifted,
  onMoveUp,
  onRemove,
}: TypeEditorProps): ReactNode {
  const { t } = useTranslation();
  const title = t('galas.type.title', { place: place + 1 });
  const field = (name: TypeField) =>
    ({
      control: form.control,
      name: `ticketTypes.${place}.${name}`,
      label: t(`galas.type.${name}`),
    }) as const;
  return (
    <Panel role="group" aria-label={title} gap="md">
      <Row gap="none">
        <Stack gap="none" grow>
          <Text variant="label">{title}</Text>
          {saved?.ordered && (
            <Text variant="tiny" tone="muted">
              {t('galas.type.taken', { sold: saved.sold, held: saved.held })}
            </Text>
          )}
        </Stack>
        {place > 0 && <IconButton icon="arrow-upward" label={t('galas.type.moveUp')} onPress={onMoveUp} />}
        {!saved?.ordered && (
          <IconButton
            icon="delete-outline"
            tone="danger"
            label={t('common.remove')}
            disabled={shifted}
            onPress={onRemove}
          />
        )}
      </Row>
      <Grid minWidth={280}>
        <TextField {...field('name')} />
        <Grid minWidth={120}>
          <NumberField {...field('priceCents')} currency={currency} />
          <NumberField {...field('capacity')} />
        </Grid>
      </Grid>
      {saved && (
        <Stack gap="none">
          <ToggleField {...field('paused')} />
          <ToggleField {...field('hidden')} />
        </Stack>
      )}
    </Panel>
  );
}

export function TicketTypesSection({ form, gala }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const field = useGalaField(form);
  const { fields, append, remove, move } = useFieldArray({ control, name: 'ticketTypes', keyName: 'key' });
  const currency = useWatch({ control, name: 'currency' });
  const shifted = useListShift(fields.map(({ key }) => key));
  const ordered = gala?.ticketTypes.some((type) => type.ordered);

  /** Prices are held in the minor unit, and 5000 must stay 5000 when euros become yen. */
  function keepAmounts(): void {
    const { currency: picked, ticketTypes } = form.getValues();
    const factor = 10 ** (minorDigits(picked) - minorDigits(currency));
    ticketTypes.forEach(({ priceCents }, place) => {
      if (!priceCents || factor === 1) return;
      const scaled = Number((priceCents * factor).toFixed(4));
      form.setValue(`ticketTypes.${place}.priceCents`, scaled, { shouldDirty: true, shouldValidate: true });
    });
  }

  return (
    <Card icon="confirmation-number" title={t('galas.section.ticketTypes')} gap="lg">
      <SelectField
        {...field('currency')}
        options={[...new Set([...currencies, currency])].map((value) => ({ value, label: value }))}
        disabled={ordered}
        onPicked={keepAmounts}
        hint={ordered ? t('galas.hint.currency') : undefined}
      />
      {fields.map(({ key, id }, place) => (
        <TypeEditor
          key={key}
          form={form}
          place={place}
          saved={gala?.ticketTypes.find((type) => type.id === id)}
          currency={currency}
          shifted={shifted}
          onMoveUp={() => move(place, place - 1)}
          onRemove={() => remove(place)}
        />
      ))}
      <Button
        variant="outline"
        icon="add"
        label={t('galas.type.add')}
        disabled={fields.length >= MAX_TICKET_TYPES}
        onPress={() => append(blankTicketType)}
      />
    </Card>
  );
}
