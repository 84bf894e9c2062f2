import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { IconTile, StatusPill } from '@/components/ui/status-pill';
import { useDateFormat } from '@/hooks/use-date-format';
import type { Schemas } from '@/lib/api/types';
import { translateErrorCode } from '@/lib/i18n';

type SourceProps = { source: Schemas['DataSource'] };

const KIND_ICONS = { opcua: 'node', mqtt: 'sensor', modbus: 'source' } as const;
const STATUS_TONES = { ok: 'success', error: 'error', setup: 'warning', unknown: 'neutral' } as const;
const SETUP_ERROR_CODES = ['certificate_unconfirmed', 'certificate_rejected'];
// Beyond this, the server replaces the source's timestamps with its own.
const MAX_CLOCK_SKEW_SECONDS = 60;

function getStatus({ source }: SourceProps) {
  return SETUP_ERROR_CODES.includes(source.last_error_code ?? '') ? 'setup' : source.status;
}

export function SourceIcon({ source }: SourceProps): ReactNode {
  return <IconTile icon={KIND_ICONS[source.kind]} />;
}

export function SourceStatusPill(props: SourceProps): ReactNode {
  const { t } = useTranslation();
  const status = getStatus(props);
  return <StatusPill tone={STATUS_TONES[status]} label={t(`sources.statuses.${status}`)} />;
}

/** What is wrong with a source and what to do about it. Renders nothing for a healthy one. */
export function SourceProblems({ source }: SourceProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useDateFormat();
  const skewSeconds = source.clock_skew_seconds ?? 0;

  if (source.last_error_code) {
    const text = translateErrorCode(source.last_error_code) ?? t('sources.errors.protocol_error');
    return <Notice tone={STATUS_TONES[getStatus({ source })]} text={text} />;
  }
  return (
    <>
      {source.unreadable_tag_count > 0 && (
        <Notice
          tone="warning"
          icon="badSignal"
          text={t('sources.unreadableCount', { count: source.unreadable_tag_count })}
        />
      )}
      {Math.abs(skewSeconds) > MAX_CLOCK_SKEW_SECONDS && (
        <Notice
          tone="warning"
          icon="clock"
          text={t(skewSeconds < 0 ? 'sources.clockBehind' : 'sources.clockAhead', {
            duration: formatDuration(Math.abs(skewSeconds) * 1000),
          })}
        />
      )}
    </>
  );
}
