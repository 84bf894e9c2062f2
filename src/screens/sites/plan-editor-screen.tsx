import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UploadProgress } from '@/components/media/upload-progress';
import { PlanScaleForm } from '@/components/sites/plan-scale-form';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryScreen } from '@/components/ui/query-state';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { DetailSkeleton } from '@/components/ui/skeleton';
import { useMediaUpload } from '@/hooks/media/use-media-upload';
import { useSaveSite, useSite } from '@/hooks/sites/use-sites';
import { useNewId } from '@/hooks/use-new-id';
import type { Media } from '@/lib/files/local-media';
import { pickMedia } from '@/lib/files/picking';

// A plan with no scale yet is shown as if it were this wide.
const PROVISIONAL_WIDTH_M = 50;

/** Creates a site from a plan, or with `siteId` corrects that site's scale. */
export function PlanEditorScreen({ route }: StaticScreenProps<{ siteId?: string }>): ReactNode {
  const siteId = route.params?.siteId;
  return siteId ? <ScaleCorrection siteId={siteId} /> : <NewPlan />;
}

function ScaleCorrection({ siteId }: { siteId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveSite = useSaveSite(siteId);

  return (
    <QueryScreen title={t('sites.plan.setScale')} query={useSite(siteId)} skeleton={<DetailSkeleton />}>
      {(site) => (
        <PlanScaleForm
          floor={site}
          submitLabel={t('common.save')}
          onSubmit={async (values) => {
            await saveSite.mutateAsync(values);
            navigation.goBack();
          }}
        />
      )}
    </QueryScreen>
  );
}

function NewPlan() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const siteId = useNewId();
  const saveSite = useSaveSite(undefined);
  const upload = useMediaUpload();
  const [plan, setPlan] = useState<Media | null>(null);

  const choosePlan = async () => {
    const picture = await pickMedia('photoLibrary');
    if (picture) setPlan(await upload.uploadMedia(picture));
  };

  if (!plan?.width || !plan.height) {
    return (
      <Screen title={t('sites.plan.title')}>
        <ScrollContent>
          <UploadProgress upload={upload} />
          <EmptyState
            icon="upload"
            title={t('sites.plan.chooseTitle')}
            body={t('sites.plan.chooseBody')}
            action={
              <Button
                icon="image"
                label={t('sites.plan.choose')}
                isLoading={upload.media !== null}
                onPress={choosePlan}
              />
            }
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <PlanScaleForm
      floor={{
        name: '',
        floor_status: 'ready',
        bounds: {
          min_x: 0,
          min_y: 0,
          max_x: PROVISIONAL_WIDTH_M,
          max_y: (PROVISIONAL_WIDTH_M * plan.height) / plan.width,
        },
        floor_image_id: plan.id,
        floor_image_url: plan.url,
        dark_floor_image_url: plan.url,
      }}
      submitLabel={t('sites.plan.create')}
      onSubmit={async (values) => {
        await saveSite.mutateAsync({ id: siteId, plan_id: plan.id, ...values });
        navigation.dispatch(StackActions.replace('Site', { siteId }));
      }}
    />
  );
}
