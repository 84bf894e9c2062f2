import { StackActions, useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { useContentPadding } from '@/hooks/use-content-padding';
import { useIsAppActive } from '@/hooks/use-is-app-active';
import { parseMarkerLink } from '@/lib/map/markers';
import { getServices } from '@/services/registry';

/** Null while the system asks. Checks again on a return from the system's settings. */
function useCameraPermission(): boolean | null {
  const isActive = useIsAppActive();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);
  const isRefused = isGranted === false;

  useEffect(() => void getServices().qrScanner.requestPermission().then(setIsGranted), []);
  useEffect(() => {
    if (isActive && isRefused) void getServices().qrScanner.hasPermission().then(setIsGranted);
  }, [isActive, isRefused]);
  return isGranted;
}

export function MarkerScannerScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const padding = useContentPadding();
  const isGranted = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasSeenForeignCode, setHasSeenForeignCode] = useState(false);
  const hasScannedMarker = useRef(false);
  const { QrView } = getServices().qrScanner;

  const handleScan = (text: string) => {
    const markerId = parseMarkerLink(text);
    if (!markerId) return setHasSeenForeignCode(true);
    if (hasScannedMarker.current) return;
    hasScannedMarker.current = true;
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    navigation.dispatch(StackActions.replace('ScannedMarker', { markerId }));
  };

  if (isGranted === false) {
    return (
      <Screen title={t('map.scanner.title')}>
        <ScrollContent>
          <EmptyState
            icon="camera"
            title={t('map.scanner.permissionTitle')}
            body={t('map.scanner.permissionBody')}
            action={<Button label={t('map.scanner.openSettings')} onPress={() => Linking.openSettings()} />}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('map.scanner.title')}
      actions={
        <IconButton
          icon="torch"
          label={t('map.scanner.torch')}
          variant={isTorchOn ? 'primary' : 'card'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      }
    >
      <View className="flex-1 gap-3" style={padding}>
        <View className="flex-1 items-center justify-center overflow-hidden rounded-card bg-ink">
          {isGranted && <QrView isTorchOn={isTorchOn} onScan={handleScan} />}
          <View pointerEvents="none" className="h-56 w-56 rounded-[32px] border-4 border-primary" />
        </View>
        <Notice
          icon="qrCode"
          tone={hasSeenForeignCode ? 'warning' : 'neutral'}
          text={t(hasSeenForeignCode ? 'map.scanner.foreignCode' : 'map.scanner.hint')}
        />
      </View>
    </Screen>
  );
}
