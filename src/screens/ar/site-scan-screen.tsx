import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScanCamera } from '@/components/ar/scan-camera';
import { ScanIntro } from '@/components/ar/scan-intro';
import { ScanReview } from '@/components/ar/scan-review';
import { QueryScreen } from '@/components/ui/query-state';
import { useStoredDraft } from '@/hooks/ar/use-scan-draft';
import { useCurrentUser } from '@/hooks/session/use-current-user';
import type { DraftKey } from '@/lib/scan/draft-storage';
import type { ScanDraft } from '@/lib/scan/scan';
import { showToast } from '@/lib/toast';
import { updatePreferences } from '@/stores/preferences-store';

type Phase =
  { name: 'intro' } | { name: 'camera' } | { name: 'review'; draft: ScanDraft; isInterrupted: boolean };

/** Scans a new site, or extends the site `siteId`. A scan that was not uploaded is offered first. */
export function SiteScanScreen({ route }: StaticScreenProps<{ siteId?: string } | undefined>): ReactNode {
  const { t } = useTranslation();
  const draftKey = { userId: useCurrentUser().id, siteId: route.params?.siteId };
  const title = t(draftKey.siteId ? 'ar.scan.rescanTitle' : 'ar.scan.newTitle');

  return (
    <QueryScreen title={title} query={useStoredDraft(draftKey)}>
      {(storedDraft) => <ScanPhases title={title} draftKey={draftKey} storedDraft={storedDraft} />}
    </QueryScreen>
  );
}

type ScanPhasesProps = { title: string; draftKey: DraftKey; storedDraft: ScanDraft | null };

function ScanPhases({ title, draftKey, storedDraft }: ScanPhasesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getNextPhase = (draft: ScanDraft | null, isInterrupted: boolean): Phase =>
    draft ? { name: 'review', draft, isInterrupted } : { name: 'intro' };
  const [phase, setPhase] = useState(getNextPhase(storedDraft, true));

  // Leaving the camera stops it, which is reported once more as an interruption.
  const stopScan = (draft: ScanDraft | null, isInterrupted: boolean) =>
    setPhase((current) => (current.name === 'camera' ? getNextPhase(draft, isInterrupted) : current));

  const openMap = (siteId?: string) =>
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Map', params: { siteId } }));

  const showSavedSite = (siteId: string) => {
    showToast({ title: t('ar.scan.saved') });
    updatePreferences({ siteId });
    openMap(siteId);
  };

  switch (phase.name) {
    case 'intro':
      return (
        <ScanIntro
          title={title}
          isRescan={Boolean(draftKey.siteId)}
          onStart={() => setPhase({ name: 'camera' })}
          onOpenMarkers={() => navigation.navigate('Markers')}
        />
      );
    case 'camera':
      return (
        <ScanCamera
          title={title}
          draftKey={draftKey}
          fallback={{ label: t('ar.scan.openMap'), onPress: () => openMap(draftKey.siteId) }}
          onStop={stopScan}
        />
      );
    case 'review':
      return (
        <ScanReview
          draftKey={draftKey}
          draft={phase.draft}
          isInterrupted={phase.isInterrupted}
          onSaved={showSavedSite}
          onDiscarded={() => setPhase({ name: 'intro' })}
        />
      );
  }
}
