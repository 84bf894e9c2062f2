import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card, CardHeader } from '@/components/ui/card';
import { IconTile, StatusPill } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { ADMIN_ROLES } from '@/constants/roles';
import { useHasRole } from '@/hooks/session/use-current-user';
import { useTestConnection } from '@/hooks/sources/use-sources';
import type { Schemas } from '@/lib/api/types';
import { translateErrorCode } from '@/lib/i18n';
import { showToast } from '@/lib/toast';

const STATUS_TONES = { ok: 'success', error: 'error', unknown: 'neutral' } as const;

export function SourceCard({ source }: { source: Schemas['DataSource'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useHasRole(ADMIN_ROLES);
  const testConnection = useTestConnection();
  const sourceId = source.id;

  const runTest = () =>
    testConnection.mutate(sourceId, {
      onSuccess: ({ status, name }) =>
        showToast({
          title: t(status === 'ok' ? 'sources.testPassed' : 'sources.testFailed', { name }),
          isError: status !== 'ok',
        }),
    });

  return (
    <Card>
      <CardHeader
        leading={<IconTile icon="source" tone={source.status === 'error' ? 'error' : 'neutral'} />}
        title={source.name}
        subtitle={`OPC UA · ${t('sources.tagCount', { count: source.tag_count })}`}
        trailing={
          <StatusPill tone={STATUS_TONES[source.status]} label={t(`sources.statuses.${source.status}`)} />
        }
        onPress={isAdmin ? () => navigation.navigate('SourceEditor', { sourceId }) : undefined}
      />
      {source.last_error_code && (
        <Text>{translateErrorCode(source.last_error_code) ?? source.last_error}</Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        {isAdmin && (
          <Button
            isCompact
            className="grow"
            variant={source.status === 'ok' ? 'secondary' : 'primary'}
            label={t('sources.test')}
            isLoading={testConnection.isPending}
            onPress={runTest}
          />
        )}
        {source.status === 'ok' && (
          <Button
            isCompact
            className="grow"
            label={t('sources.importTags')}
            onPress={() => navigation.navigate('BrowseSource', { sourceId })}
          />
        )}
      </View>
    </Card>
  );
}
