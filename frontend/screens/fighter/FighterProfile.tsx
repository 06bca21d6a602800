import {
  fighterInput,
  type FighterInput,
  type FighterProfile as Profile,
} from '@csm/contract/schemas/fighters';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Grid } from '@/components/common';
import { confirmUnlinking } from '@/components/fighter/confirm-unlinking';
import { GymCard } from '@/components/fighter/GymCard';
import { useFighterOptions } from '@/components/fighter/options';
import { PersonFields } from '@/components/fighter/PersonFields';
import { PhotosCard } from '@/components/fighter/PhotosCard';
import { mergeProfile, ProfileChanges } from '@/components/fighter/ProfileChanges';
import { Form, NumberField, SelectField, SubmitButton, TextField } from '@/components/forms';
import { type Refetch, useEditForm } from '@/components/forms/editing';
import { FormPage, Notice, Page } from '@/components/shared';
import type { Versioned } from '@/api/client';
import { toast } from '@/store/toast';
import { useFighter, useSaveFighter } from '@/hooks/fighter';

const draftOf = (profile: Profile | null): Partial<FighterInput> => ({
  firstName: profile?.firstName ?? '',
  lastName: profile?.lastName ?? '',
  birthDate: profile?.birthDate ?? '',
  gender: profile?.gender,
  weightKg: profile?.weightKg ?? undefined,
  class: profile?.class ?? undefined,
  style: profile?.style ?? null,
  licenceNumber: profile?.licenceNumber ?? '',
  vaNumber: profile?.vaNumber ?? '',
  photos: profile?.photos ?? [],
  gymId: profile?.gymId ?? null,
});

const isUnconfirmed = (profile: Profile | null): boolean =>
  !!profile && !profile.passportLinked && !!(profile.licenceNumber || profile.vaNumber);

function ProfileForm({
  profile,
  refetch,
}: {
  profile: Profile | null;
  refetch: Refetch<Profile | null>;
}): ReactNode {
  const { t } = useTranslation();
  const { classes, styles } = useFighterOptions();
  const { mutateAsync } = useSaveFighter();
  const form = useEditForm({
    schema: fighterInput,
    record: profile,
    refetch,
    draftOf,
    merge: mergeProfile,
    onSubmit: save,
  });
  const { control } = form;
  const field = (name: 'weightKg' | 'class' | 'style' | 'licenceNumber' | 'vaNumber') => ({
    control,
    name,
    label: t(`fighter.field.${name}`),
  });

  async function save(input: Versioned<FighterInput>, from: Profile | null): Promise<Profile | false> {
    if (!(await confirmUnlinking(from, input))) return false;
    const saved = await mutateAsync(input);
    toast(
      isUnconfirmed(saved)
        ? { tone: 'warning', message: t('fighter.profile.savedUnlinked') }
        : t('common.saved'),
    );
    return saved;
  }

  return (
    <Page
      title={t('common.nav.profile')}
      foot={<SubmitButton form={form} icon="check" label={t('common.save')} />}
    >
      <Form form={form} guard>
        <Card icon="person" title={t('fighter.profile.person')} gap="lg">
          <PersonFields control={control} />
        </Card>
        <Card icon="sports-mma" title={t('fighter.profile.ring')} gap="lg">
          <Grid minWidth={200} gap="lg">
            <NumberField {...field('weightKg')} digits={1} unit="kg" />
            <SelectField {...field('class')} options={classes} />
            <SelectField {...field('style')} options={styles} none={t('fighter.profile.noStyle')} />
          </Grid>
        </Card>
        <Card
          icon="badge"
          title={t('fighter.passport.title')}
          subtitle={t('fighter.profile.passportHint')}
          gap="lg"
        >
          {profile?.passportLinked && <Badge tone="accent" icon="link" label={t('fighter.profile.linked')} />}
          {isUnconfirmed(profile) && <Notice tone="warning" message={t('fighter.passport.unconfirmed')} />}
          <Grid gap="lg">
            <TextField {...field('licenceNumber')} kind="code" />
            <TextField {...field('vaNumber')} kind="code" hint={t('fighter.profile.vaHint')} />
          </Grid>
        </Card>
        <GymCard control={control} saved={form.base?.gym ?? null} />
        <PhotosCard form={form} />
      </Form>
      <ProfileChanges form={form} />
    </Page>
  );
}

export function FighterProfile(): ReactNode {
  const { t } = useTranslation();
  const query = useFighter();
  return (
    <FormPage title={t('common.nav.profile')} query={query}>
      {(profile) => <ProfileForm profile={profile} refetch={query.refetch} />}
    </FormPage>
  );
}
