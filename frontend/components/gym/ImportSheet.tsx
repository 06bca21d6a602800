import { registrySearch, rosterImport, type RegistryHit } from '@csm/contract/schemas/roster';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Panel, Text } from '@/components/common';
import { DateField, FormSheet, TextField, useForm } from '@/components/forms';
import { ListRow } from '@/components/shared';
import { useImportFighter, useRegistrySearch } from '@/hooks/roster';

interface ImportSheetProps {
  gymId: string;
  onAdded: () => void;
  onClose: () => void;
}

function ProofStep({ gymId, hit, onAdded, onClose }: ImportSheetProps & { hit: RegistryHit }): ReactNode {
  const { t } = useTranslation();
  const { mutateAsync } = useImportFighter(gymId);
  const form = useForm({
    schema: rosterImport,
    defaultValues: { licenceNumber: hit.licenceNumber, birthDate: '' },
    onSubmit: (input) => mutateAsync(input).then(onAdded),
  });
  return (
    <FormSheet
      form={form}
      title={t('gym.import.title')}
      submit={{ label: t('gym.import.add'), icon: 'person-add' }}
      onClose={onClose}
    >
      <Panel>
        <ListRow icon="badge" title={hit.initials} subtitle={hit.licenceNumber} />
      </Panel>
      <DateField
        control={form.control}
        name="birthDate"
        label={t('fighter.field.birthDate')}
        hint={t('gym.import.proofHint')}
      />
    </FormSheet>
  );
}

/** First the licence number, which shows initials, then the birth date as proof that the gym knows the fighter. */
export function ImportSheet(props: ImportSheetProps): ReactNode {
  const { t } = useTranslation();
  const search = useRegistrySearch(props.gymId);
  const form = useForm({
    schema: registrySearch,
    defaultValues: { licenceNumber: '' },
    async onSubmit({ licenceNumber }) {
      const { importable, initials } = await search.mutateAsync(licenceNumber);
      if (!importable) throw new Error(t('gym.import.taken', { initials }));
    },
  });
  if (search.data?.importable) return <ProofStep {...props} hit={search.data} />;
  return (
    <FormSheet
      form={form}
      title={t('gym.import.title')}
      submit={{ label: t('gym.import.search'), icon: 'search' }}
      onClose={props.onClose}
    >
      <Text tone="muted">{t('gym.import.hint')}</Text>
      <TextField
        control={form.control}
        name="licenceNumber"
        kind="code"
        label={t('fighter.field.licenceNumber')}
      />
    </FormSheet>
  );
}
