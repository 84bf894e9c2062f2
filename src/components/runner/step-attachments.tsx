import { useState, type ReactNode } from 'react';

import { InlineMedia } from '@/components/media/inline-media';
import { MediaViewer } from '@/components/media/media-viewer';
import { Chip } from '@/components/ui/chip';
import { openLink } from '@/lib/links';
import type { Step } from '@/lib/work/queries';
import { ATTACHMENT_ICONS, getAttachmentLabel } from '@/lib/work/steps';

/** Chips that open a step's attachments. `linksOnly` leaves out the files, for a page that shows them inline. */
export function AttachmentChips({ step, linksOnly = false }: { step: Step; linksOnly?: boolean }): ReactNode {
  const [openId, setOpenId] = useState<string | null>(null);
  const attachments = step.attachments.filter(({ kind }) => !linksOnly || kind === 'link');

  return (
    <>
      {attachments.map((attachment) => (
        <Chip
          key={attachment.id}
          icon={ATTACHMENT_ICONS[attachment.kind]}
          label={getAttachmentLabel({
            ...attachment,
            name: attachment.name || (attachment.media?.name ?? ''),
          })}
          onPress={() => (attachment.media ? setOpenId(attachment.media.id) : openLink(attachment.url))}
        />
      ))}
      <MediaViewer
        items={attachments.flatMap(({ media }) => media ?? [])}
        openId={openId}
        onClose={() => setOpenId(null)}
      />
    </>
  );
}

export function InlineAttachments({ step }: { step: Step }): ReactNode {
  return step.attachments.map(
    ({ id, kind, media }) =>
      media && <InlineMedia key={id} media={media} className={kind === 'pdf' ? 'h-96' : 'h-56'} />,
  );
}
