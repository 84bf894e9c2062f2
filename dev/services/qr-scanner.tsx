import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { useMarkers } from '@/hooks/sites/use-markers';
import type { QrScannerService, QrViewProps } from '@/services/qr-scanner';

/** In place of a camera, a button for each code that it could be pointed at. */
function QrView({ onScan }: QrViewProps): ReactNode {
  const { data: markers = [] } = useMarkers();
  return (
    <View className="absolute inset-0 flex-row flex-wrap content-end justify-center gap-2 p-3">
      {markers.map(({ id, number }) => (
        <Chip key={id} label={`Marker ${number}`} onPress={() => onScan(`gaugewalk://markers/${id}`)} />
      ))}
      <Chip label="Another code" onPress={() => onScan('4006381333931')} />
    </View>
  );
}

export const standInQrScanner: QrScannerService = {
  requestPermission: async () => true,
  hasPermission: async () => true,
  QrView,
};
