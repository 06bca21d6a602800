import { gymInput } from '@csm/contract/schemas/gyms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet, useForm } from '@/components/forms';
import { useCreateGym } from '@/hooks/gyms';
import { useAccount } from '@/session';

import { GymFields } from './GymFields';

export function NewGymSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { mutateAsync } = useCreateGym();
  const form = useForm({
    schema: gymInput,
    defaultValues: { name: '', address: '', contactEmail: useAccount()?.email, contactPhone: '' },
    onSubmit: (input) => mutateAsync(input).then(onClose),
  });
  return (
    <FormSheet
      form={form}
      title={t('gym.create.title')}
      submit={{ label: t('gym.create.submit') }}
      onClose={onClose}
    >
      <GymFields control={form.control} />
    </FormSheet>
  );
}
