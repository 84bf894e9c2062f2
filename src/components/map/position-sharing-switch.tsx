import * as Linking from 'expo-linking';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { SwitchField } from '@/components/ui/switch-field';
import { getServices } from '@/services/registry';
import { recordLocationPermission, usePositionStore } from '@/stores/position-store';
import { updatePreferences, usePreferencesStore } from '@/stores/preferences-store';

export function PositionSharingSwitch(): ReactNode {
  const { t } = useTranslation();
  const isEnabled = usePreferencesStore((state) => state.isSharingPosition);
  const hasPermission = usePositionStore((state) => state.hasLocationPermission === true);
  const [wasRefused, setWasRefused] = useState(false);

  const setSharing = async (isSharingPosition: boolean) => {
    updatePreferences({ isSharingPosition });
    if (!isSharingPosition) return;
    const isGranted = await getServices().location.requestPermission();
    recordLocationPermission(isGranted);
    setWasRefused(!isGranted);
  };

  return (
    <View>
      <SwitchField
        label={t('map.position.switch')}
        hint={t('map.position.hint')}
        value={isEnabled && hasPermission}
        onChange={setSharing}
      />
      {wasRefused && !hasPermission && (
        <View className="pb-3">
          <Notice tone="warning" icon="location" text={t('map.position.denied')}>
            <Button
              isCompact
              variant="secondary"
              label={t('map.scanner.openSettings')}
              onPress={() => Linking.openSettings()}
            />
          </Notice>
        </View>
      )}
    </View>
  );
}
