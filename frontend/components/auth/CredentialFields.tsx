import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Form, TextField, type FormHandle } from '@/components/forms';
import { useTypedEmail } from '@/store/typed-email';

interface Credentials {
  email: string;
  password: string;
}

/** The address and the password, named so that password managers fill in a known one or offer a new one. */
export function CredentialFields({
  form,
  isNew,
}: {
  form: FormHandle<Credentials>;
  isNew?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Form form={form}>
      <TextField
        control={form.control}
        name="email"
        kind="email"
        autoComplete={isNew ? 'email' : 'username'}
        icon="mail-outline"
        label={t('auth.email')}
        enterKeyHint="next"
        submitBehavior="submit"
        onChange={({ nativeEvent }) => useTypedEmail.setState({ email: nativeEvent.text })}
        onSubmitEditing={() => (form.getValues('password') ? void form.submit() : form.setFocus('password'))}
      />
      <TextField
        control={form.control}
        name="password"
        kind={isNew ? 'newPassword' : 'password'}
        icon="lock-outline"
        label={t('auth.password')}
        hint={isNew ? t('auth.passwordHint') : undefined}
        enterKeyHint="go"
      />
    </Form>
  );
}
