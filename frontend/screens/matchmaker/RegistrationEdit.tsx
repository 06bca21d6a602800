import { entryTerms, type Registration } from '@csm/contract/schemas/registrations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StateBadge } from '@/components/board/badges';
import { TermFields } from '@/components/board/TermFields';
import { useBoardLabels } from '@/components/board/use-board-labels';
import { useTermDescriptions } from '@/components/board/use-term-descriptions';
import { Card } from '@/components/common';
import { Form, SubmitButton } from '@/components/forms';
import { ChangesSheet, type Refetch, useEditForm } from '@/components/forms/editing';
import { Loaded, Notice, Page } from '@/components/shared';
import { useEditRegistration, useRegistration } from '@/hooks/registrations';
import type { ScreenProps } from '@/routing/types';

interface TermsFormProps {
  entry: Registration;
  refetch: Refetch<Registration>;
  onSaved: () => void;
}

function TermsForm({ entry, refetch, onSaved }: TermsFormProps): ReactNode {
  const { t } = useTranslation();
  const words = useBoardLabels();
  const descriptions = useTermDescriptions();
  const edit = useEditRegistration(entry.id);
  const form = useEditForm({
    schema: entryTerms,
    record: entry,
    refetch,
    draftOf: (saved) => ({ category: saved.category, class: saved.class, weightKg: saved.weightKg }),
    onSubmit: (terms) => edit.mutateAsync(terms),
    onSaved,
  });
  return (
    <Form form={form} guard>
      <Card title={words.name(entry)} subtitle={entry.gymName} trailing={<StateBadge state={entry.state} />}>
        <TermFields weight control={form.control} offered={[...entry.event.categories, entry.category]} />
        {!!entry.matchId && <Notice message={t('board.registration.boutStays')} />}
      </Card>
      <SubmitButton form={form} label={t('common.save')} />
      <ChangesSheet form={form} describe={(name) => descriptions[name]} />
    </Form>
  );
}

export function RegistrationEdit({ route, navigation }: ScreenProps<'RegistrationEdit'>): ReactNode {
  const { eventId, registrationId } = route.params;
  const { t } = useTranslation();
  const query = useRegistration(registrationId);
  return (
    <Page banner width="narrow" title={t('board.registration.edit')} subtitle={query.data?.event.name}>
      <Loaded fresh query={query}>
        {(entry) => (
          <TermsForm
            entry={entry}
            refetch={query.refetch}
            onSaved={() => navigation.popTo('Board', { eventId })}
          />
        )}
      </Loaded>
    </Page>
  );
}
