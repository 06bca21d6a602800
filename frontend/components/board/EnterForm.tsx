import { isOpen } from '@csm/contract/rules/registration-states';
import type { EventFacts } from '@csm/contract/schemas/events';
import { registrationInput } from '@csm/contract/schemas/registrations';
import type { RosterFighter } from '@csm/contract/schemas/roster';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card, Checkbox, Row, Stack } from '@/components/common';
import { Form, SubmitButton, useForm } from '@/components/forms';
import { Notice, NotLoaded, Page, type PageProps } from '@/components/shared';
import { toast } from '@/store/toast';
import { type EntryOutcome, useEnterFighters, useEntries } from '@/hooks/registrations';
import { useAllPages } from '@/hooks/shared/use-paged';

import { StateBadge } from './badges';
import { FitnessBadge } from './FitnessBadge';
import { TermFields } from './TermFields';
import { useBoardLabels } from './use-board-labels';

const selection = z.object({ entries: z.array(registrationInput) });
type Selected = z.input<typeof registrationInput>;

const nameOf = ({ firstName, lastName }: RosterFighter): string => `${firstName} ${lastName}`;

interface EnterFormProps {
  page: Omit<PageProps, 'children'>;
  event: EventFacts;
  roster: RosterFighter[];
  gymId: string;
  /** The fighter who starts out selected, and first. */
  preselectedId?: string;
  onAllEntered: () => void;
  /** Above the roster. */
  children: (unsaved: boolean) => ReactNode;
}

export function EnterForm({
  page,
  event,
  roster,
  gymId,
  preselectedId,
  onAllEntered,
  children,
}: EnterFormProps): ReactNode {
  const { t } = useTranslation();
  const words = useBoardLabels();
  const entriesQuery = useAllPages(useEntries(gymId, event.id));
  const entries = entriesQuery.items;
  const enter = useEnterFighters();
  const [refused, setRefused] = useState<EntryOutcome['refused']>([]);
  const form = useForm({
    schema: selection,
    defaultValues: { entries: [] },
    async onSubmit(values) {
      const outcome = await enter.mutateAsync(values.entries);
      setRefused(outcome.refused);
      form.reset({ entries: [] });
      if (outcome.entered > 0) toast(t('board.entries.entered', { count: outcome.entered }));
    },
    onSaved: () => refused.length === 0 && onAllEntered(),
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'entries' });

  /** From the fighter's earlier entry for this gala, else from the profile. What that leaves open is asked for. */
  function termsOf(fighter: RosterFighter): Selected {
    const { fighterId, style } = fighter;
    const earlier = entries.find((entry) => entry.fighterId === fighterId);
    const { weightKg, class: fightClass } = earlier ?? fighter;
    const category =
      event.categories.find((offered) => offered === (earlier?.category ?? style)) ?? event.categories[0];
    return { eventId: event.id, gymId, fighterId, category, class: fightClass, weightKg } as Selected;
  }

  const entered = new Map(
    entries.filter(({ state }) => isOpen(state)).map((entry) => [entry.fighterId, entry]),
  );
  const rankOf = ({ fighterId }: RosterFighter): number =>
    fighterId === preselectedId ? 0 : entered.has(fighterId) ? 2 : 1;
  const stillToEnterFirst = [...roster].sort((one, other) => rankOf(one) - rankOf(other));

  // Their terms come from the earlier entry, so this waits for the entries as well as the roster.
  const waiting =
    entriesQuery.data &&
    !entriesQuery.hasNextPage &&
    roster.find(({ fighterId }) => fighterId === preselectedId && !entered.has(fighterId));
  const preselected = useRef(false);
  const preselect = useEffectEvent((fighter: RosterFighter) => {
    if (fields.length === 0) form.reset({ entries: [termsOf(fighter)] });
    else if (!fields.some(({ fighterId }) => fighterId === preselectedId))
      append(termsOf(fighter), { shouldFocus: false });
  });
  useEffect(() => {
    if (!waiting || preselected.current) return;
    preselected.current = true;
    preselect(waiting);
  }, [waiting]);

  const refusedNames = roster
    .filter(({ fighterId }) => refused.some((refusal) => refusal.fighterId === fighterId))
    .map(nameOf)
    .join(', ');
  const foot = (
    <>
      {refused.length > 0 && (
        <Notice tone="danger" message={t('board.entries.refused', { names: refusedNames })} />
      )}
      <SubmitButton
        form={form}
        disabled={fields.length === 0}
        label={
          fields.length > 0
            ? t('board.entries.register', { count: fields.length })
            : t('board.entries.select')
        }
      />
    </>
  );

  return (
    <Page {...page} foot={foot}>
      {children(fields.length > 0)}
      <Form form={form} guard>
        <Stack gap="sm">
          {!entriesQuery.data && <NotLoaded query={entriesQuery} />}
          {entriesQuery.data &&
            stillToEnterFirst.map((fighter) => {
              const { fighterId } = fighter;
              const name = nameOf(fighter);
              const entry = entered.get(fighterId);
              const place = fields.findIndex((field) => field.fighterId === fighterId);
              const reason = refused.find((refusal) => refusal.fighterId === fighterId)?.reason;
              return (
                <Card key={fighterId} role="group" aria-label={name} gap="sm">
                  <Row>
                    <Stack grow>
                      <Checkbox
                        label={name}
                        hint={words.build(entry ?? fighter)}
                        value={place >= 0 || !!entry}
                        disabled={!!entry && place < 0}
                        onChange={(on) =>
                          on ? append(termsOf(fighter), { shouldFocus: false }) : remove(place)
                        }
                      />
                    </Stack>
                    {entry && <StateBadge state={entry.state} />}
                  </Row>
                  {!reason && <FitnessBadge fighter={fighter} event={event} />}
                  {!!reason && <Notice tone="danger" message={reason} />}
                  {place >= 0 && (
                    <TermFields
                      weight
                      key={fields[place]?.id}
                      control={form.control}
                      under={`entries.${place}.`}
                      offered={event.categories}
                    />
                  )}
                </Card>
              );
            })}
        </Stack>
      </Form>
    </Page>
  );
}
