import {
  columnRoleNames,
  MAX_TEXT_COLUMNS,
  type BankLayout,
  type ColumnRole,
  type LayoutColumn,
  type PreviewedColumn,
} from '@csm/contract/schemas/bank-layouts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Chip, Row, Stack, Text, type Option } from '@/components/common';
import { Select } from '@/components/forms';
import { currencies } from '@/components/galas/places';

/** These decide what counts as money. The others wait behind a button. */
const MAIN_ROLES: ColumnRole[] = ['date', 'amount', 'debit', 'direction', 'status', 'payerName'];
const MARKS = { direction: 'creditMarks', status: 'bookedMarks' } as const;
const DECIMAL_MARKS = [
  { value: ',', label: '1.250,00' },
  { value: '.', label: '1,250.00' },
] as const;
const DAY_ORDERS = [
  { value: 'dmy', label: '31/12/2031' },
  { value: 'mdy', label: '12/31/2031' },
] as const;
const CURRENCIES = currencies.map((code) => ({ value: code, label: code }));

interface ChoicesProps<Value> {
  label: string;
  options: Option<Value>[];
  chosen: Value[];
  onChange: (chosen: Value[]) => void;
}

function Choices<Value>({ label, options, chosen, onChange }: ChoicesProps<Value>): ReactNode {
  const toggle = (value: Value): void =>
    onChange(chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value]);
  return (
    <Stack gap="sm" role="group" aria-label={label}>
      <Text variant="label">{label}</Text>
      <Row wrap>
        {options.map(({ value, label: name }, place) => (
          <Chip key={place} label={name} selected={chosen.includes(value)} onPress={() => toggle(value)} />
        ))}
      </Row>
    </Stack>
  );
}

interface LayoutFieldsProps {
  layout: BankLayout;
  columns: PreviewedColumn[];
  onChange: (layout: BankLayout) => void;
}

export function LayoutFields({ layout, columns, onChange }: LayoutFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [all, setAll] = useState(false);
  const change = (changes: Partial<BankLayout>): void => onChange({ ...layout, ...changes });
  const nameOf = (column: LayoutColumn): string =>
    typeof column === 'number' ? t('bankFiles.column', { number: column }) : column;
  const options = columns.map(({ column, examples: [example] }, place) => ({
    value: place,
    label: example ? `${nameOf(column)}: ${example.slice(0, 30)}` : nameOf(column),
  }));

  function roleField(role: ColumnRole): ReactNode {
    const place = columns.findIndex(({ column }) => column === layout[role]);
    const marks = role === 'direction' || role === 'status' ? MARKS[role] : undefined;
    const unknown = columns[place]?.unknownMarks ?? [];
    const pick = (picked: number | null): void =>
      change({ [role]: columns[picked ?? -1]?.column, ...(marks && { [marks]: undefined }) });
    return (
      <Stack key={role}>
        <Select
          label={t(`bankFiles.roles.${role}`)}
          options={options}
          none={role === 'date' || role === 'amount' ? undefined : t('bankFiles.noColumn')}
          value={place}
          onChange={pick}
        />
        {marks && unknown.length > 0 && (
          <Choices
            label={t(`bankFiles.${marks}`)}
            options={unknown.map((value) => ({ value, label: value || t('bankFiles.empty') }))}
            chosen={layout[marks] ?? []}
            onChange={(chosen) => change({ [marks]: chosen })}
          />
        )}
      </Stack>
    );
  }

  return (
    <>
      {MAIN_ROLES.map(roleField)}
      <Choices
        label={t('bankFiles.text')}
        options={columns.map(({ column }) => ({ value: column, label: nameOf(column) }))}
        chosen={layout.text}
        onChange={(text) => change({ text: text.slice(-MAX_TEXT_COLUMNS) })}
      />
      <Select
        label={t('bankFiles.decimalMark')}
        options={DECIMAL_MARKS}
        value={layout.decimalMark}
        onChange={(mark) => change({ decimalMark: mark ?? undefined })}
      />
      <Select
        label={t('bankFiles.dayOrder')}
        options={DAY_ORDERS}
        value={layout.dayOrder}
        onChange={(order) => change({ dayOrder: order ?? undefined })}
      />
      {!layout.currency && (
        <Select
          label={t('bankFiles.defaultCurrency')}
          options={CURRENCIES}
          value={layout.defaultCurrency}
          onChange={(code) => change({ defaultCurrency: code ?? undefined })}
        />
      )}
      {all ? (
        columnRoleNames.filter((role) => !MAIN_ROLES.includes(role)).map(roleField)
      ) : (
        <Button small variant="outline" label={t('bankFiles.moreColumns')} onPress={() => setAll(true)} />
      )}
    </>
  );
}
