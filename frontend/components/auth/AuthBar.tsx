import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { languageNames, languageOptions } from '@/components/account/languages';
import { Button, Row } from '@/components/common';
import { chooseAction } from '@/components/shared';
import { usePreferences } from '@/store/preferences';
import { switchLanguage, useAccount } from '@/session';

/** The way back to the events, and the language. */
export function AuthBar(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signedIn = useAccount() !== null;
  const language = usePreferences((preferences) => preferences.language);
  const title = t('account.settings.language');
  const chooseLanguage = (): Promise<void> =>
    chooseAction(
      languageOptions.map(({ value, label }) => ({
        label,
        icon: value === language ? 'check' : undefined,
        onPress: () => switchLanguage(value),
      })),
      { title, icon: 'language' },
    );
  return (
    <Row wrap gap="none" justify="between">
      <Button
        small
        variant="quiet"
        icon="arrow-back"
        label={t(signedIn ? 'common.nav.events' : 'auth.browse')}
        onPress={() => navigation.navigate('Events')}
      />
      <Button
        small
        variant="quiet"
        icon="language"
        label={languageNames[language]}
        aria-label={`${title}: ${languageNames[language]}`}
        onPress={chooseLanguage}
      />
    </Row>
  );
}
