import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { callApi } from '@/lib/api/client';
import { getCurrentLanguage } from '@/lib/i18n';
import { updateSessionUser } from '@/stores/session-store';

/** Keeps the stored user current, and tells the server which language to notify in. */
export function useProfileSync(): void {
  const { i18n } = useTranslation();
  const { data: user } = useQuery({
    queryKey: ['me', i18n.language],
    queryFn: async () => {
      const language = getCurrentLanguage();
      const storedUser = await callApi((api) => api.GET('/me'));
      if (storedUser.language === language) return storedUser;
      return callApi((api) => api.PATCH('/me', { body: { language } }));
    },
    gcTime: 0,
  });

  useEffect(() => {
    if (user) updateSessionUser(user);
  }, [user]);
}
