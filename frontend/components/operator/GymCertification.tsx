import { certificationInput, type Gym } from '@csm/contract/schemas/gyms';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Button, Card } from '@/components/common';
import { standingLooks } from '@/components/fighter/Standing';
import { DateField, FormSheet, SearchBox, useForm } from '@/components/forms';
import { confirm, ListRow, ShortList } from '@/components/shared';
import { useAllGyms, useCertifyGym } from '@/hooks/operator';
import { useFormat } from '@/i18n/use-format';

function CertificationBadge({ gym }: { gym: Gym }): ReactNode {
  const { t } = useTranslation();
  const { day } = useFormat();
  return gym.certificationState && gym.certifiedUntil ? (
    <Badge
      {...standingLooks[gym.certificationState]}
      label={`${t(`codes.expiry.${gym.certificationState}`)} · ${day(gym.certifiedUntil)}`}
    />
  ) : (
    <Badge tone="neutral" icon="help-outline" label={t('gym.certification.none')} />
  );
}

function CertifySheet({ gym, onClose }: { gym: Gym; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const certify = useCertifyGym(gym);
  const form = useForm({
    schema: certificationInput,
    defaultValues: { certifiedUntil: gym.certifiedUntil ?? '' },
    onSubmit: ({ certifiedUntil }) => certify.mutateAsync(certifiedUntil).then(onClose),
  });

  async function askToClear(): Promise<void> {
    const question = { title: gym.name, message: t('operator.gyms.clearMessage'), danger: true };
    if (await confirm({ ...question, confirmLabel: t('common.remove') }))
      certify.mutate(null, { onSuccess: onClose });
  }

  return (
    <FormSheet form={form} title={gym.name} submit={{ label: t('common.save') }} onClose={onClose}>
      <CertificationBadge gym={gym} />
      <DateField
        control={form.control}
        name="certifiedUntil"
        label={t('operator.gyms.until')}
        hint={t('operator.gyms.untilHint')}
      />
      {!!gym.certifiedUntil && (
        <Button writes variant="danger" label={t('operator.gyms.clear')} onPress={askToClear} />
      )}
    </FormSheet>
  );
}

export function GymCertification(): ReactNode {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const gyms = useAllGyms(q);
  const [openId, setOpenId] = useState<string>();
  const open = gyms.items.find(({ id }) => id === openId);
  return (
    <>
      <SearchBox label={t('gym.field.name')} onSearch={setQ} />
      <ShortList
        query={gyms}
        empty={{ icon: 'search-off', title: t('gym.notFound') }}
        renderItem={(gym) => (
          <Card key={gym.id}>
            <ListRow
              icon="fitness-center"
              title={gym.name}
              subtitle={`${gym.address.replaceAll('\n', ', ')}\n${gym.contactEmail}`}
              onPress={() => setOpenId(gym.id)}
            >
              <CertificationBadge gym={gym} />
            </ListRow>
          </Card>
        )}
      />
      {open && <CertifySheet gym={open} onClose={() => setOpenId(undefined)} />}
    </>
  );
}
