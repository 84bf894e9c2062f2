import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, CardHeader } from '@/components/ui/card';
import { Menu } from '@/components/ui/menu';
import { Notice } from '@/components/ui/notice';
import { IconTile, StatusPill } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import type { Schemas } from '@/lib/api/types';
import { translateErrorCode } from '@/lib/i18n';
import { isolateLeftToRight } from '@/lib/numbers';
import { translateReason } from '@/lib/sources/formatting';

const MAX_LISTED_NAME_COUNT = 10;

type CsvReportProps = { fileName: string; report: Schemas['CsvImportReport'] };

/** What importing a file would change, or the rows that prevent it. */
export function CsvReport({ fileName, report }: CsvReportProps): ReactNode {
  const { t } = useTranslation();
  const hasErrors = report.error_count > 0;
  const total = hasErrors ? report.error_count : report.created_count + report.updated_count;
  const shown = hasErrors ? report.row_errors.length : report.changes.length;
  const counts = [
    ['created', report.created_count],
    ['updated', report.updated_count],
    ['unchanged', report.unchanged_count],
    ['errors', report.error_count],
  ] as const;

  const joinNames = (names: string[]) =>
    names.slice(0, MAX_LISTED_NAME_COUNT).join(t('common.listSeparator')) +
    (names.length > MAX_LISTED_NAME_COUNT ? '…' : '');

  return (
    <>
      <Card>
        <CardHeader leading={<IconTile icon="document" />} title={fileName} />
        <View className="flex-row">
          {counts.map(([name, count]) => (
            <View key={name} className="flex-1 items-center">
              <Text variant="title" color={name === 'errors' && hasErrors ? 'error' : 'foreground'} isNumeric>
                {count}
              </Text>
              <Text variant="caption" color="muted" isCentered>
                {t(`csv.counts.${name}`)}
              </Text>
            </View>
          ))}
        </View>
      </Card>
      {hasErrors && <Notice tone="error" text={t('csv.fixErrors')} />}
      {total === 0 && <Notice icon="check" text={t('csv.noChanges')} />}
      {report.ignored_columns.length > 0 && (
        <Notice tone="warning" text={t('csv.ignoredColumns', { names: joinNames(report.ignored_columns) })} />
      )}
      {!hasErrors && report.new_device_names.length > 0 && (
        <Notice
          icon="device"
          text={t('csv.newDevices', {
            count: report.new_device_names.length,
            names: joinNames(report.new_device_names),
          })}
        />
      )}
      {total > 0 && (
        <Menu>
          {hasErrors
            ? report.row_errors.map((error) => <RowError key={error.row_number} error={error} />)
            : report.changes.map(({ row_number, name, detail, change }) => (
                <View key={row_number} className="py-2">
                  <CardHeader
                    title={name}
                    subtitle={detail && isolateLeftToRight(detail)}
                    trailing={
                      <StatusPill
                        tone={change === 'create' ? 'success' : 'info'}
                        label={t(`csv.changes.${change}`)}
                      />
                    }
                  />
                </View>
              ))}
        </Menu>
      )}
      {shown < total && (
        <Text variant="caption" color="muted" isCentered>
          {t('csv.firstRows', { shown, total })}
        </Text>
      )}
    </>
  );
}

function RowError({ error }: { error: Schemas['CsvRowError'] }) {
  const { t } = useTranslation();
  return (
    <View className="gap-0.5 py-3">
      <Text variant="strong">
        {[t('csv.row', { number: error.row_number }), error.column].filter(Boolean).join(' · ')}
      </Text>
      {error.value ? (
        <Text variant="label" color="error" numberOfLines={2}>
          {error.value}
        </Text>
      ) : null}
      <Text variant="caption" color="muted">
        {translateReason('csv.rowErrors', error.code) ?? translateErrorCode(error.code) ?? error.message}
      </Text>
    </View>
  );
}
