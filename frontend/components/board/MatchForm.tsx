import {
  agesMayMeet,
  type CornerName,
  corners,
  DEFAULT_ROUNDS,
  suggestedWeight,
  warningsFor,
} from '@csm/contract/rules/pairing';
import type { EventFacts } from '@csm/contract/schemas/events';
import { type Bout, completeTerms, type CompleteTerms } from '@csm/contract/schemas/matches';
import type { Entrant } from '@csm/contract/schemas/registrations';
import { type ReactNode, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps, Card, Grid, Row, Stack } from '@/components/common';
import { Form, NumberField, Select, SubmitButton, ToggleField } from '@/components/forms';
import { ChangesSheet, type FieldDescription, type Refetch, useEditForm } from '@/components/forms/editing';
import { Notice, Page, type PageProps } from '@/components/shared';
import { toast } from '@/store/toast';
import { useSaveMatch } from '@/hooks/matches';
import { useFormat } from '@/i18n/use-format';

import { Corner } from './BoutCard';
import { TermFields } from './TermFields';
import { useBoardLabels } from './use-board-labels';
import { useTermDescriptions } from './use-term-descriptions';

type Pair = Partial<Record<CornerName, Entrant>>;

/** The likeliest opponents first: the same category, gender and class, and then the nearest weight. */
function opponentsOf(fighter: Entrant, free: Entrant[]): Entrant[] {
  const compare = (distance: (entrant: Entrant) => number | boolean, one: Entrant, other: Entrant): number =>
    Number(distance(one)) - Number(distance(other));
  return free
    .filter((other) => other.id !== fighter.id && agesMayMeet(fighter, other))
    .sort(
      (...two) =>
        compare(({ category }) => category !== fighter.category, ...two) ||
        compare(({ gender }) => gender !== fighter.gender, ...two) ||
        compare((other) => other.class !== fighter.class, ...two) ||
        compare(({ weightKg }) => Math.abs(weightKg - fighter.weightKg), ...two),
    );
}

interface MatchFormProps {
  page: Omit<PageProps, 'children'>;
  event: EventFacts;
  /** The proposed bout that is being changed. */
  bout?: Bout;
  refetch?: Refetch<Bout | undefined>;
  /** For a new bout: who can be chosen, and who starts in the red corner. */
  free?: Entrant[];
  red?: Entrant;
  onSaved: () => void;
  /** In Save's place while nothing is changed. */
  actions?: (ButtonProps | false)[];
}

