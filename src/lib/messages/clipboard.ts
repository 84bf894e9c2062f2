import * as Clipboard from 'expo-clipboard';
import { t } from 'i18next';

import { showToast } from '@/lib/toast';

export async function copyMessageText(text: string): Promise<void> {
  await Clipboard.setStringAsync(text);
  showToast({ title: t('messages.copied') });
}
