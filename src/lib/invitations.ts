import * as Clipboard from 'expo-clipboard';
import { t } from 'i18next';

import { showToast } from '@/lib/toast';
import { getServerUrl } from '@/stores/preferences-store';

export function formatInviteCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}

export async function copyInvitation(code: string): Promise<void> {
  const text = t('team.invitationText', { serverUrl: getServerUrl(), code: formatInviteCode(code) });
  await Clipboard.setStringAsync(text);
  showToast({ title: t('team.copied') });
}