export function MatchForm({
  page,
  event,
  bout,
  refetch,
  free,
  red: first,
  onSaved,
  actions,
}: MatchFormProps): ReactNode {
  const { t } = useTranslation();
  const { weight } = useFormat();
  const words = useBoardLabels();
  const save = useSaveMatch(event.id);
  const form = useEditForm({
    schema: completeTerms,
    record: bout,
    refetch,
    draftOf: (saved) => ({
      redRegId: saved?.redRegId ?? first?.id,
      blueRegId: saved?.blueRegId,
      category: (saved ?? first)?.category,
      class: (saved ?? first)?.class,
      maxWeightOn: saved?.maxWeightOn ?? true,
      matchWeightKg: saved?.matchWeightKg,
      rounds: saved?.rounds ?? DEFAULT_ROUNDS,
    }),
    async onSubmit(terms, from) {
      const saved = await save.mutateAsync({ matchId: from?.id, terms });
      const title = t('board.match.saved');
      const message = words.warnings(saved.warnings, saved);
      toast(message ? { tone: 'warning', title, message } : title);
      return saved;
    },
    onSaved,
  });
  const { control } = form;
  const { errors, isDirty } = useFormState({ control });
  const [redRegId, blueRegId, maxWeightOn = true, typedWeight] = useWatch({
    control,
    name: ['redRegId', 'blueRegId', 'maxWeightOn', 'matchWeightKg'],
  });

  // Kept here, so that a fighter whom another matchmaker takes meanwhile does not vanish from the form.
  const [assigned, setAssigned] = useState<Pair>({ red: first });
  const entrantOf = (id?: string): Entrant | undefined =>
    [bout?.red, bout?.blue, ...(free ?? []), assigned.red, assigned.blue].find((one) => one && one.id === id);
  const [red, blue] = [entrantOf(redRegId), entrantOf(blueRegId)];
  const pair: Pair = { red, blue };
  const suggested = red && blue && suggestedWeight(red.weightKg, blue.weightKg);
  const matchWeightKg = typedWeight ?? suggested ?? 0;
  const warnings =
    red && blue && words.warnings(warningsFor({ red, blue, maxWeightOn, matchWeightKg }), { red, blue });

  function assignCorners(next: Pair): void {
    setAssigned(next);
    for (const corner of corners) {
      const entrant = next[corner];
      if (entrant) form.setValue(`${corner}RegId`, entrant.id, { shouldDirty: true });
    }
    form.clearErrors();
  }

  function choose(corner: CornerName, id: string | null): void {
    const chosen = free?.find((entrant) => entrant.id === id);
    if (!chosen) return;
    const next = { ...pair, [corner]: chosen };
    assignCorners(next);
    if (corner === 'red') {
      form.setValue('category', chosen.category);
      form.setValue('class', chosen.class);
    }
    // A weight that the matchmaker typed stays.
    if (next.red && next.blue && matchWeightKg === (suggested ?? 0))
      form.setValue('matchWeightKg', suggestedWeight(next.red.weightKg, next.blue.weightKg));
  }

  function optionsFor(corner: CornerName, others: Entrant[]) {
    const [own, rival] = corner === 'red' ? [red, blue] : [blue, red];
    const offered = rival ? opponentsOf(rival, others) : others;
    return [...(own && !offered.some(({ id }) => id === own.id) ? [own] : []), ...offered].map((entrant) => ({
      value: entrant.id,
      label: `${words.name(entrant)} · ${weight(entrant.weightKg)} · ${words.division(entrant)}`,
    }));
  }

  const nameOf = (id: string): string => entrantOf(id)?.name ?? t('board.formerFighter');
  const descriptions: Record<keyof CompleteTerms, FieldDescription> = {
    ...useTermDescriptions(),
    redRegId: { label: t('board.red'), inWords: nameOf },
    blueRegId: { label: t('board.blue'), inWords: nameOf },
    matchWeightKg: { label: t('board.match.weight'), inWords: weight },
    rounds: { label: t('board.match.rounds') },
    maxWeightOn: { label: t('board.match.maxWeight') },
  };

  const foot =
    actions && !isDirty ? (
      <Row wrap>{actions.map((action) => action && <Button key={action.label} grow {...action} />)}</Row>
    ) : (
      <SubmitButton form={form} label={t(bout ? 'common.save' : 'board.match.propose')} />
    );

  return (
    <Page {...page} foot={foot}>
      <Form form={form} guard>
        <Card>
          {free && (
            <Grid>
              {corners.map((corner) => (
                <Select
                  key={corner}
                  label={t(`board.${corner}`)}
                  options={optionsFor(corner, free)}
                  value={pair[corner]?.id}
                  error={errors[`${corner}RegId`]?.message}
                  onChange={(id) => choose(corner, id)}
                />
              ))}
            </Grid>
          )}
          {free && red && !blue && opponentsOf(red, free).length === 0 && (
            <Notice message={t('board.match.noOpponent', { name: words.name(red) })} />
          )}
          {red && blue && (
            <Stack gap="xs">
              <Grid minWidth={120} gap="sm">
                <Corner corner="red" entrant={red} />
                <Corner corner="blue" entrant={blue} />
              </Grid>
              <Row justify="center">
                <Button
                  small
                  variant="quiet"
                  icon="swap-horiz"
                  label={t('board.match.swap')}
                  onPress={() => assignCorners({ red: blue, blue: red })}
                />
              </Row>
            </Stack>
          )}
        </Card>
        <Card>
          <Grid minWidth={160}>
            <NumberField
              control={control}
              name="matchWeightKg"
              digits={1}
              unit="kg"
              label={t('board.match.weight')}
              hint={suggested ? t('board.match.suggested', { weight: weight(suggested) }) : undefined}
            />
            <NumberField control={control} name="rounds" label={t('board.match.rounds')} />
          </Grid>
          <ToggleField
            control={control}
            name="maxWeightOn"
            label={t('board.match.maxWeight')}
            hint={t('board.match.maxWeightHint')}
          />
          {!!warnings && <Notice tone="warning" message={warnings} />}
          <TermFields
            control={control}
            offered={[...event.categories, ...(red ? [(bout ?? red).category] : [])]}
          />
        </Card>
      </Form>
      <ChangesSheet form={form} describe={(name) => descriptions[name]} />
    </Page>
  );
}
