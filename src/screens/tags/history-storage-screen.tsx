import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DetailRow } from '@/components/tags/detail-row';
import { Card } from '@/components/ui/card';
import { OptionRow } from '@/components/ui/option-row';
import { QueryState } from '@/components/ui/query-state';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { DetailSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useHistoryStorage, useSetRetention } from '@/hooks/tags/use-history-storage';
import { useDateFormat } from '@/hooks/use-date-format';
import type { Schemas } from '@/lib/api/types';
import { formatByteSize } from '@/lib/byte-sizes';
import { isolateLeftToRight } from '@/lib/numbers';
import { confirmAction } from '@/stores/confirmation-store';

type UsageProps = { usage: Schemas['StorageUsage'] };

const RETENTION_DAYS = [null, 1825, 365, 90, 30];

function formatSize(byteCount: number): string {
  return isolateLeftToRight(formatByteSize(byteCount));
}

export function HistoryStorageScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('tags.storage.title')}>
      <QueryState query={useHistoryStorage()} skeleton={<DetailSkeleton />}>
        {(usage) => (
          <ScrollContent>
            <UsageCard usage={usage} />
            <RetentionOptions usage={usage} />
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}

function UsageCard({ usage }: UsageProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  return (
    <Card>
      <View>
        <Text variant="display">{formatSize(usage.size_bytes)}</Text>
        <Text color="muted">{t(usage.oldest_sample_at ? 'tags.storage.used' : 'tags.storage.empty')}</Text>
      </View>
      {usage.oldest_sample_at && (
        <>
          <DetailRow label={t('tags.storage.growth')} value={formatSize(usage.growth_bytes_per_day)} />
          <DetailRow label={t('tags.storage.sampleCount')} value={usage.sample_count.toLocaleString('en')} />
          <DetailRow
            label={t('tags.storage.oldest')}
            value={formatDate(usage.oldest_sample_at, 'd MMM yyyy')}
          />
        </>
      )}
    </Card>
  );
}

function RetentionOptions({ usage }: UsageProps) {
  const { t } = useTranslation();
  const setRetention = useSetRetention();
  const currentDays = usage.retention_days;

  const describeRetention = (days: number | null) => {
    if (days === null) return t('tags.storage.forever');
    return days % 365 === 0
      ? t('tags.storage.years', { count: days / 365 })
      : t('tags.storage.days', { count: days });
  };
  const describeSize = (days: number | null) => {
    if (usage.growth_bytes_per_day === 0) return null;
    const size = formatSize(usage.growth_bytes_per_day * (days ?? 365));
    return t(days === null ? 'tags.storage.yearlyGrowth' : 'tags.storage.projectedSize', { size });
  };
  const selectRetention = async (days: number | null) => {
    const isShorter = (days ?? Infinity) < (currentDays ?? Infinity);
    const confirmation = {
      title: t('tags.storage.confirmTitle', { period: describeRetention(days) }),
      body: t('tags.storage.confirmBody'),
      confirmLabel: t('tags.storage.confirm'),
      isDestructive: true,
    };
    if (!isShorter || (await confirmAction(confirmation))) setRetention.mutate(days);
  };

  return (
    <Section title={t('tags.storage.retention')}>
      <Card className="!gap-0 !py-2">
        {[...new Set([...RETENTION_DAYS, currentDays])].map((days) => (
          <OptionRow
            key={String(days)}
            label={describeRetention(days)}
            description={describeSize(days)}
            isSelected={days === currentDays}
            onPress={() => selectRetention(days)}
          />
        ))}
      </Card>
      <Text variant="caption" color="muted">
        {t('tags.storage.retentionHint')}
      </Text>
    </Section>
  );
}
