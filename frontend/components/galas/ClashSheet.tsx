import type { GalaInput } from '@csm/contract/schemas/galas';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, ChipRow, Panel, Text } from '@/components/common';
import type { FormHandle } from '@/components/forms';
import { Sheet } from '@/components/shared';
import { useFormat } from '@/i18n/use-format';

import type { Clash } from './merge-gala';

interface ClashProps {
  form: FormHandle<GalaInput>;
}

function ClashChoice({ form, clash }: ClashProps & { clash: Clash }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const name = clash.type ? (`ticketTypes.${clash.type.place}.${clash.field}` as const) : clash.field;
  const [current, currency] = useWatch({ control: form.control, name: [name, 'currency'] });
  const label = clash.type
    ? `${clash.type.name}: ${t(`galas.type.${clash.field}`)}`
    : t(`galas.field.${clash.field}`);

  function inWords(value: unknown): string {
    if (clash.field === 'startsAt') return format.venueTime(value as string);
    if (clash.field === 'country') return format.country(value as string);
    if (clash.field === 'priceCents') return format.money(value as number, currency);
    if (clash.field === 'posterUrl') return t(value ? 'galas.clash.newPoster' : 'galas.clash.noPoster');
    if (clash.field === 'status') return t(`codes.galaStatus.${value as GalaInput['status']}`);
    if (clash.field !== 'categories') return typeof value === 'number' ? format.number(value) : String(value);
    return (value as GalaInput['categories']).map((category) => t(`codes.category.${category}`)).join(', ');
  }

  return (
    <Panel>
      <Text variant="label">{label}</Text>
      <ChipRow<'mine' | 'theirs'>
        wrap
        label={label}
        options={(['mine', 'theirs'] as const).map((side) => ({
          value: side,
          label: t(`galas.clash.${side}`, { value: inWords(clash[side]) }),
        }))}
        value={String(current) === String(clash.theirs) ? 'theirs' : 'mine'}
        onChange={(side) => form.setValue(name, clash[side] as never, { shouldDirty: true })}
      />
    </Panel>
  );
}

export function ClashSheet({
  form,
  clashes,
  onClose,
}: ClashProps & { clashes: Clash[]; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('galas.clash.title')} onClose={onClose}>
      <Text tone="muted">{t(clashes.length > 0 ? 'galas.clash.choose' : 'galas.clash.merged')}</Text>
      {clashes.map((clash, place) => (
        <ClashChoice key={place} form={form} clash={clash} />
      ))}
      <Button label={t('galas.clash.review')} onPress={onClose} />
    </Sheet>
  );
}
