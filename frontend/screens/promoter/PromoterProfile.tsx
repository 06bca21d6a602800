import { inFours } from '@csm/contract/rules/grouping';
import { promoterInput, type PromoterInput } from '@csm/contract/schemas/promoters';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Grid } from '@/components/common';
import { Form, SubmitButton, TextField } from '@/components/forms';
import { ChangesSheet, type Refetch, useEditForm } from '@/components/forms/editing';
import { PictureField } from '@/components/forms/PictureField';
import { ApprovalNotice } from '@/components/promoter/ApprovalNotice';
import { FormPage, Page } from '@/components/shared';
import { type Promoter, usePromoter, useSavePromoter } from '@/hooks/promoter';
import { useMay } from '@/store/workplace';

const draftOf = (profile: Promoter): PromoterInput => ({
  federation: profile.federation,
  iban: inFours(profile.iban ?? ''),
  accountHolder: profile.accountHolder,
  address: profile.address,
  vatNumber: profile.vatNumber,
  terms: profile.terms,
  ticketLogoUrl: profile.ticketLogoUrl,
  password: '',
});

function ProfileForm({ profile, refetch }: { profile: Promoter; refetch: Refetch<Promoter> }): ReactNode {
  const { t } = useTranslation();
  const { mutateAsync } = useSavePromoter();
  const form = useEditForm({
    schema: promoterInput,
    record: profile,
    refetch,
    draftOf,
    onSubmit: (input) => mutateAsync(input),
  });
  const { control, base } = form;
  const typedIban = promoterInput.shape.iban.safeParse(useWatch({ control, name: 'iban' })).data;
  const field = (name: keyof PromoterInput) => ({ control, name, label: t(`promoter.field.${name}`) });

  const ownsAccount = useMay('iban.change');
  const refused = typeof profile.refusalReason === 'string';

  return (
    <Page
      banner
      title={t('promoter.title')}
      foot={
        <SubmitButton
          form={form}
          icon="check"
          label={t(refused ? 'promoter.approval.apply' : 'common.save')}
        />
      }
    >
      <ApprovalNotice promoter={profile} />
      <Form form={form} guard>
        <Card
          icon="account-balance"
          title={t('promoter.section.payment')}
          subtitle={t(ownsAccount ? 'promoter.hint.payment' : 'account.team.ownersAccount')}
          gap="lg"
        >
          {profile.approved && (
            <Badge tone="accent" icon="verified" label={t('promoter.approval.approved')} />
          )}
          <Grid minWidth={280} gap="lg">
            <TextField {...field('iban')} kind="code" disabled={!ownsAccount} />
            <TextField
              {...field('accountHolder')}
              disabled={!ownsAccount}
              hint={t('promoter.hint.accountHolder')}
            />
          </Grid>
          {!!base.iban && typedIban !== base.iban && (
            <TextField
              {...field('password')}
              kind="password"
              icon="lock-outline"
              hint={t('promoter.hint.password')}
            />
          )}
        </Card>
        <Card
          icon="business"
          title={t('promoter.section.organisation')}
          subtitle={t('promoter.hint.organisation')}
          gap="lg"
        >
          <Grid minWidth={280} gap="lg">
            <TextField {...field('federation')} />
            <TextField {...field('vatNumber')} kind="code" />
          </Grid>
          <TextField {...field('address')} multiline autoComplete="street-address" />
        </Card>
        <Card icon="confirmation-number" title={t('promoter.section.tickets')} gap="lg">
          <PictureField {...field('ticketLogoUrl')} hint={t('promoter.hint.ticketLogoUrl')} />
          <TextField {...field('terms')} multiline numberOfLines={8} hint={t('promoter.hint.terms')} />
        </Card>
      </Form>
      <ChangesSheet
        form={form}
        describe={(name) => ({ label: field(name).label, picture: name === 'ticketLogoUrl' })}
      />
    </Page>
  );
}

export function PromoterProfile(): ReactNode {
  const { t } = useTranslation();
  const query = usePromoter();
  return (
    <FormPage banner title={t('promoter.title')} query={query}>
      {(profile) => <ProfileForm profile={profile} refetch={query.refetch} />}
    </FormPage>
  );
}
