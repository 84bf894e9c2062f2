import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardHeader } from '@/components/ui/card';
import type { Schemas } from '@/lib/api/types';
import { PROTOCOL_NAMES } from '@/lib/sources/source-form';

import { SourceIcon, SourceProblems, SourceStatusPill } from './source-status';

export function SourceCard({ source }: { source: Schemas['DataSource'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card>
      <CardHeader
        leading={<SourceIcon source={source} />}
        title={source.name}
        subtitle={`${PROTOCOL_NAMES[source.kind]} · ${t('sources.tagCount', { count: source.tag_count })}`}
        trailing={<SourceStatusPill source={source} />}
        onPress={() => navigation.navigate('Source', { sourceId: source.id })}
      />
      <SourceProblems source={source} />
    </Card>
  );
}
