import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Text } from '@/components/ui/text';
import type { PdfViewProps } from '@/services/files';

/** Uses the browser's viewer, because react-native-pdf has no web build. */
export function StandInPdfView({ uri, title }: PdfViewProps): ReactNode {
  if (Platform.OS !== 'web') return <Text isCentered>Run npm run dev:phone to view PDFs on a phone.</Text>;
  return <iframe title={title} src={`${uri}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0 }} />;
}
