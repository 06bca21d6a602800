import { type ReactNode, type Ref, use, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';

import { IconButton, Text } from '@/components/common';
import { space, useTheme } from '@/components/theme';

import { describe, FieldFrame, type FieldLook, useFieldStyles } from './FieldFrame';
import { SubmitContext } from './Form';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keypad and autofill that each kind of text needs. */
const kinds = {
  text: {},
  name: { autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false },
  email: { ...verbatim, autoComplete: 'email', inputMode: 'email' },
  phone: { autoComplete: 'tel', inputMode: 'tel' },
  password: { ...verbatim, autoComplete: 'current-password' },
  newPassword: { ...verbatim, autoComplete: 'new-password' },
  code: { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' },
} satisfies Record<string, TextInputProps>;

export interface InputProps extends FieldLook, Omit<TextInputProps, 'style' | 'onBlur'> {
  kind?: keyof typeof kinds;
  /** After the text, such as `kg` or `%`. */
  unit?: string;
  trailing?: ReactNode;
  onBlur?: () => void;
  ref?: Ref<TextInput>;
}

/** A text box outside a form. In a form, use `TextField`. */
export function Input({
  label,
  icon,
  hint,
  error,
  disabled,
  kind = 'text',
  unit,
  trailing,
  onBlur,
  placeholder,
  ...rest
}: InputProps): ReactNode {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const styles = useFieldStyles();
  const noteId = useId();
  const submit = use(SubmitContext);
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const secret = kind === 'password' || kind === 'newPassword';
  const look = { label, icon, hint, error, disabled };

  const reveal = secret && (
    <IconButton
      icon={revealed ? 'visibility-off' : 'visibility'}
      label={t(revealed ? 'common.hideTyping' : 'common.showTyping')}
      tone="neutral"
      onPress={() => setRevealed(!revealed)}
    />
  );
  return (
    <FieldFrame
      {...look}
      noteId={noteId}
      focused={focused}
      multiline={rest.multiline}
      raised={focused || !!rest.value}
      trailing={reveal || trailing || (!!unit && <Text tone="muted">{unit}</Text>)}
    >
      <TextInput
        {...describe(look, noteId)}
        {...kinds[kind]}
        accessibilityHint={error ?? hint}
        readOnly={disabled}
        secureTextEntry={secret && !revealed}
        placeholder={focused ? placeholder : undefined}
        placeholderTextColor={colors.muted}
        keyboardAppearance={dark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        onSubmitEditing={rest.multiline ? undefined : () => void submit?.()}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        style={[
          styles.value,
          rest.multiline && { minHeight: 104, marginTop: space.xl, paddingTop: 0, textAlignVertical: 'top' },
        ]}
        {...rest}
      />
    </FieldFrame>
  );
}
