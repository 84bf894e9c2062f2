import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card } from '@/components/ui/card';
import { SubmitButton } from '@/components/ui/form-screen';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useUploadScan } from '@/hooks/ar/use-scan-draft';
import { useDateFormat } from '@/hooks/use-date-format';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { requiredText } from '@/lib/form-schemas';
import { measureCoverage } from '@/lib/scan/coverage';
import { deleteDraft, type DraftKey } from '@/lib/scan/draft-storage';
import type { ScanDraft } from '@/lib/scan/scan';
import { confirmAction } from '@/stores/confirmation-store';

import { ScanMiniMap } from './scan-mini-map';
import { ScanStatistics } from './scan-statistics';

type ScanReviewProps = {
  draftKey: DraftKey;
  draft: ScanDraft;
  isInterrupted: boolean;
  onSaved: (siteId: string) => void;
  onDiscarded: () => void;
};

export function ScanReview({
  draftKey,
  draft,
  isInterrupted,
  onSaved,
  onDiscarded,
}: ScanReviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormat();
  const uploadScan = useUploadScan(draftKey, draft);
  const isNewSite = !draftKey.siteId;
  const { markers } = draft.scan;
  const coverage = measureCoverage(draft.scan);
  const form = useValidatedForm({
    defaultValues: { name: '' },
    schema: z.object({ name: isNewSite ? requiredText : z.string() }),
    onSubmit: async ({ name }) => onSaved((await uploadScan.mutateAsync(name)).id),
  });

  const discardScan = async () => {
    const isConfirmed = await confirmAction({
      title: t('ar.scan.discardTitle'),
      body: t('ar.scan.discardBody'),
      confirmLabel: t('ar.scan.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteDraft(draftKey);
    onDiscarded();
  };

  return (
    <Screen
      title={t('ar.scan.reviewTitle')}
      actions={<IconButton icon="delete" label={t('ar.scan.discard')} onPress={discardScan} />}
      footer={<SubmitButton form={form} label={t(isNewSite ? 'ar.scan.save' : 'ar.scan.saveRescan')} />}
    >
      <ScrollContent gap={16}>
        {isInterrupted && (
          <Notice tone="info" text={t('ar.scan.interrupted', { time: formatTimestamp(draft.recordedAt) })} />
        )}
        <Card>
          <ScanMiniMap coverage={coverage} markers={markers} className="h-56" />
          <ScanStatistics coverage={coverage} markerCount={markers.length} />
        </Card>
        {isNewSite && (
          <TextField
            label={t('ar.scan.name')}
            placeholder={t('ar.scan.namePlaceholder')}
            {...form.getFieldProps('name')}
          />
        )}
        {isNewSite && markers.length === 0 && <Notice icon="qrCode" text={t('ar.scan.noMarkers')} />}
        <Text variant="caption" color="muted">
          {t('ar.scan.kept')}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
