import { type Gala, galaInput, type GalaInput } from '@csm/contract/schemas/galas';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Grid } from '@/components/common';
import { Form, SubmitButton, useForm } from '@/components/forms';
import { confirm, Page } from '@/components/shared';
import { toast } from '@/store/toast';
import { useSaveGala } from '@/hooks/galas';
import { useFormat } from '@/i18n/use-format';

import { CancelSection } from './CancelSection';
import { ClashSheet } from './ClashSheet';
import { blankDraft, draftOf } from './gala-draft';
import { BasicsSection, PosterSection, PublicationSection, RatesSection, VenueSection } from './GalaSections';
import { type Clash, mergeGala } from './merge-gala';
import { TicketTypesSection } from './TicketTypesSection';

export function GalaEditor({ gala }: { gala?: Gala }): ReactNode {
  const { t } = useTranslation();
  const { venueTime } = useFormat();
  const navigation = useNavigation();
  const { mutateAsync } = useSaveGala();
  // The version that the edits started from. A newer one read in the background must not pass for it.
  const [base, setBase] = useState(gala);
  const [clashes, setClashes] = useState<Clash[]>();
  const form = useForm({
    schema: galaInput,
    defaultValues: base ? draftOf(base) : blankDraft(),
    onSubmit: save,
  });

  async function agreesToDate({ startsAt, timeZone }: GalaInput): Promise<boolean> {
    const moved = startsAt !== base?.startsAtLocal || timeZone !== base.timeZone;
    if (!moved || !base || base.status === 'draft') return true;
    return confirm({
      icon: 'edit-calendar',
      title: t('galas.move.question', { date: venueTime(startsAt) }),
      message: t('galas.move.effect'),
      confirmLabel: t('galas.move.action'),
    });
  }

  async function save(input: GalaInput): Promise<boolean> {
    if (!(await agreesToDate(input))) return false;
    const { theirs } = await mutateAsync({ input, base });
    if (base && theirs) {
      const { merged, clashes: found } = mergeGala(draftOf(base), form.getValues(), draftOf(theirs));
      form.reset(draftOf(theirs));
      form.reset(merged, { keepDefaultValues: true });
      setBase(theirs);
      setClashes(found);
      return false;
    }
    toast(t('galas.saved'));
    navigation.goBack();
    return true;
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
      {base && base.status !== 'finished' && <CancelSection gala={base} />}
      {clashes && <ClashSheet form={form} clashes={clashes} onClose={() => setClashes(undefined)} />}
    </Page>
  );
}
