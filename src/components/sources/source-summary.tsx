import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, CardHeader } from '@/components/ui/card';
import { useDateFormat } from '@/hooks/use-date-format';
import type { Schemas } from '@/lib/api/types';
import { isolateLeftToRight } from '@/lib/numbers';
import { PROTOCOL_NAMES } from '@/lib/sources/source-form';

import { DetailRow } from './detail-row';
import { SourceIcon, SourceProblems, SourceStatusPill } from './source-status';

export function SourceSummary({ source }: { source: Schemas['DataSource'] }): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormat();
  const isTls = source.kind === 'mqtt' && source.security_mode !== 'none';

  return (
    <Card>
      <CardHeader
        leading={<SourceIcon source={source} />}
        title={PROTOCOL_NAMES[source.kind]}
        subtitle={
          source.status_changed_at && t('sources.since', { time: formatTimestamp(source.status_changed_at) })
        }
        trailing={<SourceStatusPill source={source} />}
      />
      <SourceProblems source={source} />
      <View className="gap-2">
        <DetailRow label={t('sources.endpoint')} value={isolateLeftToRight(source.endpoint)} />
        {source.kind === 'modbus' ? (
          <DetailRow label={t('sources.unitId')} value={String(source.unit_id)} />
        ) : (
          <>
            <DetailRow
              label={t('sources.security')}
              value={t(`sources.securityModes.${isTls ? 'tls' : source.security_mode}`)}
            />
            <DetailRow label={t('sources.login')} value={source.username || t('sources.anonymous')} />
          </>
        )}
        {source.kind !== 'mqtt' && (
          <DetailRow
            label={t('sources.samplingInterval')}
            value={isolateLeftToRight(`${source.sampling_interval_ms} ms`)}
          />
        )}
      </View>
    </Card>
  );
}
