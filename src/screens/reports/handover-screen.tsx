import { subHours } from 'date-fns/subHours';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HandoverSections } from '@/components/reports/handover-sections';
import { ShareHandoverButton } from '@/components/reports/share-handover-button';
import { DateTimeField } from '@/components/ui/date-time-field';
import { QueryState } from '@/components/ui/query-state';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useHandover } from '@/hooks/reports/use-handover';
import { useDateFormat } from '@/hooks/use-date-format';
import { buildHandoverText } from '@/lib/handover-text';

const PERIODS = [8, 12, 24, 'custom'] as const;

type Period = (typeof PERIODS)[number];

function getTimeBefore(hours: number): string {
  return subHours(Date.now(), hours).toISOString();
}

export function HandoverScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const [period, setPeriod] = useState<Period>(8);
  const [since, setSince] = useState(() => getTimeBefore(8));
  const query = useHandover(since);
  const sinceText = formatDate(since, 'EEE d MMM HH:mm');

  const selectPeriod = (value: Period) => {
    setPeriod(value);
    if (value !== 'custom') setSince(getTimeBefore(value));
  };

  return (
    <Screen
      title={t('handover.title')}
      subtitle={t('handover.sinceTime', { time: sinceText })}
      toolbar={
        <>
          <SegmentedControl
            options={PERIODS.map((value) => ({ value, label: t(`handover.periods.${value}`) }))}
            value={period}
            onChange={selectPeriod}
          />
          {period === 'custom' && (
            <DateTimeField label={t('handover.since')} value={since} onChange={setSince} />
          )}
        </>
      }
      footer={query.data && <ShareHandoverButton text={buildHandoverText(query.data, sinceText)} />}
    >
      <QueryState query={query}>
        {(handover) => (
          <ScrollContent>
            <HandoverSections handover={handover} />
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}
