import type { GalaInput } from '@csm/contract/schemas/galas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChangesSheet, type EditHandle, type FieldDescription } from '@/components/forms/editing';
import { useFormat } from '@/i18n/use-format';

import type { GalaField, TypeField } from './merge-gala';

export function GalaChanges({ form }: { form: EditHandle<unknown, GalaInput> }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words: Record<string, FieldDescription['inWords']> = {
    startsAt: format.venueTime,
    country: format.country,
    priceCents: (cents: number) => format.money(cents, form.getValues('currency')),
    status: (status: GalaInput['status']) => t(`codes.galaStatus.${status}`),
    categories: (chosen: GalaInput['categories']) =>
      chosen.map((code) => t(`codes.category.${code}`)).join(', '),
    ticketTypes: (types: GalaInput['ticketTypes']) => types.map(({ name }) => name).join(', '),
  };

  function describe(path: string): FieldDescription {
    const [field, place, typeField] = path.split('.') as [GalaField | 'ticketTypes', `${number}`, TypeField?];
    if (typeField) {
      const label = `${form.getValues(`ticketTypes.${place}.name`)}: ${t(`galas.type.${typeField}`)}`;
      return { label, inWords: words[typeField] };
    }
    const label = t(field === 'ticketTypes' ? 'galas.section.ticketTypes' : `galas.field.${field}`);
    return { label, inWords: words[field], picture: field === 'posterUrl' };
  }

  return <ChangesSheet form={form} describe={describe} />;
}
