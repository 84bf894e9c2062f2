import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AlignedArView } from '@/components/ar/aligned-ar-view';
import { MediaViewer } from '@/components/media/media-viewer';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useArSession } from '@/hooks/ar/use-ar-session';
import { useGuidance } from '@/hooks/ar/use-guidance';
import { useMediaUris, useViewerPoint } from '@/hooks/hmi/use-panels';
import { useBackButton } from '@/hooks/use-back-button';
import { useStepForm } from '@/hooks/work/use-step-form';
import { getDistance } from '@/lib/ar/geometry';
import { buildAttachmentPanel, buildStepPanel } from '@/lib/hmi/panels';
import { createPanelNode, NEARBY_RADIUS_M, placeAttachment, turnToViewer } from '@/lib/hmi/placement';
import { openLink } from '@/lib/links';
import type { Step } from '@/lib/work/queries';
import { splitStepText } from '@/lib/work/steps';

import type { RunnerPageProps } from './runner-frame';
import { SaveButton, StepInput } from './step-page';

// From here the step's card is legible, so the arrows would only be in the way.
const READING_DISTANCE_M = 2.5;

type StepArViewProps = RunnerPageProps & { step: Step; siteId: string; onClose: () => void };

/** Leads the user to each step and shows its content there. It stays aligned from one step to the next. */
export function StepArView(props: StepArViewProps): ReactNode {
  const { step, siteId, view, pageIndex, onClose } = props;
  const { t } = useTranslation();
  const session = useArSession();
  const viewer = useViewerPoint(session);
  const [playingId, setPlayingId] = useState<string | null>(null);
  const [openMediaId, setOpenMediaId] = useState<string | null>(null);
  const { anchor, attachments } = step;
  const guidance = useGuidance(session, siteId, anchor);
  const uris = useMediaUris(attachments.map(({ media }) => media));
  const distance = anchor && viewer ? getDistance(viewer, anchor) : Infinity;
  const hasArrived = distance <= READING_DISTANCE_M;
  useBackButton(onClose);

  const buildStepNodes = () => {
    if (!anchor) return [];
    const placement = turnToViewer(anchor, viewer);
    const stepPanel = buildStepPanel(step.text);
    const attachmentNodes = attachments.map((attachment, index) =>
      createPanelNode(
        attachment.id,
        buildAttachmentPanel(attachment, {
          uri: uris.get(attachment.media?.id),
          isPlaying: attachment.id === playingId,
        }),
        placeAttachment(placement, stepPanel.height, index, attachments.length),
      ),
    );
    return [
      createPanelNode('step', stepPanel, placement),
      ...(distance <= NEARBY_RADIUS_M ? attachmentNodes : []),
    ];
  };
  const openAttachment = (id: string) => {
    const attachment = attachments.find((candidate) => candidate.id === id);
    if (attachment?.kind === 'video') setPlayingId(id === playingId ? null : id);
    else if (attachment?.media) setOpenMediaId(attachment.media.id);
    else if (attachment) openLink(attachment.url);
  };
  const getBanner = () => {
    if (!anchor) return { icon: 'info', title: t('hmi.step.noAnchor') } as const;
    return hasArrived ? ({ icon: 'checkCircle', title: t('hmi.step.arrived') } as const) : guidance.banner;
  };

  return (
    <>
      {/* The 3D viewer must not run beside the camera's scene. */}
      {attachments.some(({ kind, media }) => kind === 'model' && media?.id === openMediaId) || (
        <AlignedArView
          siteId={siteId}
          session={session}
          title={view.workOrder.title}
          banner={getBanner()}
          nodes={[...(hasArrived ? [] : guidance.nodes), ...buildStepNodes()]}
          onNodePress={openAttachment}
          fallback={{ label: t('hmi.step.leaveAr'), onPress: onClose }}
          onClose={onClose}
        >
          <Text variant="label" color="muted">
            {t('hmi.step.number', { number: pageIndex + 1, total: view.workOrder.steps.length })}
            {Number.isFinite(distance) &&
              !hasArrived &&
              ` · ${t('hmi.distance', { distance: Math.round(distance) })}`}
          </Text>
          <StepControls key={step.id} {...props} />
        </AlignedArView>
      )}
      <MediaViewer
        items={attachments.flatMap(({ media }) => (media?.id === openMediaId ? media : []))}
        openId={openMediaId}
        onClose={() => setOpenMediaId(null)}
      />
    </>
  );
}

function StepControls({ step, view, pageIndex, onOpenPage, onClose }: StepArViewProps) {
  const { t } = useTranslation();
  const [isEntering, setIsEntering] = useState(false);
  const openNextPage = () => onOpenPage(pageIndex + 1);
  const form = useStepForm(view, step, openNextPage);
  const { heading, details } = splitStepText(step.text);

  const renderMainAction = () => {
    if (!form.needsSaving)
      return <Button className="flex-1" label={t('work.runner.next')} onPress={openNextPage} />;
    if (step.type === 'instruction') return <SaveButton step={step} form={form} />;
    // A sheet's drag gesture would compete with the strokes.
    if (step.type === 'signature')
      return (
        <Button
          className="flex-1"
          icon="signature"
          label={t('verification.signature.missing')}
          onPress={onClose}
        />
      );
    if (step.type === 'data' || step.type === 'check')
      return (
        <Button
          className="flex-1"
          icon="edit"
          label={t(step.type === 'check' ? 'verification.check.choose' : 'hmi.step.enterValue')}
          onPress={() => setIsEntering(true)}
        />
      );
    // AR holds the camera, so a photo is taken from the step's page.
    return <Button className="flex-1" icon="camera" label={t('hmi.step.goToPhoto')} onPress={onClose} />;
  };

  return (
    <>
      <ScrollView className="-mt-2 max-h-28 grow-0">
        <Text role="heading" variant="heading">
          {heading}
        </Text>
        {details ? <Text color="muted">{details}</Text> : null}
      </ScrollView>
      <View className="flex-row items-center gap-3">
        {pageIndex > 0 && (
          <IconButton
            icon="back"
            variant="fill"
            label={t('work.runner.previous')}
            onPress={() => onOpenPage(pageIndex - 1)}
          />
        )}
        {!step.required && !form.entry && (
          <Button variant="secondary" label={t('work.runner.skip')} onPress={openNextPage} />
        )}
        {renderMainAction()}
      </View>
      <Sheet isOpen={isEntering} onClose={() => setIsEntering(false)} title={heading}>
        <StepInput step={step} form={form} />
        <View className="flex-row">
          <SaveButton step={step} form={form} />
        </View>
      </Sheet>
    </>
  );
}
