import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/ui/status-pill';
import { useDateFormat } from '@/hooks/use-date-format';
import type { Schemas } from '@/lib/api/types';
import { formatNumber } from '@/lib/numbers';

import { MetricCard } from './metric-card';

// ISA-18.2's guide of one alarm in 10 minutes.
const GUIDE_ALARMS_PER_DAY = 144;

type FigureName = Exclude<keyof Schemas['Figures'], 'date'>;

export function ReportMetrics({ report }: { report: Schemas['Report'] }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useDateFormat();
  const formatSeconds = (seconds: number) => formatDuration(seconds * 1000);
  const formatRatio = (ratio: number) => `${Math.round(ratio * 100)}%`;
  const isAboveGuide = report.alarms_per_10_minutes > 1;

  const getMetricProps = (name: FigureName, formatValue: (value: number) => string) => ({
    title: t(`reports.metrics.${name}`),
    headline: report.total[name] === null ? null : formatValue(report.total[name]),
    bars: report.spans.map((span) => ({
      label: formatDate(parseISO(span.date), 'd MMM'),
      value: span[name],
    })),
    formatValue,
  });

  return (
    <>
      <MetricCard
        {...getMetricProps('event_count', String)}
        headline={t('reports.rate', {
          value: formatNumber(Number(report.alarms_per_10_minutes.toPrecision(2))),
        })}
        description={t('reports.rateDescription', { total: report.total.event_count })}
        limit={GUIDE_ALARMS_PER_DAY * report.span_day_count}
        trailing={
          <StatusPill
            tone={isAboveGuide ? 'warning' : 'neutral'}
            label={t(isAboveGuide ? 'reports.aboveGuide' : 'reports.withinGuide')}
          />
        }
      />
      <MetricCard
        {...getMetricProps('mean_acknowledgement_seconds', formatSeconds)}
        description={t('reports.acknowledgeDescription')}
      />
      <MetricCard
        {...getMetricProps('mean_repair_seconds', formatSeconds)}
        description={t('reports.repairDescription')}
      />
      <MetricCard
        {...getMetricProps('on_time_ratio', formatRatio)}
        description={t('reports.onTimeDescription', { total: report.total.completed_count })}
      />
    </>
  );
}
