import type { ReactNode } from 'react';
import { type FieldPath, type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, ChipRow, Panel, Picture, Text } from '@/components/common';
import { Sheet } from '@/components/shared';
import { useFormat } from '@/i18n/use-format';

import { type Change, same } from './merge';
import type { EditHandle } from './use-edit-form';

export interface FieldDescription {
  label: string;
  /** For a value that is not plain text, a number or a switch. It never gets a blank. */
  inWords?: (value: never) => string;
  /** The value is a picture's address. */
  picture?: boolean;
}

interface ChangesProps<Input extends FieldValues, Output> {
  form: EditHandle<unknown, Input, Output>;
  describe: (name: FieldPath<Input>) => FieldDescription;
}

const CHIP_LENGTH = 40;

const clip = (text: string): string => (text.length > CHIP_LENGTH ? `${text.slice(0, CHIP_LENGTH)}…` : text);

function ChangedField<Input extends FieldValues, Output>({
  form,
  describe,
  change,
}: ChangesProps<Input, Output> & { change: Change }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const name = change.name as FieldPath<Input>;
  const current: unknown = useWatch({ control: form.control, name });
  const side = change.clash && !same(current, change.theirs) ? 'mine' : 'theirs';
  const { label, inWords, picture } = describe(name);

  function textOf(value: unknown): string {
    if ((value ?? '') === '' || same(value, [])) return t('common.changes.blank');
    if (picture) return t('common.changes.picture');
    if (inWords) return inWords(value as never);
    if (typeof value === 'boolean') return t(`common.changes.${value ? 'on' : 'off'}`);
    return typeof value === 'number' ? format.number(value) : String(value);
  }

  const shown = change[side];
  const text = textOf(shown);
  return (
    <Panel role="group" aria-label={label} tone={change.clash ? 'warning' : undefined}>
      <Text variant="label">{label}</Text>
      {change.clash && (
        <ChipRow<'mine' | 'theirs'>
          wrap
          label={label}
          options={(['mine', 'theirs'] as const).map((value) => ({
            value,
            label: t(`common.changes.${value}`, { value: clip(textOf(change[value])) }),
          }))}
          value={side}
          onChange={(chosen) => form.setValue(name, change[chosen] as never, { shouldDirty: true })}
        />
      )}
      {picture && shown ? (
        <Picture uri={shown as string} fit="contain" size={96} label={text} />
      ) : (
        (!change.clash || text !== clip(text)) && <Text>{text}</Text>
      )}
    </Panel>
  );
}

/** Shows what someone else saved while the form was open, with a choice where both changed the same field. */
export function ChangesSheet<Input extends FieldValues, Output>(
  props: ChangesProps<Input, Output>,
): ReactNode {
  const { t } = useTranslation();
  const { changes, dismissChanges } = props.form;
  if (!changes) return null;
  const clashes = changes.filter(({ clash }) => clash);
  return (
    <Sheet title={t('common.changes.title')} onClose={dismissChanges}>
      <Text tone="muted">{t(clashes.length > 0 ? 'common.changes.choose' : 'common.changes.merged')}</Text>
      {[...clashes, ...changes.filter(({ clash }) => !clash)].map((change) => (
        <ChangedField key={change.name} {...props} change={change} />
      ))}
      <Button label={t('common.changes.review')} onPress={dismissChanges} />
    </Sheet>
  );
}
