import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/lib/api/types';

export function useLocationLabel(location: Schemas['MessageLocation'] | null): string | null {
  const { t } = useTranslation();
  if (!location) return null;
  return location.nearby_device
    ? t('messages.location.near', { name: location.nearby_device.name })
    : location.site_name;
}
