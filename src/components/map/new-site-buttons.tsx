import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';

/** `onLeave` lets a sheet close before the next screen opens. */
export function NewSiteButtons({ onLeave }: { onLeave?: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openScreen = (name: 'SiteScan' | 'PlanEditor') => {
    onLeave?.();
    navigation.navigate(name, {});
  };

  return (
    <View className="gap-3">
      <Button icon="arView" label={t('map.scanSite')} onPress={() => openScreen('SiteScan')} />
      <Button
        variant="secondary"
        icon="upload"
        label={t('map.uploadPlan')}
        onPress={() => openScreen('PlanEditor')}
      />
    </View>
  );
}
