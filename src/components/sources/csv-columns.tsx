import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardHeader } from '@/components/ui/card';
import { Menu } from '@/components/ui/menu';
import { Section } from '@/components/ui/section';
import { StatusPill } from '@/components/ui/status-pill';
import type { CsvTarget } from '@/hooks/sources/use-csv-files';

const COLUMNS = {
  tags: ['source', 'node_id', 'name', 'data_type', 'unit', 'device'],
  devices: ['name', 'description', 'site', 'position', 'pinned'],
} as const;

export function CsvColumns({ resource, sourceId }: CsvTarget): ReactNode {
  const { t } = useTranslation();
  const requiredColumns = ['name', 'node_id', !sourceId && 'source'];

  return (
    <Section title={t('csv.columns')}>
      <Menu>
        {COLUMNS[resource].map((column) => (
          <View key={column} className="py-2">
            <CardHeader
              title={column === 'position' ? 'x, y' : column}
              subtitle={t(`csv.columnHints.${column}`)}
              trailing={requiredColumns.includes(column) && <StatusPill label={t('csv.required')} />}
            />
          </View>
        ))}
      </Menu>
    </Section>
  );
}
