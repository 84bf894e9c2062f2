import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MediaSourceSheet } from '@/components/media/media-source-sheet';
import { UploadProgress } from '@/components/media/upload-progress';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SelectField } from '@/components/ui/select-field';
import { TextField } from '@/components/ui/text-field';
import { useMediaUpload } from '@/hooks/media/use-media-upload';
import type { ValidatedForm } from '@/hooks/use-validated-form';
import type { LocalMedia } from '@/lib/files/local-media';
import { pickMedia } from '@/lib/files/picking';
import { ASSET_BINDINGS } from '@/lib/hmi/assets';
import { getMediaKind, getSelectedMedia, type WidgetValues } from '@/lib/hmi/widget-form';
import { WIDGET_ICONS, type WidgetKind } from '@/lib/hmi/widgets';

type FieldsProps = { form: ValidatedForm<WidgetValues> };

const TREND_RANGE_HOURS = { hour: 1, day: 24, week: 7 * 24, month: 30 * 24 };

export function KindField({ form }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = form.getFieldProps('kind');

  return (
    <Field label={t('hmi.kind')}>
      <View className="flex-row flex-wrap gap-2">
        {(Object.keys(WIDGET_ICONS) as WidgetKind[]).map((kind) => (
          <Chip
            key={kind}
            label={t(`hmi.kinds.${kind}`)}
            isSelected={kind === value}
            onPress={() => onChange(kind)}
          />
        ))}
      </View>
    </Field>
  );
}

export function ScaleFields({ form }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const rows = [
    [
      { name: 'min', label: t('hmi.min'), kind: 'decimal' },
      { name: 'max', label: t('hmi.max'), kind: 'decimal' },
    ],
    [
      { name: 'normal_min', label: t('hmi.normalMin'), kind: 'decimal' },
      { name: 'normal_max', label: t('hmi.normalMax'), kind: 'decimal' },
    ],
    [
      { name: 'unit', label: t('tags.unit'), kind: 'text' },
      { name: 'precision', label: t('hmi.precision'), kind: 'integer' },
    ],
  ] as const;

  return rows.map((fields) => (
    <View key={fields[0].name} className="flex-row gap-3">
      {fields.map(({ name, ...props }) => (
        <View key={name} className="flex-1">
          <TextField {...props} autoCapitalize="none" maxLength={30} {...form.getFieldProps(name)} />
        </View>
      ))}
    </View>
  ));
}

export function TrendFields({ form }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const options = (['hour', 'day', 'week', 'month'] as const).map((range) => ({
    value: TREND_RANGE_HOURS[range],
    label: t(`tags.ranges.${range}`),
  }));

  return (
    <Field label={t('hmi.duration')}>
      <SegmentedControl options={options} {...form.getFieldProps('duration_hours')} />
    </Field>
  );
}

export function AssetFields({ form }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const assetField = form.getFieldProps('asset');
  const bindingField = form.getFieldProps('binding');
  const assets = Object.keys(ASSET_BINDINGS) as WidgetValues['asset'][];
  const bindings = ASSET_BINDINGS[assetField.value];

  return (
    <>
      <SelectField
        label={t('hmi.asset')}
        options={assets.map((value) => ({ value, label: t(`hmi.assets.${value}`) }))}
        value={assetField.value}
        onChange={(asset) => {
          assetField.onChange(asset);
          bindingField.onChange(ASSET_BINDINGS[asset][0]);
        }}
      />
      {bindings.length > 1 && (
        <Field label={t('hmi.binding')}>
          <SegmentedControl
            options={bindings.map((value) => ({ value, label: t(`hmi.bindings.${value}`) }))}
            {...bindingField}
          />
        </Field>
      )}
    </>
  );
}

export function LinkFields({ form }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const options = (['website', 'pdf'] as const).map((value) => ({ value, label: t(`hmi.${value}`) }));

  return (
    <>
      <SegmentedControl options={options} {...form.getFieldProps('linkTarget')} />
      {form.values.linkTarget === 'website' && (
        <TextField
          kind="url"
          label={t('hmi.address')}
          placeholder="https://"
          {...form.getFieldProps('url')}
        />
      )}
    </>
  );
}

/** Hidden while the widget needs no file. */
export function FileField({ form }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const upload = useMediaUpload();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { error, onChange } = form.getFieldProps('media');
  const mediaKind = getMediaKind(form.values);
  const selectedMedia = getSelectedMedia(form.values);
  if (!mediaKind) return null;

  const uploadFile = async (localMedia: LocalMedia | null) => {
    const media = localMedia && (await upload.uploadMedia(localMedia));
    if (media) onChange(media);
  };
  const chooseFile = async () => {
    if (mediaKind === 'image') setIsSheetOpen(true);
    else await uploadFile(await pickMedia(mediaKind));
  };

  return (
    <Field label={t('hmi.file')} hint={selectedMedia?.name} error={error}>
      <UploadProgress upload={upload} />
      {!upload.media && (
        <Button
          variant="secondary"
          icon="upload"
          label={t(selectedMedia ? 'hmi.replaceFile' : 'hmi.chooseFile')}
          onPress={chooseFile}
        />
      )}
      <MediaSourceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        sources={['camera', 'photoLibrary']}
        onPick={uploadFile}
      />
    </Field>
  );
}
