import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AnchorField } from '@/components/hmi/anchor-field';
import {
  AssetFields,
  FileField,
  KindField,
  LinkFields,
  ScaleFields,
  TrendFields,
} from '@/components/hmi/widget-fields';
import { WidgetTile } from '@/components/hmi/widget-tile';
import { TagField } from '@/components/tags/tag-field';
import { DeleteButton } from '@/components/ui/delete-button';
import { FormScreen } from '@/components/ui/form-screen';
import { QueryScreen } from '@/components/ui/query-state';
import { FormSkeleton } from '@/components/ui/skeleton';
import { TextField } from '@/components/ui/text-field';
import { RESPONDER_ROLES } from '@/constants/roles';
import { useWidgetPanels } from '@/hooks/hmi/use-panels';
import { useDeleteWidget, useFetchDefaultScale, useSaveWidget, useWidget } from '@/hooks/hmi/use-widgets';
import { useHasRole } from '@/hooks/session/use-current-user';
import { useTag } from '@/hooks/tags/use-tags';
import { useNewId } from '@/hooks/use-new-id';
import { useValidatedForm } from '@/hooks/use-validated-form';
import type { Schemas } from '@/lib/api/types';
import {
  buildPreviewWidget,
  buildWidgetRequest,
  createWidgetSchema,
  formatScale,
  getWidgetValues,
} from '@/lib/hmi/widget-form';
import { getWidgetTitle, isValueKind, type Widget } from '@/lib/hmi/widgets';

// On a shorter screen the preview scrolls away, to leave room for the keyboard.
const MIN_HEIGHT_FOR_FIXED_PREVIEW = 800;

/** Without `widgetId` or `hubId`, it creates a widget that exists only on site. */
export function WidgetEditorScreen({
  route,
}: StaticScreenProps<{ widgetId?: string; hubId?: string } | undefined>): ReactNode {
  const { t } = useTranslation();
  const { widgetId, hubId } = route.params ?? {};
  const title = t(widgetId ? 'hmi.editWidget' : 'hmi.newWidget');

  return (
    <QueryScreen title={title} query={useWidget(widgetId)} skeleton={<FormSkeleton />}>
      {(widget) => <WidgetForm title={title} widget={widget} hubId={widget?.hub_id ?? hubId} />}
    </QueryScreen>
  );
}

function WidgetForm({ title, widget, hubId }: { title: string; widget: Widget | null; hubId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canAnchor = useHasRole(RESPONDER_ROLES);
  const newId = useNewId();
  const saveWidget = useSaveWidget(widget?.id);
  const deleteWidget = useDeleteWidget();
  const fetchDefaultScale = useFetchDefaultScale();
  const { height, fontScale } = useWindowDimensions();
  const isPreviewFixed = height / fontScale >= MIN_HEIGHT_FOR_FIXED_PREVIEW;

  const form = useValidatedForm({
    schema: createWidgetSchema(Boolean(hubId)),
    defaultValues: getWidgetValues(widget),
    onSubmit: async (values) => {
      const identity = widget ? {} : { id: newId, hub_id: hubId };
      const anchor = canAnchor ? values.anchor : undefined;
      await saveWidget.mutateAsync({ ...buildWidgetRequest(values), ...identity, anchor });
      navigation.goBack();
    },
  });
  const { kind } = form.values;
  const tagField = form.getFieldProps('tag_id');
  const { data: tag = null } = useTag(tagField.value);
  const previewWidget = buildPreviewWidget(form.values, tag);
  const [previewItem] = useWidgetPanels([previewWidget]);
  const hasScale = isValueKind(kind) && tag?.data_type === 'number';

  const applyScale = (scale: Schemas['Scale']) => {
    for (const [name, text] of Object.entries(formatScale(scale)))
      form.getFieldProps(name as keyof Schemas['Scale']).onChange(text);
  };
  const selectTag = (tagId: string | null) => {
    if (tagId && tagId !== tagField.value) fetchDefaultScale.mutate(tagId, { onSuccess: applyScale });
    tagField.onChange(tagId);
  };

  const preview = (
    <View role="group" aria-label={t('hmi.preview')} className="items-center rounded-3xl bg-fill p-3">
      <View className={kind === 'trend' || kind === 'link' ? 'w-full max-w-[360px]' : 'w-48'}>
        <WidgetTile widget={previewWidget} />
      </View>
    </View>
  );

  return (
    <FormScreen
      title={title}
      form={{ ...form, isSubmitting: form.isSubmitting || fetchDefaultScale.isPending }}
      submitLabel={t('common.save')}
      isDeleting={deleteWidget.isPending}
      toolbar={isPreviewFixed && preview}
      actions={
        widget && (
          <DeleteButton
            id={widget.id}
            name={getWidgetTitle(widget)}
            consequence={t('hmi.deleteWidgetBody')}
            mutation={deleteWidget}
          />
        )
      }
    >
      {!isPreviewFixed && preview}
      {!widget && <KindField form={form} />}
      {isValueKind(kind) && (
        <TagField label={t('tags.tag')} hint={t('hmi.tagHint')} {...tagField} onChange={selectTag} />
      )}
      {kind === 'trend' && <TrendFields form={form} />}
      {kind === 'model3d' && <AssetFields form={form} />}
      {kind === 'link' && <LinkFields form={form} />}
      <FileField form={form} />
      <TextField
        label={t('hmi.widgetTitle')}
        placeholder={getWidgetTitle(previewWidget)}
        maxLength={100}
        {...form.getFieldProps('title')}
      />
      {hasScale && <ScaleFields form={form} />}
      {canAnchor && previewItem && (
        <AnchorField
          name={getWidgetTitle(previewWidget)}
          panel={previewItem.panel}
          hint={t('hmi.anchor.hint')}
          {...form.getFieldProps('anchor')}
        />
      )}
    </FormScreen>
  );
}
