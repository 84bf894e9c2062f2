import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, CardHeader } from '@/components/ui/card';
import { IconTile } from '@/components/ui/status-pill';
import { EMPLOYEE_ROLES } from '@/constants/roles';
import { useHasRole } from '@/hooks/session/use-current-user';

export function MapShortcuts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canSearch = useHasRole(EMPLOYEE_ROLES);

  return (
    <View className="flex-row gap-3">
      <Card className="flex-1 justify-center !p-3">
        <CardHeader
          leading={<IconTile icon="qrCode" />}
          title={t('map.scanner.title')}
          onPress={() => navigation.navigate('MarkerScanner')}
        />
      </Card>
      {canSearch && (
        <Card className="flex-1 justify-center !p-3">
          <CardHeader
            leading={<IconTile icon="search" />}
            title={t('map.search.title')}
            onPress={() => navigation.navigate('Search')}
          />
        </Card>
      )}
    </View>
  );
}
