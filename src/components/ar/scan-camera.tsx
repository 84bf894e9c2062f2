import * as Haptics from 'expo-haptics';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useArSession } from '@/hooks/ar/use-ar-session';
import { MIN_WALKED_DISTANCE_M, useScanRecording } from '@/hooks/ar/use-scan-recording';
import { useMarkers } from '@/hooks/sites/use-markers';
import { getScanTargets, getSiteMarkers } from '@/lib/ar/markers';
import type { DraftKey } from '@/lib/scan/draft-storage';
import type { ScanDraft } from '@/lib/scan/scan';

import { AlignedArView } from './aligned-ar-view';
import type { ArBannerContent } from './ar-chrome';
import type { ArFallback } from './ar-unavailable';
import { ArView } from './ar-view';
import { ScanMiniMap } from './scan-mini-map';
import { ScanStatistics } from './scan-statistics';

type ScanCameraProps = {
  title: string;
  draftKey: DraftKey;
  fallback: ArFallback;
  /** `draft` is null if too little was walked to keep. */
  onStop: (draft: ScanDraft | null, isInterrupted: boolean) => void;
};

export function ScanCamera({ title, draftKey, fallback, onStop }: ScanCameraProps): ReactNode {
  const { t } = useTranslation();
  const { siteId } = draftKey;
  const session = useArSession();
  const { data: allMarkers = [] } = useMarkers();
  const { coverage, markers, isFull, hasStorageFailed, getDraft } = useScanRecording({
    session,
    draftKey,
    fixedMarkerIds: siteId ? getSiteMarkers(allMarkers, siteId).map(({ id }) => id) : [],
    onInterrupted: (draft) => onStop(draft, true),
  });
  const hasWalked = coverage.walkedDistance >= MIN_WALKED_DISTANCE_M;
  const lastMarkerNumber = allMarkers.find(({ id }) => id === markers.at(-1)?.id)?.number;

  useEffect(() => {
    if (lastMarkerNumber !== undefined)
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  }, [lastMarkerNumber]);

  function getBanner(): ArBannerContent {
    if (isFull)
      return { icon: 'checkCircle', title: t('ar.scan.hints.full'), subtitle: t('ar.scan.hints.fullBody') };
    const subtitle =
      lastMarkerNumber === undefined
        ? t('ar.scan.autosave')
        : t('ar.scan.hints.marker', { number: lastMarkerNumber });
    if (coverage.floors.length === 0) return { icon: 'arView', title: t('ar.scan.hints.floor'), subtitle };
    return { icon: 'walk', title: t(hasWalked ? 'ar.scan.hints.walk' : 'ar.scan.hints.start'), subtitle };
  }

  const stopScan = () => onStop(getDraft(), false);
  const viewProps = {
    session,
    title,
    banner: getBanner(),
    isScanning: true,
    markerTargets: getScanTargets(allMarkers, siteId),
    onClose: stopScan,
    // Leaving for the map would end a scan that is under way.
    fallback: hasWalked ? undefined : fallback,
    children: (
      <>
        <ScanMiniMap coverage={coverage} markers={markers} className="h-36" />
        <ScanStatistics coverage={coverage} markerCount={markers.length} />
        {hasStorageFailed && <Notice tone="error" text={t('ar.scan.storageFailed')} />}
        <Button icon="check" label={t('ar.scan.finish')} isDisabled={!hasWalked} onPress={stopScan} />
      </>
    ),
  };
  return siteId ? <AlignedArView {...viewProps} siteId={siteId} /> : <ArView {...viewProps} />;
}
