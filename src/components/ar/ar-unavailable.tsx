import * as Linking from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen, ScrollContent } from '@/components/ui/screen';

/** How to do the same job without the camera. */
export type ArFallback = { label: string; onPress: () => void };

type ArUnavailableProps = { title: string; reason: 'unsupported' | 'denied'; fallback?: ArFallback };

export function ArUnavailable({ title, reason, fallback }: ArUnavailableProps): ReactNode {
  const { t } = useTranslation();
  const isDenied = reason === 'denied';

  return (
    <Screen title={title}>
      <ScrollContent>
        <EmptyState
          icon={isDenied ? 'camera' : 'arView'}
          title={t(`ar.${reason}.title`)}
          body={t(`ar.${reason}.body`)}
          action={
            <View className="gap-3">
              {isDenied && (
                <Button label={t('ar.openSettings')} onPress={() => void Linking.openSettings()} />
              )}
              {fallback && <Button {...fallback} icon="map" variant={isDenied ? 'secondary' : 'primary'} />}
            </View>
          }
        />
      </ScrollContent>
    </Screen>
  );
}
