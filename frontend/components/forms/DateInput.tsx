import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { type ReactNode, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '@/components/common';
import { useTheme } from '@/components/theme';
import { useFormat } from '@/i18n/use-format';

import { FieldFrame, type FieldLook, useFieldStyles } from './FieldFrame';
import { WheelSheet } from './WheelSheet';

export interface DateInputProps extends FieldLook {
  time?: boolean;
  value: string;
  onChange: (value: string) => void;
}

export function DateInput({ time, value, onChange, ...look }: DateInputProps): ReactNode {
  const { i18n } = useTranslation();
  const { dark } = useTheme();
  const { day, venueTime } = useFormat();
  const styles = useFieldStyles();
  const noteId = useId();
  const shown = value && (time ? venueTime(value) : day(value));

  // The pickers work in UTC, where every wall clock exists exactly once whatever the phone's zone.
  const clock = value || format(new Date(), "yyyy-MM-dd'T'HH:00:00");
  const current = new Date(`${clock.slice(0, 10)}T${clock.slice(11, 16) || '00:00'}:00Z`);
  const take = (picked: Date): void => onChange(picked.toISOString().slice(0, time ? 19 : 10));

  function openOnAndroid(mode: 'date' | 'time', from: Date): void {
    DateTimePickerAndroid.open({
      mode,
      value: from,
      timeZoneName: 'UTC',
      is24Hour: true,
      onValueChange: (_, picked) => (time && mode === 'date' ? openOnAndroid('time', picked) : take(picked)),
    });
  }

  const cover =
    Platform.OS === 'android' ? (
      <Touchable
        aria-label={look.label}
        aria-valuetext={shown}
        disabled={look.disabled}
        onPress={() => openOnAndroid('date', current)}
        style={StyleSheet.absoluteFill}
      />
    ) : (
      <WheelSheet label={look.label} shown={shown} disabled={look.disabled} onDone={() => take(current)}>
        <DateTimePicker
          mode={time ? 'datetime' : 'date'}
          display="spinner"
          value={current}
          timeZoneName="UTC"
          locale={i18n.language}
          themeVariant={dark ? 'dark' : 'light'}
          onValueChange={(_, picked) => take(picked)}
        />
      </WheelSheet>
    );

  return (
    <FieldFrame {...look} noteId={noteId} raised={!!value} cover={cover} trailing={<Icon name="event" />}>
      <Text aria-hidden style={styles.value}>
        {shown}
      </Text>
    </FieldFrame>
  );
}
