import { parseDecimal } from '@csm/contract/rules/decimal';
import { minorDigits } from '@csm/contract/rules/money';
import { type ReactNode, useEffect, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/use-format';

import { Input, type InputProps } from './Input';
import type { FormBinding } from './use-form';

interface NumberFieldProps extends InputProps {
  /** How many decimals may be typed: none for a count, one for a weight. */
  digits?: number;
  /** Makes it an amount of money, whose value is in the currency's minor unit. */
  currency?: string;
}

const MOST_MINOR_DIGITS = 4;

/** Keeps the text as typed and gives the form its number: null when blank, and NaN when it cannot be read. */
export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  currency,
  digits: allowedDigits = 0,
  ...input
}: FormBinding<Values, Output> & NumberFieldProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { money } = useFormat();
  const {
    field: { ref, value: held, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [typed, setTyped] = useState<string>();
  const digits = currency ? minorDigits(currency) : allowedDigits;
  const value: number | null = held ?? null;

  /** The field's own unit may be typed along, and so may its currency's sign. */
  function unitsIn(text: string): ReturnType<typeof parseDecimal> {
    const sign = (currency && /\p{Sc}/u.exec(money(0, currency))?.[0]) ?? '';
    const unit = (currency ?? input.unit ?? '').toLowerCase();
    return parseDecimal(text.toLowerCase().replace(unit, '').replace(sign, ''), digits);
  }

  function read(text: string): number | null {
    if (!text.trim()) return null;
    const units = unitsIn(text);
    return typeof units === 'number' ? units / (currency ? 1 : 10 ** digits) : NaN;
  }

  function print(): string {
    if (value === null || Number.isNaN(value)) return '';
    return (currency ? value / 10 ** digits : value).toLocaleString(i18n.language, {
      useGrouping: false,
      minimumFractionDigits: currency ? digits : 0,
      // An amount that was typed for another currency is shown whole, for its error to explain.
      maximumFractionDigits: currency ? MOST_MINOR_DIGITS : digits,
    });
  }

  // The form wins once it holds another number than was typed, as after a reset.
  const text = typed !== undefined && (Number.isNaN(value) || read(typed) === value) ? typed : print();

  // Text that one currency could not read may suit the next.
  const reread = Number.isNaN(value) ? read(text) : null;
  useEffect(() => {
    if (reread !== null && !Number.isNaN(reread)) onChange(reread);
  }, [reread, onChange]);

  function explain(): string | undefined {
    if (error && (Number.isNaN(value) || (currency && !Number.isInteger(value ?? 0)))) {
      if (unitsIn(text) === 'ambiguous') return t('fields.ambiguousNumber');
      return digits ? t('common.decimals', { count: digits }) : t('common.wholeNumber');
    }
    if (currency && (error?.type === 'too_small' || error?.type === 'too_big')) {
      const limit = money(Number(error.types?.limit), currency);
      return t(error.type === 'too_small' ? 'fields.tooLow' : 'fields.tooHigh', { limit });
    }
    return error?.message;
  }

  return (
    <Input
      ref={ref}
      inputMode={digits ? 'decimal' : 'numeric'}
      unit={currency}
      value={text}
      onChangeText={(next) => {
        setTyped(next);
        onChange(read(next));
      }}
      onBlur={onBlur}
      error={explain()}
      {...input}
    />
  );
}
