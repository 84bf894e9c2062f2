import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NodeBrowser } from '@/components/sources/node-browser';
import { RegisterBrowser } from '@/components/sources/register-browser';
import { QueryScreen } from '@/components/ui/query-state';
import { useSource } from '@/hooks/sources/use-sources';

export function BrowseSourceScreen({ route }: StaticScreenProps<{ sourceId: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('sources.importTags')} query={useSource(route.params.sourceId)}>
      {(source) =>
        source &&
        (source.kind === 'modbus' ? <RegisterBrowser source={source} /> : <NodeBrowser source={source} />)
      }
    </QueryScreen>
  );
}
