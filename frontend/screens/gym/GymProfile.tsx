import { gymInput, type Gym, type GymInput } from '@csm/contract/schemas/gyms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common';
import { Form, SubmitButton } from '@/components/forms';
import { ChangesSheet, type Refetch, useEditForm } from '@/components/forms/editing';
import { PictureField } from '@/components/forms/PictureField';
import { GymFields } from '@/components/gym/GymFields';
import { GymGate } from '@/components/gym/GymGate';
import { FormPage, Page } from '@/components/shared';
import { useEditGym, useGym } from '@/hooks/gyms';

const draftOf = ({ name, address, contactEmail, contactPhone, logoUrl }: Gym): GymInput => ({
  name,
  address,
  contactEmail,
  contactPhone,
  logoUrl,
});

// A plain page: switching gyms here would drop what was typed.
function ProfileForm({ gym, refetch }: { gym: Gym; refetch: Refetch<Gym> }): ReactNode {
  const { t } = useTranslation();
  const { mutateAsync } = useEditGym(gym.id);
  const form = useEditForm({
    schema: gymInput,
    record: gym,
    refetch,
    draftOf,
    onSubmit: (input) => mutateAsync(input),
  });

  return (
    <Page
      banner
      title={t('common.nav.gymProfile')}
      subtitle={gym.name}
      foot={<SubmitButton form={form} icon="check" label={t('common.save')} />}
    >
      <Form form={form} guard>
        <Card icon="storefront" title={t('gym.profile.details')} gap="lg">
          <GymFields control={form.control} />
        </Card>
        <Card icon="image" title={t('gym.profile.logo')}>
          <PictureField
            control={form.control}
            name="logoUrl"
            label={t('gym.profile.logo')}
            hint={t('gym.profile.logoHint')}
          />
        </Card>
      </Form>
      <ChangesSheet
        form={form}
        describe={(name) =>
          name === 'logoUrl'
            ? { label: t('gym.profile.logo'), picture: true }
            : { label: t(`gym.field.${name}`) }
        }
      />
    </Page>
  );
}

function FreshProfile({ gymId, title }: { gymId: string; title: string }): ReactNode {
  const query = useGym(gymId);
  return (
    <FormPage banner title={title} query={query}>
      {(gym) => <ProfileForm gym={gym} refetch={query.refetch} />}
    </FormPage>
  );
}

export function GymProfile(): ReactNode {
  const title = useTranslation().t('common.nav.gymProfile');
  return <GymGate title={title}>{({ id }) => <FreshProfile gymId={id} title={title} />}</GymGate>;
}
