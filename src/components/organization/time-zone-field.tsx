import { getCalendars } from 'expo-localization';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui/select-field';
import { useTimeZones } from '@/hooks/organization/use-organization';
import type { FieldProps } from '@/hooks/use-validated-form';

/** Lists the current zone and the phone's first. */
export function TimeZoneField(props: FieldProps<string>): ReactNode {
  const { t } = useTranslation();
  const phoneZone = getCalendars()[0].timeZone;
  const names = new Set([props.value, phoneZone ?? props.value, ...(useTimeZones().data ?? [])]);
  const options = [...names].map((name) => ({
    value: name,
    label: name.replaceAll('_', ' '),
    description: name === phoneZone ? t('organization.phoneTimeZone') : null,
  }));

  return (
    <SelectField
      label={t('organization.timeZone')}
      hint={t('organization.timeZoneHint')}
      options={options}
      {...props}
    />
  );
}
