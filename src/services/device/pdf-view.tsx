import type { ReactNode } from 'react';
import Pdf from 'react-native-pdf';

import { openLink } from '@/lib/links';
import type { PdfViewProps } from '@/services/files';

export function DevicePdfView({ uri, onError }: PdfViewProps): ReactNode {
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      maxScale={6}
      onError={onError}
      onPressLink={openLink}
      style={{ flex: 1, backgroundColor: 'transparent' }}
    />
  );
}
