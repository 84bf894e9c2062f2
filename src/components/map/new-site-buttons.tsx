import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';

export function NewSiteButtons(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="grow gap-3">
      <Button
        icon="arView"
        label={t('map.scanSite')}
        onPress={() => navigation.dispatch(CommonActions.navigate('SiteScan', {}))}
      />
      <Button
        variant="secondary"
        icon="upload"
        label={t('map.uploadPlan')}
        onPress={() => navigation.dispatch(CommonActions.navigate('PlanEditor', {}))}
      />
    </View>
  );
}
