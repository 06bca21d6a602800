import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { enableScreens } from 'react-native-screens';

import { useTheme } from '@/components/theme';

// Without this a browser only covers the tabs that were left, and the keyboard still walks through their controls.
enableScreens();

/** The page around the app follows its theme and language. */
export function PlatformRoot({ children }: { children: ReactNode }): ReactNode {
  const { dark, colors } = useTheme();
  const { language } = useTranslation().i18n;
  useEffect(() => {
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = dark ? 'dark' : 'light';
    document.body.style.backgroundColor = colors.page;
    document
      .querySelectorAll('meta[name=theme-color]')
      .forEach((meta) => meta.setAttribute('content', colors.bar));
  }, [dark, colors, language]);
  return children;
}
