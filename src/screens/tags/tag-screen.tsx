import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlarmRuleCard } from '@/components/alarms/alarm-rule-card';
import { RangeChart } from '@/components/charts/range-chart';
import { RangeSelector } from '@/components/charts/range-selector';
import { DeviceLocationActions } from '@/components/map/location-actions';
import { DetailRow } from '@/components/tags/detail-row';
import { LiveValue } from '@/components/tags/live-value';
import { SampleList } from '@/components/tags/sample-list';
import { TrendSummary } from '@/components/tags/trend-summary';
import { ActionSheetButton } from '@/components/ui/action-sheet';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { QueryScreen } from '@/components/ui/query-state';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { DetailSkeleton } from '@/components/ui/skeleton';
import { MANAGEMENT_ROLES } from '@/constants/roles';
import { useAlarms } from '@/hooks/alarms/use-alarms';
import { useShareApiFile } from '@/hooks/media/use-share';
import { useLiveSample } from '@/hooks/realtime/use-live-sample';
import { useHasRole } from '@/hooks/session/use-current-user';
import { useTag } from '@/hooks/tags/use-tags';
import { getAlarmLimit } from '@/lib/alarm-limits';
import type { Schemas } from '@/lib/api/types';
import { isolateLeftToRight } from '@/lib/numbers';
import { translateReason } from '@/lib/sources/formatting';
import { buildRangeQuery, DAY_MS, type TimeRange } from '@/lib/time-range';

type Tag = Schemas['Tag'];

export function TagScreen({ route }: StaticScreenProps<{ tagId: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('tags.tag')} query={useTag(route.params.tagId)} skeleton={<DetailSkeleton />}>
      {(tag) => tag && <TagDetail tag={tag} />}
    </QueryScreen>
  );
}

function TagDetail({ tag }: { tag: Tag }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useHasRole(MANAGEMENT_ROLES);
  const [range, setRange] = useState<TimeRange>(DAY_MS);
  const { data: alarms = [] } = useAlarms({ tag_id: tag.id });
  const [limit] = alarms
    .filter((alarm) => alarm.enabled)
    .sort((first, second) => first.priority - second.priority)
    .flatMap((alarm) => getAlarmLimit(alarm) ?? []);
  const { id: tagId, device_id: deviceId } = tag;
  const shareFile = useShareApiFile();
  const exportRange = () =>
    shareFile.mutate({
      apiPath: `/tags/${tagId}/export`,
      query: buildRangeQuery(range),
      fileName: `${tag.name}.csv`,
      mimeType: 'text/csv',
    });

  return (
    <Screen
      title={tag.name}
      subtitle={tag.device_name ?? undefined}
      actions={
        <ActionSheetButton
          title={tag.name}
          actions={[
            deviceId !== null && {
              icon: 'device',
              label: t('tags.openDevice'),
              onPress: () => navigation.navigate('Device', { deviceId }),
            },
            canEdit && {
              icon: 'edit',
              label: t('tags.editTag'),
              onPress: () => navigation.navigate('TagEditor', { tagId }),
            },
            canEdit && {
              icon: 'node',
              label: t('addresses.editTitle'),
              onPress: () => navigation.navigate('TagAddress', { tagId }),
            },
            canEdit && {
              icon: 'source',
              label: t('tags.openSource'),
              onPress: () => navigation.navigate('Source', { sourceId: tag.source_id }),
            },
          ]}
        />
      }
      footer={
        canEdit && (
          <Button
            className="flex-1"
            icon="alarm"
            label={t('alarms.newAlarm')}
            onPress={() => navigation.navigate('AlarmEditor', { tagId })}
          />
        )
      }
    >
      <ScrollContent>
        <SignalNotice tag={tag} />
        <Card>
          <LiveValue tag={tag} isLarge />
          {tag.data_type !== 'string' && <RangeChart tag={tag} range={range} limit={limit} />}
          <RangeSelector range={range} onChange={setRange} />
          {tag.data_type === 'number' ? (
            <TrendSummary tag={tag} range={range} />
          ) : (
            <SampleList tag={tag} range={range} />
          )}
          <Button
            isCompact
            variant="secondary"
            icon="download"
            label={t('tags.exportRange')}
            isLoading={shareFile.isPending}
            onPress={exportRange}
          />
        </Card>
        <DeviceLocationActions deviceId={deviceId} />
        {alarms.length > 0 && (
          <Section title={t('alarms.rulesTitle')}>
            {alarms.map((alarm) => (
              <AlarmRuleCard key={alarm.id} alarm={alarm} hasTagName={false} />
            ))}
          </Section>
        )}
        <Section title={t('tags.details.title')}>
          <Card>
            <DetailRow label={t('tags.details.source')} value={tag.source_name} />
            <DetailRow label={t('tags.details.address')} value={isolateLeftToRight(tag.node_id)} />
            <DetailRow label={t('tags.details.dataType')} value={t(`tags.dataTypes.${tag.data_type}`)} />
          </Card>
        </Section>
      </ScrollContent>
    </Screen>
  );
}

/** Says why the tag has no number. */
function SignalNotice({ tag }: { tag: Tag }) {
  const { t } = useTranslation();
  const sample = useLiveSample(tag.id);
  if (sample?.quality !== 'bad') return null;
  const reason =
    (tag.error_code && translateReason('sources.tagErrors', tag.error_code)) || t('tags.badSignalNotice');
  return <Notice tone="warning" icon="badSignal" text={sample.is_stale ? t('tags.staleNotice') : reason} />;
}
