import { useEffect, useEffectEvent, useState } from 'react';

import { useNewId } from '@/hooks/use-new-id';
import type { ArSession } from '@/lib/ar/session';
import { measureCoverage, type Coverage } from '@/lib/scan/coverage';
import { writeDraft, type DraftKey } from '@/lib/scan/draft-storage';
import type { Scan, ScanDraft } from '@/lib/scan/scan';
import { createScanRecorder } from '@/lib/scan/scan-recorder';

const PROGRESS_INTERVAL_MS = 1000;
const AUTOSAVE_INTERVAL_MS = 10_000;
/** A shorter walk gives no usable floor, and is not kept. */
export const MIN_WALKED_DISTANCE_M = 2;

type ScanProgress = { coverage: Coverage; markers: Scan['markers']; isFull: boolean };

type ScanRecording = ScanProgress & {
  hasStorageFailed: boolean;
  /** Returns null while too little has been walked. */
  getDraft: () => ScanDraft | null;
};

type RecordingOptions = {
  session: ArSession;
  draftKey: DraftKey;
  fixedMarkerIds: string[];
  /** The camera stopped, as for a call. Its coordinates cannot be recovered, so the scan ends. */
  onInterrupted: (draft: ScanDraft | null) => void;
};

/** Records `session`, and writes the draft to the phone periodically and on unmount. */
export function useScanRecording({
  session,
  draftKey,
  fixedMarkerIds,
  onInterrupted,
}: RecordingOptions): ScanRecording {
  const id = useNewId();
  const [recorder] = useState(() =>
    createScanRecorder({ isRescan: Boolean(draftKey.siteId), fixedMarkerIds }),
  );
  const [hasStorageFailed, setHasStorageFailed] = useState(false);

  function measureProgress(): ScanProgress {
    const scan = recorder.getScan();
    return { coverage: measureCoverage(scan), markers: scan.markers, isFull: recorder.isFull() };
  }

  function getDraft(): ScanDraft | null {
    const scan = recorder.getScan();
    return measureCoverage(scan).walkedDistance < MIN_WALKED_DISTANCE_M
      ? null
      : { id, recordedAt: Date.now(), scan };
  }

  const [progress, setProgress] = useState(measureProgress);
  const updateProgress = useEffectEvent(() => setProgress(measureProgress()));
  const handleInterruption = useEffectEvent(() => onInterrupted(getDraft()));
  const saveDraft = useEffectEvent(() => {
    const draft = getDraft();
    if (!draft) return;
    writeDraft(draftKey, draft).then(
      () => setHasStorageFailed(false),
      () => setHasStorageFailed(true),
    );
  });

  useEffect(() => {
    const { store } = session;
    const removeListener = session.addEventListener((event) => recorder.recordEvent(event, store.getState()));
    const unsubscribe = store.subscribe((state, previous) => {
      if (previous.camera && !state.camera) handleInterruption();
    });
    const timers = [
      setInterval(updateProgress, PROGRESS_INTERVAL_MS),
      setInterval(saveDraft, AUTOSAVE_INTERVAL_MS),
    ];
    return () => {
      removeListener();
      unsubscribe();
      timers.forEach(clearInterval);
      saveDraft();
    };
  }, [session, recorder]);

  return { ...progress, hasStorageFailed, getDraft };
}
