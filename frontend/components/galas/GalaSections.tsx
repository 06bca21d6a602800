import type { Gala, GalaInput } from '@csm/contract/schemas/galas';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, Grid } from '@/components/common';
import { useCategoryOptions } from '@/components/events/categories';
import { POSTER_RATIO } from '@/components/events/EventParts';
import {
  ChipsField,
  DateField,
  type FormHandle,
  NumberField,
  SelectField,
  TextField,
  ToggleField,
} from '@/components/forms';
import { PictureField } from '@/components/forms/PictureField';
import { ApprovalNotice } from '@/components/promoter/ApprovalNotice';
import { useFormat } from '@/i18n/use-format';
import { usePromoter } from '@/hooks/promoter';

import type { GalaField } from './merge-gala';
import { countries, currencyOf, zonesOf } from './places';

export interface SectionProps {
  form: FormHandle<GalaInput>;
  /** The saved gala, unless this is a new one. */
  gala?: Gala;
}

/** Binds a field and gives it its label. */
export function useGalaField({ control }: FormHandle<GalaInput>): (name: GalaField) => {
  control: typeof control;
  name: GalaField;
  label: string;
} {
  const { t } = useTranslation();
  return (name) => ({ control, name, label: t(`galas.field.${name}`) });
}

export function BasicsSection({ form }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const field = useGalaField(form);
  return (
    <Card icon="sports-mma" title={t('galas.section.basics')} gap="lg">
      <Grid minWidth={280} gap="lg">
        <TextField {...field('name')} />
        <DateField {...field('startsAt')} time hint={t('galas.hint.startsAt')} />
      </Grid>
      <ChipsField {...field('categories')} options={useCategoryOptions()} />
    </Card>
  );
}

export function VenueSection({ form }: SectionProps): ReactNode {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const field = useGalaField(form);
  const [country, timeZone] = useWatch({ control: form.control, name: ['country', 'timeZone'] });

  const collator = new Intl.Collator(i18n.language);
  const countryOptions = [...new Set([...countries, country])]
    .filter(Boolean)
    .map((value) => ({ value, label: format.country(value) }))
    .sort((a, b) => collator.compare(a.label, b.label));
  const zoneOptions = [...new Set([...zonesOf(country), timeZone])]
    .filter(Boolean)
    .map((value) => ({ value, label: value.replaceAll('_', ' ') }));

  function followCountry(): void {
    const { country: picked, ticketTypes } = form.getValues();
    const [zone = '', ...others] = zonesOf(picked);
    const change = { shouldDirty: true, shouldValidate: true };
    form.setValue('timeZone', others.length > 0 ? '' : zone, change);
    const currency = currencyOf(picked);
    // Typed prices mean the currency that they were typed in.
    if (currency && !ticketTypes.some((type) => type.priceCents)) form.setValue('currency', currency, change);
  }

  return (
    <Card icon="place" title={t('galas.section.venue')} style={{ flexGrow: 1 }} gap="lg">
      <TextField {...field('venueName')} />
      <TextField {...field('city')} />
      <SelectField {...field('country')} options={countryOptions} onPicked={followCountry} />
      <SelectField {...field('timeZone')} options={zoneOptions} />
    </Card>
  );
}

export function PosterSection({ form }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const field = useGalaField(form)('posterUrl');
  return (
    <Card icon="image" title={field.label} style={{ flexGrow: 1 }} gap="lg">
      <PictureField {...field} aspectRatio={POSTER_RATIO} hint={t('galas.hint.posterUrl')} />
    </Card>
  );
}

export function RatesSection({ form }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const field = useGalaField(form);
  return (
    <Card icon="percent" title={t('galas.section.rates')}>
      <Grid minWidth={280} gap="lg">
        <NumberField
          {...field('commissionPercent')}
          digits={2}
          unit="%"
          hint={t('galas.hint.commissionPercent')}
        />
        <NumberField {...field('vatPercent')} digits={2} unit="%" hint={t('galas.hint.vatPercent')} />
      </Grid>
    </Card>
  );
}

export function PublicationSection({ form, gala }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const field = useGalaField(form);
  const promoter = usePromoter().data;
  if (gala?.status === 'finished') return null;
  return (
    <Card icon="campaign" title={t('galas.section.publication')} gap="lg">
      {promoter && <ApprovalNotice promoter={promoter} />}
      <ChipsField
        {...field('status')}
        single
        hint={t('galas.hint.status')}
        options={[
          { value: 'draft', icon: 'edit-note', label: t('codes.galaStatus.draft') },
          { value: 'published', icon: 'public', label: t('codes.galaStatus.published') },
        ]}
      />
      <ToggleField {...field('ticketsOnSale')} hint={t('galas.hint.ticketsOnSale')} />
    </Card>
  );
}
