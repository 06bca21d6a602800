import { signUpInput } from '@csm/contract/schemas/accounts';
import { roles, type Role } from '@csm/contract/schemas/codes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PrivacyLink } from '@/components/account/PrivacyLink';
import { AuthPage } from '@/components/auth/AuthPage';
import { CredentialFields } from '@/components/auth/CredentialFields';
import { Button, Chip, Grid, Stack, Text } from '@/components/common';
import { SubmitButton, useForm } from '@/components/forms';
import { roleIcons } from '@/components/shell/role-icons';
import { useSignUp } from '@/hooks/accounts';
import type { ScreenProps } from '@/routing/types';
import { useTypedEmail } from '@/store/typed-email';

const schema = signUpInput.pick({ email: true, password: true });

export function SignUp({ navigation }: ScreenProps<'SignUp'>): ReactNode {
  const { t } = useTranslation();
  const signUp = useSignUp();
  const email = useTypedEmail((typed) => typed.email);
  const [role, setRole] = useState<Role>();
  const form = useForm({
    schema,
    defaultValues: { email, password: '' },
    alwaysShown: ['email', 'password'],
    onSubmit: (values) => signUp.mutateAsync({ ...values, role }),
  });
  return (
    <AuthPage
      title={t('auth.signUp.title')}
      subtitle={t('auth.signUp.subtitle')}
      action={<SubmitButton form={form} label={t('auth.signUp.submit')} />}
      others={
        <Stack gap="none">
          <Button
            small
            variant="quiet"
            label={t('auth.signUp.haveAccount')}
            onPress={() => navigation.navigate('Login')}
          />
          <PrivacyLink />
        </Stack>
      }
    >
      <CredentialFields form={form} isNew />
      <Stack gap="sm">
        <Text variant="label">{t('auth.signUp.role')}</Text>
        <Stack role="radiogroup" aria-label={t('auth.signUp.role')}>
          <Grid minWidth={130} gap="sm">
            {roles.map((offered) => (
              <Chip
                key={offered}
                role="radio"
                icon={roleIcons[offered]}
                label={t(`codes.role.${offered}`)}
                selected={offered === role}
                onPress={() => setRole(offered === role ? undefined : offered)}
              />
            ))}
          </Grid>
        </Stack>
      </Stack>
    </AuthPage>
  );
}
