import type { ReactNode } from 'react';
import { type TextStyle, View } from 'react-native';

import { Icon, type IconName, Row, Stack, Text } from '@/components/common';
import { useAnnouncement } from '@/components/shared/use-announcement';
import { radius, space, themed, typography } from '@/components/theme';

export interface FieldLook {
  label: string;
  icon?: IconName;
  hint?: string;
  error?: string;
  disabled?: boolean;
}

/** The error under a field, or else its hint. */
export function FieldNote({
  id,
  label,
  error,
  hint,
}: { id?: string; label?: string } & Pick<FieldLook, 'error' | 'hint'>): ReactNode {
  useAnnouncement(error && (label ? `${label}: ${error}` : error));
  if (error) {
    return (
      <Text key="error" id={id} role="alert" aria-live="polite" variant="small" tone="danger">
        {error}
      </Text>
    );
  }
  return (
    !!hint && (
      <Text id={id} variant="tiny" tone="muted">
        {hint}
      </Text>
    )
  );
}

/** Names a control and ties it to its note. */
export const describe = ({ label, error, hint }: FieldLook, noteId: string): object => ({
  'aria-label': label,
  'aria-invalid': !!error,
  'aria-describedby': error || hint ? noteId : undefined,
});

interface FieldFrameProps extends FieldLook {
  noteId: string;
  focused?: boolean;
  /** Whether the label has moved up to make room for a value. */
  raised: boolean;
  multiline?: boolean;
  trailing?: ReactNode;
  /** Covers the whole box: the control of a field that opens a picker. */
  cover?: ReactNode;
  children: ReactNode;
}

/** The box, floating label and note that every field shares. */
export function FieldFrame({
  label,
  icon,
  hint,
  error,
  disabled,
  noteId,
  focused,
  raised,
  multiline,
  trailing,
  cover,
  children,
}: FieldFrameProps): ReactNode {
  const styles = useFieldStyles();
  const tone = error ? 'danger' : focused ? 'accent' : 'neutral';
  return (
    <Stack gap="xs">
      <Row
        gap="md"
        style={[
          styles.box,
          disabled && styles.off,
          focused && styles.focused,
          !!error && styles.wrong,
          focused && !!error && styles.wrongRing,
        ]}
      >
        {icon && <Icon name={icon} tone={tone} />}
        <Stack gap="none" grow>
          <View aria-hidden style={styles.label}>
            <Text variant="tiny" tone={tone} numberOfLines={1}>
              {raised ? label : '\u00a0'}
            </Text>
          </View>
          {children}
          {!raised && (
            <View aria-hidden style={[styles.resting, multiline && styles.restingHigh]}>
              <Text tone="muted" numberOfLines={2}>
                {label}
              </Text>
            </View>
          )}
        </Stack>
        {trailing}
        {cover}
      </Row>
      <FieldNote id={noteId} label={label} error={error} hint={hint} />
    </Stack>
  );
}

export const useFieldStyles = themed(({ colors, tones }) => ({
  box: {
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  off: { backgroundColor: colors.inset, borderColor: colors.hairline },
  focused: { borderColor: tones.accent.text, boxShadow: `0 0 0 1.5px ${tones.accent.text}` },
  wrong: { borderColor: tones.danger.text },
  wrongRing: { boxShadow: `0 0 0 1.5px ${tones.danger.text}` },
  // The control reaches up under the label, so that a tap anywhere in the box lands on it.
  label: { paddingTop: space.sm, marginBottom: -space.xl, pointerEvents: 'none' },
  resting: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    right: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  restingHigh: { top: space.lg, justifyContent: 'flex-start' },
  value: {
    ...typography.body,
    color: colors.text,
    minHeight: 56,
    paddingTop: space.xl,
    paddingBottom: space.sm,
    paddingHorizontal: 0,
    // The box draws the focus ring.
    outlineWidth: 0,
    outlineStyle: 'solid',
  } satisfies TextStyle,
}));
