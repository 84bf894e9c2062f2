import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CsvColumns } from '@/components/sources/csv-columns';
import { CsvReport } from '@/components/sources/csv-report';
import { Button } from '@/components/ui/button';
import { Card, CardHeader } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { IconTile } from '@/components/ui/status-pill';
import { useShareApiFile } from '@/hooks/media/use-share';
import { useImportCsv, usePickCsv, usePreviewCsv, type CsvTarget } from '@/hooks/sources/use-csv-files';
import { useSource } from '@/hooks/sources/use-sources';
import { getErrorMessage } from '@/lib/api/errors';
import type { PickedDocument } from '@/lib/files/documents';
import { showToast } from '@/lib/toast';

export function CsvTransferScreen({ route }: StaticScreenProps<CsvTarget>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sourceId } = route.params;
  const resource = route.params.resource === 'devices' ? 'devices' : 'tags';
  const { data: source } = useSource(sourceId);
  const pickFile = usePickCsv();
  const preview = usePreviewCsv({ resource, sourceId });
  const importFile = useImportCsv({ resource, sourceId });
  const shareFile = useShareApiFile();
  const { data: report, variables: file } = preview;
  const count = report && report.error_count === 0 ? report.created_count + report.updated_count : 0;

  const chooseFile = () =>
    pickFile.mutate(undefined, { onSuccess: (picked) => picked && preview.mutate(picked) });
  const applyFile = (previewedFile: PickedDocument) =>
    importFile.mutate(previewedFile, {
      onSuccess: ({ created_count, updated_count }) => {
        showToast({ title: t('csv.applied', { count: created_count + updated_count }) });
        navigation.goBack();
      },
    });
  const exportFile = () =>
    shareFile.mutate({
      apiPath: `/${resource}/export`,
      query: { source_id: sourceId },
      fileName: `${resource}.csv`,
      mimeType: 'text/csv',
    });

  return (
    <Screen
      title={t(`csv.titles.${resource}`)}
      subtitle={source?.name}
      footer={
        <View className="flex-1 gap-1">
          {file && count > 0 && (
            <Button
              label={t('csv.apply', { count })}
              isLoading={importFile.isPending}
              onPress={() => applyFile(file)}
            />
          )}
          <Button
            icon="upload"
            variant={count > 0 ? 'plain' : 'primary'}
            label={t(file ? 'csv.chooseAnother' : 'csv.choose')}
            isLoading={preview.isPending}
            isDisabled={importFile.isPending}
            onPress={chooseFile}
          />
        </View>
      }
    >
      <ScrollContent>
        {preview.isPending && <CardsSkeleton />}
        {preview.error && <Notice tone="error" text={getErrorMessage(preview.error)} />}
        {report && file && <CsvReport fileName={file.name} report={report} />}
        {!report && !preview.isPending && (
          <>
            <Card>
              <CardHeader
                leading={<IconTile icon="document" />}
                title={t('csv.introTitle')}
                subtitle={t('csv.introBody')}
              />
              <Button
                isCompact
                variant="secondary"
                icon="share"
                label={t('csv.export')}
                isLoading={shareFile.isPending}
                onPress={exportFile}
              />
            </Card>
            <CsvColumns resource={resource} sourceId={sourceId} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
