import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlarmRanking } from '@/components/reports/alarm-ranking';
import { CountedSection } from '@/components/reports/counted-section';
import { ReportMetrics } from '@/components/reports/report-metrics';
import { ActionSheetButton } from '@/components/ui/action-sheet';
import { QueryState } from '@/components/ui/query-state';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { DetailSkeleton } from '@/components/ui/skeleton';
import { WorkOrderCard } from '@/components/work/work-order-card';
import { useShareApiFile } from '@/hooks/media/use-share';
import { useReport } from '@/hooks/reports/use-report';

const DAY_COUNTS = [7, 30, 90, 365] as const;
const TABLES = ['days', 'alarms', 'overdue'] as const;
const RANKINGS = ['frequent', 'chattering', 'stale'] as const;

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const [dayCount, setDayCount] = useState<(typeof DAY_COUNTS)[number]>(30);
  const shareFile = useShareApiFile();

  const exportActions = TABLES.map((table) => ({
    icon: 'download' as const,
    label: t(`reports.tables.${table}`),
    onPress: () =>
      shareFile.mutate({
        apiPath: '/reports/export',
        query: { table, day_count: dayCount },
        fileName: `report-${table}.csv`,
        mimeType: 'text/csv',
      }),
  }));

  return (
    <Screen
      title={t('reports.title')}
      actions={<ActionSheetButton title={t('reports.export')} actions={exportActions} />}
      toolbar={
        <SegmentedControl
          options={DAY_COUNTS.map((value) => ({ value, label: t(`reports.periods.${value}`) }))}
          value={dayCount}
          onChange={setDayCount}
        />
      }
    >
      <QueryState query={useReport(dayCount)} skeleton={<DetailSkeleton />}>
        {(report) => (
          <ScrollContent>
            <ReportMetrics key={dayCount} report={report} />
            <CountedSection
              title={t('reports.overdue')}
              count={report.overdue_count}
              emptyText={t('reports.noOverdue')}
            >
              {report.overdue_work_orders.map((workOrder) => (
                <WorkOrderCard key={workOrder.id} workOrder={workOrder} />
              ))}
            </CountedSection>
            <Section title={t('reports.alarmsToTune')}>
              {RANKINGS.map((name) => (
                <AlarmRanking key={name} name={name} alarms={report[name]} />
              ))}
            </Section>
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}
