import { type Gala, galaInput, type GalaInput, type GalaUpdate } from '@csm/contract/schemas/galas';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/api-error';
import { Grid } from '@/components/common';
import { Form, SubmitButton } from '@/components/forms';
import { type Refetch, useEditForm } from '@/components/forms/editing';
import { confirm, Page } from '@/components/shared';
import { toast } from '@/store/toast';
import { useSaveGala } from '@/hooks/galas';
import { useFormat } from '@/i18n/use-format';

import { CancelSection } from './CancelSection';
import { blankDraft, draftOf } from './gala-draft';
import { GalaChanges } from './GalaChanges';
import { BasicsSection, PosterSection, PublicationSection, RatesSection, VenueSection } from './GalaSections';
import { mergeGala } from './merge-gala';
import { TicketTypesSection } from './TicketTypesSection';

export function GalaEditor({
  gala,
  refetch,
}: {
  gala?: Gala;
  refetch?: Refetch<Gala | undefined>;
}): ReactNode {
  const { t } = useTranslation();
  const { venueTime } = useFormat();
  const navigation = useNavigation();
  const { mutateAsync } = useSaveGala();
  const form = useEditForm({
    schema: galaInput,
    record: gala,
    refetch,
    draftOf: (saved) => (saved ? draftOf(saved) : blankDraft()),
    merge: mergeGala,
    async onSubmit(input, from) {
      if (from && !(await agreesToDate(input, from))) return false;
      const saved = await (from ? update(input, from) : mutateAsync({ input }));
      if (saved) toast(t('galas.saved'));
      return saved;
    },
    onSaved: () => navigation.goBack(),
  });
  const { base } = form;

  /** Only the server knows what gyms have earned by now, so its refusal is the question. */
  async function update(input: GalaUpdate, { id, commissionPercent }: Gala): Promise<Gala | false> {
    if (input.commissionPercent >= commissionPercent) return mutateAsync({ id, input });
    return mutateAsync({ id, input: { ...input, keepEarnedCommission: true } }).catch(
      async (error: unknown) => {
        if (!(error instanceof ApiError) || error.code !== 'commission_falls') throw error;
        const agreed = await confirm({
          icon: 'payments',
          title: t('galas.lowerRate.question'),
          message: error.message,
          confirmLabel: t('galas.lowerRate.action'),
        });
        return agreed && mutateAsync({ id, input });
      },
    );
  }

  async function agreesToDate({ startsAt, timeZone }: GalaInput, from: Gala): Promise<boolean> {
    const moved = startsAt !== from.startsAtLocal || timeZone !== from.timeZone;
    if (!moved || from.status === 'draft') return true;
    return confirm({
      icon: 'edit-calendar',
      title: t('galas.move.question', { date: venueTime(startsAt) }),
      message: t('galas.move.effect'),
      confirmLabel: t('galas.move.action'),
    });
  }

  return (
    <Page
      banner
      title={t(gala ? 'galas.edit' : 'galas.new')}
      subtitle={base?.name}
      foot={<SubmitButton form={form} icon="check" label={t('common.save')} />}
    >
      <Form form={form} guard>
        <BasicsSection form={form} />
        <Grid minWidth={320} gap="lg">
          <VenueSection form={form} />
          <PosterSection form={form} />
        </Grid>
        <TicketTypesSection form={form} gala={base} />
        <RatesSection form={form} />
        <PublicationSection form={form} gala={base} />
      </Form>
      {base && base.status !== 'finished' && <CancelSection gala={base} onRefused={form.showChangesAfter} />}
      <GalaChanges form={form} />
    </Page>
  );
}
