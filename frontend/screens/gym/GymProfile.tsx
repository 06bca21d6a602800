import { gymInput, type Gym, type GymInput } from '@csm/contract/schemas/gyms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common';
import { Form, SubmitButton, useForm } from '@/components/forms';
import { PictureField } from '@/components/forms/PictureField';
import { GymFields } from '@/components/gym/GymFields';
import { GymGate } from '@/components/gym/GymGate';
import { FormPage, Page } from '@/components/shared';
import { toast } from '@/store/toast';
import { useEditGym, useGym } from '@/hooks/gyms';

// A plain page: switching gyms here would drop what was typed.
function ProfileForm({ gym }: { gym: Gym }): ReactNode {
  const { t } = useTranslation();
  const { mutateAsync } = useEditGym(gym.id);
  const form = useForm({ schema: gymInput, defaultValues: gym, onSubmit: save });

  async function save(input: GymInput): Promise<void> {
    form.reset(await mutateAsync(input));
    toast(t('common.saved'));
  }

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
    </Page>
  );
}

function FreshProfile({ gymId, title }: { gymId: string; title: string }): ReactNode {
  return (
    <FormPage banner title={title} query={useGym(gymId)}>
      {(gym) => <ProfileForm gym={gym} />}
    </FormPage>
  );
}

export function GymProfile(): ReactNode {
  const title = useTranslation().t('common.nav.gymProfile');
  return <GymGate title={title}>{({ id }) => <FreshProfile gymId={id} title={title} />}</GymGate>;
}
