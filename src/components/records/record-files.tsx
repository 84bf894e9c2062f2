import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Menu, MenuItem } from '@/components/ui/menu';
import { useShareApiFile } from '@/hooks/media/use-share';

const TABLES = [
  { table: 'step-results', icon: 'list' },
  { table: 'tag-samples', icon: 'chart' },
  { table: 'alarm-log', icon: 'alarm' },
] as const;

export function RecordFiles({
  workOrderId,
  reference,
}: {
  workOrderId: string;
  reference: string;
}): ReactNode {
  const { t } = useTranslation();
  const shareFile = useShareApiFile();
  const pendingTable = shareFile.isPending ? shareFile.variables.query?.table : null;

  const shareTable = (table: string) => {
    if (shareFile.isPending) return;
    const apiPath = `/work-orders/${workOrderId}/csv`;
    shareFile.mutate({
      apiPath,
      query: { table },
      fileName: `${reference}-${table}.csv`,
      mimeType: 'text/csv',
    });
  };

  return (
    <Menu>
      {TABLES.map(({ table, icon }) => (
        <MenuItem
          key={table}
          icon={icon}
          label={t(`records.tables.${table}`)}
          value={t(table === pendingTable ? 'media.preparing' : 'media.share')}
          onPress={() => shareTable(table)}
        />
      ))}
    </Menu>
  );
}
