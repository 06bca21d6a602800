import { resetInput } from '@csm/contract/schemas/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthPage } from '@/components/auth/AuthPage';
import { Button } from '@/components/common';
import { Form, SubmitButton, TextField, useForm } from '@/components/forms';
import { Notice } from '@/components/shared';
import { useMailedLink, useResetPassword } from '@/hooks/accounts';
import { goHome } from '@/routing/actions';
import type { ScreenProps } from '@/routing/types';

const schema = resetInput.pick({ password: true });

export function ResetPassword({ navigation, route }: ScreenProps<'ResetPassword'>): ReactNode {
  const { t } = useTranslation();
  const token = route.params?.secret ?? '';
  const reset = useResetPassword();
  const link = useMailedLink(token);
  const form = useForm({
    schema,
    defaultValues: { password: '' },
    alwaysShown: ['password'],
    async onSubmit({ password }) {
      await reset.mutateAsync({ token, password });
      goHome();
    },
  });

  // Saving uses the link up, which is no news to the one who saves.
  const saving = (reset.isPending || reset.isSuccess) && reset.variables?.token === token;
  const state = saving ? 'valid' : token ? link.data?.state : 'unknown';
  if (state && state !== 'valid') {
    const hasNewPassword = state === 'used' || state === 'password_changed';
    return (
      <AuthPage
        title={t('auth.deadLink')}
        subtitle={token ? t(`auth.link.${state}`, { email: link.data?.email }) : t('common.shell.checkLink')}
        action={<Button label={t('auth.newLink')} onPress={() => navigation.navigate('ForgotPassword')} />}
        others={
          hasNewPassword && (
            <Button
              variant="outline"
              label={t('auth.reset.signIn')}
              onPress={() => navigation.navigate('Login')}
            />
          )
        }
      />
    );
  }
  // A link that could not be checked gets its form, and saving will tell.
  if (!state && link.isLoading)
    return <AuthPage title={t('auth.verify.busy')} subtitle={t('common.loading')} action={null} />;
  return (
    <AuthPage
      title={t('auth.reset.title')}
      subtitle={t('account.password.others')}
      action={<SubmitButton form={form} label={t('auth.reset.submit')} />}
    >
      {link.data?.changingEmail && <Notice tone="warning" message={t('auth.reset.cancelsChange')} />}
      <Form form={form}>
        <TextField
          control={form.control}
          name="password"
          kind="newPassword"
          icon="lock-outline"
          label={t('auth.newPassword')}
          hint={t('auth.passwordHint')}
          enterKeyHint="go"
        />
      </Form>
    </AuthPage>
  );
}
