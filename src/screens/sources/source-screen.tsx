import { useIsFocused, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClientCertificate, OfferedCertificateCard } from '@/components/sources/certificates';
import { SourceSummary } from '@/components/sources/source-summary';
import { SourceTagCard } from '@/components/sources/source-tag-card';
import { ActionSheetButton } from '@/components/ui/action-sheet';
import { Button } from '@/components/ui/button';
import { Card, CardHeader } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { ItemList } from '@/components/ui/item-list';
import { QueryScreen } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { DetailSkeleton } from '@/components/ui/skeleton';
import { IconTile } from '@/components/ui/status-pill';
import { ADMIN_ROLES } from '@/constants/roles';
import { useHasRole } from '@/hooks/session/use-current-user';
import { useSource, useSourceTags, useTestConnection } from '@/hooks/sources/use-sources';
import type { Schemas } from '@/lib/api/types';
import { showToast } from '@/lib/toast';

export function SourceScreen({ route }: StaticScreenProps<{ sourceId: string }>): ReactNode {
  const { t } = useTranslation();
  const query = useSource(route.params.sourceId, { isPolled: useIsFocused() });
  return (
    <QueryScreen title={t('sources.source')} query={query} skeleton={<DetailSkeleton />}>
      {(source) => source && <SourceDetail source={source} />}
    </QueryScreen>
  );
}

function SourceDetail({ source }: { source: Schemas['DataSource'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useHasRole(ADMIN_ROLES);
  const [isFiltered, setIsFiltered] = useState(false);
  const [isCertificateOpen, setIsCertificateOpen] = useState(false);
  const hasUnreadableTags = source.unreadable_tag_count > 0;
  const tags = useSourceTags(source, { isUnreadableOnly: isFiltered && hasUnreadableTags });
  const testConnection = useTestConnection();
  const sourceId = source.id;
  const isLive = source.status === 'ok';

  const runTest = () =>
    testConnection.mutate(sourceId, {
      onSuccess: ({ status, name }) =>
        showToast({
          title: t(status === 'ok' ? 'sources.testPassed' : 'sources.testFailed', { name }),
          isError: status !== 'ok',
        }),
    });

  const header = (
    <View className="gap-3">
      <SourceSummary source={source} />
      {isAdmin && source.offered_certificate && (
        <OfferedCertificateCard source={source} certificate={source.offered_certificate} />
      )}
      {source.last_error_code === 'certificate_rejected' && (
        <Card>
          <CardHeader leading={<IconTile icon="key" />} title={t('sources.certificate.own')} />
          <ClientCertificate />
        </Card>
      )}
      {source.tag_count > 0 && (
        <Section title={t('sources.tagCount', { count: source.tag_count })}>
          {hasUnreadableTags && (
            <View className="flex-row">
              <Chip
                icon="filter"
                label={t('sources.onlyUnreadable')}
                isSelected={isFiltered}
                onPress={() => setIsFiltered(!isFiltered)}
              />
            </View>
          )}
        </Section>
      )}
    </View>
  );

  return (
    <Screen
      title={source.name}
      actions={
        <ActionSheetButton
          title={source.name}
          actions={[
            isAdmin && {
              icon: 'edit',
              label: t('sources.editSource'),
              onPress: () => navigation.navigate('SourceEditor', { sourceId }),
            },
            {
              icon: 'add',
              label: t('addresses.addByHand'),
              onPress: () => navigation.navigate('NewTag', { sourceId }),
            },
            {
              icon: 'document',
              label: t('csv.titles.tags'),
              onPress: () => navigation.navigate('CsvTransfer', { resource: 'tags', sourceId }),
            },
            source.kind === 'opcua' && {
              icon: 'key',
              label: t('sources.certificate.own'),
              onPress: () => setIsCertificateOpen(true),
            },
          ]}
        />
      }
      footer={
        (isAdmin || isLive) && (
          <>
            {isAdmin && (
              <Button
                className="flex-1"
                variant={isLive || source.offered_certificate ? 'secondary' : 'primary'}
                label={t('sources.test')}
                isLoading={testConnection.isPending}
                onPress={runTest}
              />
            )}
            {isLive && (
              <Button
                className="flex-1"
                label={t('sources.importTags')}
                onPress={() => navigation.navigate('BrowseSource', { sourceId })}
              />
            )}
          </>
        )
      }
    >
      <ItemList
        query={tags}
        header={header}
        skeleton={<DetailSkeleton />}
        renderItem={(tag) => <SourceTagCard tag={tag} />}
        emptyState={
          isLive && (
            <EmptyState icon="sensor" title={t('sources.noTagsTitle')} body={t('sources.noTagsBody')} />
          )
        }
      />
      <Sheet
        isOpen={isCertificateOpen}
        onClose={() => setIsCertificateOpen(false)}
        title={t('sources.certificate.own')}
      >
        <ClientCertificate />
      </Sheet>
    </Screen>
  );
}
