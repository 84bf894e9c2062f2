import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import i18next from 'i18next';
import { useEffect, useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeScope } from '@/components/ui/theme-scope';
import { COLORS } from '@/constants/colors';
import { getSystemLanguage } from '@/lib/i18n';
import { usePreferencesStore } from '@/stores/preferences-store';

/** Applies the theme and language preferences. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
  const theme = usePreferencesStore((state) => state.theme);
  const language = usePreferencesStore((state) => state.language);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;

  useLayoutEffect(() => {
    void i18next.changeLanguage(language === 'system' ? getSystemLanguage() : language);
  }, [language]);
  useEffect(() => void SystemUI.setBackgroundColorAsync(COLORS[scheme].background), [scheme]);

  return (
    <ThemeScope scheme={scheme} className="flex-1 bg-background">
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeScope>
  );
}
