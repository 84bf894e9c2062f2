import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { LANGUAGES } from '@/constants/locales';
import { updatePreferences, usePreferencesStore } from '@/stores/preferences-store';

const THEME_CHOICES = ['system', 'light', 'dark'] as const;
const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;

export function AppearanceFields(): ReactNode {
  const { t } = useTranslation();
  const { theme, language } = usePreferencesStore();

  return (
    <Card>
      <Field label={t('settings.theme')}>
        <SegmentedControl
          options={THEME_CHOICES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={theme}
          onChange={(value) => updatePreferences({ theme: value })}
        />
      </Field>
      <Field label={t('settings.language')}>
        <SegmentedControl
          options={LANGUAGE_CHOICES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
          value={language}
          onChange={(value) => updatePreferences({ language: value })}
        />
      </Field>
    </Card>
  );
}
