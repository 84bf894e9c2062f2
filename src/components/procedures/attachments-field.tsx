import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { MediaSourceSheet } from '@/components/media/media-source-sheet';
import { UploadProgress } from '@/components/media/upload-progress';
import { Button } from '@/components/ui/button';
import { Card, CardHeader } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { SubmitButton } from '@/components/ui/form-screen';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { IconTile } from '@/components/ui/status-pill';
import { TextField } from '@/components/ui/text-field';
import type { MediaUpload } from '@/hooks/media/use-media-upload';
import { useValidatedForm } from '@/hooks/use-validated-form';
import type { LocalMedia } from '@/lib/files/local-media';
import { MAX_ATTACHMENT_COUNT, webUrlText, type AttachmentDraft } from '@/lib/work/procedure-draft';
import { ATTACHMENT_ICONS, getAttachmentLabel } from '@/lib/work/steps';

const SOURCES = ['camera', 'videoCamera', 'library', 'pdf', 'model'] as const;
const linkSchema = z.object({ url: webUrlText, name: z.string().trim().max(255, 'max_length') });

type AttachmentsFieldProps = {
  attachments: AttachmentDraft[];
  upload: MediaUpload;
  onAdd: (attachment: AttachmentDraft) => void;
  onRemove: (index: number) => void;
};

export function AttachmentsField({ attachments, upload, onAdd, onRemove }: AttachmentsFieldProps): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'file' | 'link' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const isDisabled = upload.media !== null || attachments.length >= MAX_ATTACHMENT_COUNT;
  const buttonProps = { isCompact: true, variant: 'secondary', className: 'flex-1', isDisabled } as const;

  const addFile = async (file: LocalMedia) => {
    const media = await upload.uploadMedia(file);
    if (media) onAdd({ kind: media.kind, name: media.name, url: '', media_id: media.id });
  };
  const addLink = (link: z.output<typeof linkSchema>) => {
    onAdd({ kind: 'link', ...link, media_id: null });
    closeSheet();
  };

  return (
    <Field label={t('procedures.attachments')}>
      <View className="gap-3">
        {attachments.map((attachment, index) => {
          const name = getAttachmentLabel(attachment);
          return (
            <Card key={index} className="!p-2">
              <CardHeader
                leading={<IconTile icon={ATTACHMENT_ICONS[attachment.kind]} />}
                title={name}
                trailing={
                  <IconButton
                    variant="plain"
                    icon="close"
                    label={t('procedures.removeAttachment', { name })}
                    onPress={() => onRemove(index)}
                  />
                }
              />
            </Card>
          );
        })}
        <UploadProgress upload={upload} />
        <View className="flex-row gap-3">
          <Button
            {...buttonProps}
            icon="attachment"
            label={t('procedures.addFile')}
            onPress={() => setOpenSheet('file')}
          />
          <Button
            {...buttonProps}
            icon="link"
            label={t('procedures.addLink')}
            onPress={() => setOpenSheet('link')}
          />
        </View>
      </View>
      <MediaSourceSheet
        isOpen={openSheet === 'file'}
        onClose={closeSheet}
        sources={SOURCES}
        onPick={addFile}
      />
      <Sheet isOpen={openSheet === 'link'} onClose={closeSheet} title={t('procedures.addLink')}>
        <LinkForm onSubmit={addLink} />
      </Sheet>
    </Field>
  );
}

function LinkForm({ onSubmit }: { onSubmit: (link: z.output<typeof linkSchema>) => void }) {
  const { t } = useTranslation();
  const form = useValidatedForm({
    schema: linkSchema,
    defaultValues: { url: '', name: '' },
    onSubmit: async (link) => onSubmit(link),
  });

  return (
    <>
      <TextField
        kind="url"
        label={t('procedures.linkUrl')}
        placeholder="https://"
        {...form.getFieldProps('url')}
      />
      <TextField label={t('procedures.linkName')} {...form.getFieldProps('name')} />
      <SubmitButton form={form} label={t('procedures.addLink')} />
    </>
  );
}
