import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LiveValue } from '@/components/tags/live-value';
import { Button } from '@/components/ui/button';
import { Card, CardHeader } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { Schemas } from '@/lib/api/types';
import { describeAddress, translateReason } from '@/lib/sources/formatting';

export function SourceTagCard({ tag }: { tag: Schemas['Tag'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card className="!py-3">
      <CardHeader
        title={tag.name}
        subtitle={describeAddress(tag)}
        trailing={<LiveValue tag={tag} />}
        onPress={() => navigation.navigate('Tag', { tagId: tag.id })}
      />
      {tag.error_code && (
        <View className="flex-row items-center gap-3">
          <Text variant="caption" color="warning" className="flex-1">
            {translateReason('sources.tagErrors', tag.error_code)}
          </Text>
          <Button
            isCompact
            variant="secondary"
            label={t('addresses.editTitle')}
            onPress={() => navigation.navigate('TagAddress', { tagId: tag.id })}
          />
        </View>
      )}
    </Card>
  );
}
